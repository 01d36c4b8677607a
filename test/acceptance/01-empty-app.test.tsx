import { screen } from '@testing-library/react-native';
import { launchApp, savedData } from '../support/launch-app';
import { press } from '../support/person';

test('a fresh install has no tables', async () => {
  await launchApp();
  expect(screen.getByText('No tables yet')).toBeOnTheScreen();
});

test('a fresh install asks for its first member', async () => {
  await launchApp();
  await press('Members');
  expect(screen.getByText('Add your first member')).toBeOnTheScreen();
});

test('a fresh install stores no sample data', async () => {
  const { phone } = await launchApp();
  expect(await savedData(phone)).toMatchObject({ members: [], tables: [] });
});
