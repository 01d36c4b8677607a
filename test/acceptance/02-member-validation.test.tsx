import { screen, within } from '@testing-library/react-native';
import { launchApp, savedData } from '../support/launch-app';
import { press, type } from '../support/person';

async function saveWithoutRoles() {
  const { phone } = await launchApp({ at: '/members' });
  await press('Add');
  await type('Name', 'Aoi');
  await press('J1');
  await press('Save');
  return phone;
}

test('a member with no roles is not saved', async () => {
  const phone = await saveWithoutRoles();

  expect(screen.getByText('Choose at least one role')).toBeVisible();
  expect((await savedData(phone)).members).toEqual([]);
});

test('with drum the member is saved, and the row shows the grade', async () => {
  await saveWithoutRoles();

  await press('Drum');
  await press('Save');

  const row = screen.getByRole('button', { name: 'Aoi, J1, Drum' });
  expect(within(row).getByText('J1')).toBeVisible();
});
