import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { aTableFile } from '../support/files';
import { launchApp } from '../support/launch-app';
import { press } from '../support/person';

const table = aTable([{ drum: ['Aoi'] }]);
const read = () => Promise.reject(new Error('Permission denied'));

test.each([
  ["isn't a file from this app", '{"kind":"playlist"}'],
  ['is damaged', aTableFile({ ...table, turns: [] })],
  ['from a newer version', aTableFile(table, { schemaVersion: 2 })],
  ['the limit is 64 MB', { size: 70e6, read }],
  ["couldn't open it", { size: null, read }],
])('a refusal shows and announces its cause: %s', async (cause, file) => {
  const { phone } = await launchApp();
  await phone.tapFile(file);
  expect(await screen.findByText(cause, { exact: false })).toBeOnTheScreen();
  expect(phone.announcements).toContainEqual(expect.stringContaining(cause));
});

test('a member list is pointed to Add many', async () => {
  const { phone } = await launchApp();
  await phone.tapFile('name,grade\nAoi,E3');
  await press('Go to Add many');
  expect(screen).toHavePathname('/members/add-many');
});

test('after a refusal, another file can be opened in the same sheet', async () => {
  const { phone } = await launchApp();
  await phone.tapFile('{');
  await press('Open another file');
  await phone.pickFile(aTableFile(table));
  expect(await screen.findByText('Summer festival')).toBeOnTheScreen();
});

test('a link straight to the sheet offers to open a file', async () => {
  await launchApp({ at: '/import' });
  expect(screen.getByText('Choose a file to import')).toBeOnTheScreen();
});
