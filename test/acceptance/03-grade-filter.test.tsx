import { screen, userEvent } from '@testing-library/react-native';
import { aMember } from '../support/builders';
import { launchApp } from '../support/launch-app';

test('the J1 chip shows only J1 members', async () => {
  const members = [aMember('Aoi', { grade: 'J1' }), aMember('Ben', { grade: 'J2' })];
  await launchApp({ members, at: '/members' });

  await userEvent.press(screen.getByRole('radio', { name: 'J1' }));

  expect(screen.getByText('Aoi')).toBeVisible();
  expect(screen.queryByText('Ben')).toBeNull();
});
