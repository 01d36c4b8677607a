import { screen } from '@testing-library/react-native';
import { aTable, someMembers } from '../support/builders';
import { launchApp, savedData } from '../support/launch-app';
import { press, wait } from '../support/person';

const members = someMembers(10, { note: 'Home by eight' });
const tables = ['Day 1', 'Day 2', 'Day 3'].map((title) =>
  aTable([{ drum: ['M01'] }], { title, members, rules: { forbiddenPairs: [['M01', 'M02']] } }),
);
const settings = { theme: 'dark', language: 'en', listSort: 'title' } as const;

async function moveToNewPhone() {
  const { phone: a } = await launchApp({ members, tables, settings, at: '/settings' });
  await press('Export all data');
  const file = new TextEncoder().encode(a.sharedFiles[0].text);

  const { phone: b } = await launchApp({ at: '/settings' });
  await press('Import all data');
  await b.pickFile(file);
  await press('Replace');
  await press('Import');
  await b.answer('Replace');
  await wait();
  return b;
}

test("A's 10 members and 3 tables appear on B", async () => {
  await moveToNewPhone();
  expect(screen.getAllByText(/^M\d\d$/)).toHaveLength(10);
  await press('Tables');
  expect(screen.getAllByText(/^Day \d$/)).toHaveLength(3);
});

test('B stores exactly what A had, with notes, pairs and settings', async () => {
  const b = await moveToNewPhone();
  expect(await savedData(b)).toEqual({ members, tables, settings, bookmarks: new Map() });
});
