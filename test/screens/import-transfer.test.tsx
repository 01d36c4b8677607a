import { screen } from '@testing-library/react-native';
import { aMember, aTable, someMembers } from '../support/builders';
import { aTransferFile, LATER } from '../support/files';
import { launchApp, savedData } from '../support/launch-app';
import { doublePress, press, wait } from '../support/person';

const own = { members: [aMember('Aoi')], tables: [aTable([{ drum: ['Aoi'] }])] };
const incoming = {
  members: [aMember('Aoi', { grade: 'E6', updatedAt: LATER }), aMember('Ben')],
  settings: { theme: 'dark' },
};

async function choose(method: 'Merge' | 'Replace', transfer: object = incoming) {
  const { phone } = await launchApp(own);
  await phone.tapFile(aTransferFile(transfer));
  await press(method);
  return phone;
}

async function importBy(method: 'Merge' | 'Replace', transfer?: object) {
  const phone = await choose(method, transfer);
  await press('Import');
  await phone.answer(method);
  await wait();
  return phone;
}

test('on a phone that has data, Merge is the first choice', async () => {
  const { phone } = await launchApp(own);
  await phone.tapFile(aTransferFile(incoming));
  expect(await screen.findByRole('radio', { name: 'Merge' })).toBeChecked();
});

test('Replace asks first, with the counts of what goes and what comes', async () => {
  const phone = await choose('Replace');
  await press('Import');
  expect(phone.alert.message).toContain('Deleted from this phone: 1 member and 1 table');
  expect(phone.alert.message).toContain('Imported from the file: 2 members and 0 tables');
});

test('Merge asks first, with the counts of what would change', async () => {
  const phone = await choose('Merge');
  await press('Import');
  expect(phone.alert.message).toBe('Members: 1 to add, 1 to update\nTables: 0 to add, 0 to update');
});

test('declining the question changes nothing', async () => {
  const phone = await choose('Replace');
  await press('Import');
  await phone.answer('Cancel');
  expect(await savedData(phone)).toMatchObject(own);
});

test('a double tap on Import asks once', async () => {
  const phone = await choose('Replace');
  await doublePress('Import');
  expect(phone.alerts).toHaveLength(1);
});

test("Replace takes the file's data and settings in place of the phone's", async () => {
  const phone = await importBy('Replace');
  expect(await savedData(phone)).toMatchObject({ ...incoming, tables: [] });
});

test("Merge keeps the phone's tables and settings", async () => {
  const phone = await importBy('Merge');
  const merged = { members: incoming.members, tables: own.tables, settings: { theme: 'system' } };
  expect(await savedData(phone)).toMatchObject(merged);
});

test('the import leads to the member list', async () => {
  await importBy('Merge');
  expect(screen).toHavePathname('/members');
});

test('Merge says whose name it marked', async () => {
  const phone = await importBy('Merge', { members: [aMember('Aoi', { id: 'other' })] });
  expect(phone.alert.message).toContain('Aoi (2)');
});

test('a Merge that would pass 500 members is refused, naming the limit', async () => {
  await choose('Merge', { members: someMembers(500) });
  expect(screen.getByText(/up to 500 members/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('a Replace that could not be stored says that nothing has changed', async () => {
  const phone = await choose('Replace');
  phone.storage.failWhen(({ method, key }) => method === 'setItem' && key.startsWith('settings'));
  await press('Import');
  await phone.answer('Replace');
  expect(await savedData(phone)).toMatchObject(own);
  expect(phone.alert.message).toContain('Nothing on this phone has changed');
});
