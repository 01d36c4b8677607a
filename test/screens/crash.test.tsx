import { screen } from '@testing-library/react-native';
import { aTable } from '../support/builders';
import { readText } from '../support/files';
import { launchApp } from '../support/launch-app';
import { press } from '../support/person';

const sound = aTable([{ drum: ['Aoi'] }], { title: 'Sound' });
// The list has no use for a start time, and the table's own screen throws on this one.
const broken = aTable([{ drum: ['Aoi'] }], {
  title: 'Broken',
  timing: { start: null, minutesPerTurn: 5 },
});

async function openBrokenTable() {
  const { phone } = await launchApp({ tables: [sound, broken] });
  await press(/^Broken/);
  expect(screen.getByText("This screen couldn't be shown")).toBeOnTheScreen();
  return phone;
}

// React logs each error that a boundary catches.
let log: jest.SpyInstance;
beforeEach(() => {
  log = jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => log.mockRestore());

test('a screen that throws offers a way back', async () => {
  await openBrokenTable();
  await press('Back to tables');
  expect(screen.getByText('Sound')).toBeOnTheScreen();
});

test('a screen that throws offers to export everything that is sound', async () => {
  const phone = await openBrokenTable();
  await press('Export all data');
  await phone.answer('Export anyway');
  expect(readText(phone.sharedFiles[0].text).file.tables).toEqual([sound]);
});
