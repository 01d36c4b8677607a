import { screen } from '@testing-library/react-native';
import { savedData } from './launch-app';
import type { TestPhone } from './test-phone';

/** The changes on the screen, as a screen reader says them. */
export function listedChanges(): string[] {
  return screen.queryAllByLabelText(/ → /).map(({ props }) => props['aria-label']);
}

/** Who plays each turn of the phone's first table. */
export async function savedLineUps(phone: TestPhone) {
  const [table] = (await savedData(phone)).tables;
  return table.turns.map(({ slots }) => slots.map(({ memberId }) => memberId));
}
