import { screen } from '@testing-library/react-native';
import type { Member } from '../../src/domain/member';
import { launchApp, savedData } from './launch-app';
import { press, type } from './person';
import type { TestPhone } from './test-phone';

export async function openAddMany(members: readonly Member[] = []) {
  const { phone } = await launchApp({ at: '/members', members });
  await press('Add many');
  return phone;
}

/** Opens "Add many", pastes the lines, and goes on to the preview. */
export async function previewList(lines: string[], members: readonly Member[] = []) {
  const phone = await openAddMany(members);
  await type('Or paste a list', lines.join('\n'));
  await press('Check the list');
  await screen.findByText('Use another list');
  return phone;
}

/** Each saved member as "name/grade/roles". */
export async function savedMembers(phone: TestPhone) {
  const { members } = await savedData(phone);
  return members.map(({ name, grade, roles }) => `${name}/${grade}/${roles.join('+')}`);
}
