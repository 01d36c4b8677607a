import { screen } from '@testing-library/react-native';
import { aMember, aTable } from '../support/builders';
import { aTableFile, aTransferFile, LATER } from '../support/files';
import { launchApp, savedData } from '../support/launch-app';
import { performAction, press } from '../support/person';
import { generate, startTable } from '../support/rule-setup';

const members = ['Aoi', 'Ben', 'Cho'].map((name) => aMember(name));
const LINE_UPS = [{ drum: ['Aoi'] }, { drum: ['Ben'] }];
const forbiddenPairs = [['Aoi', 'Ben']];
const withPair = aTable(LINE_UPS, { title: 'Summer', rules: { forbiddenPairs } });
const withoutPair = aTable(LINE_UPS, { title: 'Autumn' });
const madeLater = (table) => ({ ...table, createdAt: LATER });

test('a duplicate of an old table takes on the pairs that were added since', async () => {
  const { phone } = await launchApp({ members, tables: [withoutPair, madeLater(withPair)] });
  await performAction(/^Autumn,/, 'duplicate');
  const copy = (await savedData(phone)).tables.find(({ title }) => title === 'Autumn (copy)');
  expect(copy.rules.forbiddenPairs).toEqual(forbiddenPairs);
});

describe('a pair that only another table has', () => {
  test('is pointed out while the pairs are folded away', async () => {
    await startTable(members, [withPair, madeLater(withoutPair)]);
    expect(screen.getByText('None (other tables have 1 more)')).toBeOnTheScreen();
  });

  test('is added with a tap', async () => {
    const phone = await startTable(members, [withPair, madeLater(withoutPair)]);
    await press('Forbidden pairs');
    await press('Add: Aoi and Ben');
    expect((await generate(phone)).rules.forbiddenPairs).toEqual(forbiddenPairs);
  });
});

test('deleting the only table with a pair says that the pair goes too', async () => {
  const { phone } = await launchApp({ members, tables: [withPair, withoutPair] });
  await performAction(/^Summer,/, 'delete');
  expect(phone.alert.message).toContain('1 forbidden pair that no other table has');
});

test("a pair of whom one isn't taking part is said to be kept for later tables", async () => {
  await startTable([aMember('Aoi'), aMember('Ben', { inactive: true })], [withPair]);
  await press('Forbidden pairs');
  expect(screen.getByText(/Kept for later tables/)).toBeOnTheScreen();
});

test("a pair with a deleted member isn't said to be kept for later tables", async () => {
  await launchApp({ members: [aMember('Aoi')], tables: [withPair], at: '/tables/Summer/rules' });
  await press('Forbidden pairs');
  expect(screen.queryByText(/Kept for later tables/)).toBeNull();
});

test("a fellow organiser's copy with other pairs says what Replace would drop", async () => {
  const theirs = aTable(LINE_UPS, { title: 'Summer', rules: { forbiddenPairs: [['Ben', 'Cho']] } });
  const { phone } = await launchApp({ members, tables: [withPair] });
  await phone.tapFile(aTableFile(theirs));
  expect(await screen.findByText(/Replace drops 1 of yours/)).toBeOnTheScreen();
});

test('merging a backup restores the pairs of a table whose family copy came first', async () => {
  const familyCopy = aTable(LINE_UPS, { title: 'Summer', source: 'imported' });
  const { phone } = await launchApp({ tables: [familyCopy] });
  await phone.tapFile(aTransferFile({ members, tables: [withPair] }));
  await press('Import');
  await phone.answer('Merge');
  expect((await savedData(phone)).tables).toEqual([withPair]);
});

describe('the question before merging a newer copy that lacks a pair', () => {
  async function questionFor(source: 'local' | 'imported') {
    const newer = aTable(LINE_UPS, { title: 'Summer', source, updatedAt: LATER });
    const { phone } = await launchApp({ members, tables: [withPair] });
    await phone.tapFile(aTransferFile({ members, tables: [newer] }));
    await press('Import');
    return phone.alert.message;
  }

  test('says that the pair would be dropped', async () => {
    expect(await questionFor('local')).toContain('This drops 1 forbidden pair');
  });

  test('has no warning for a family copy, which leaves the pair in place', async () => {
    expect(await questionFor('imported')).toMatch(/Tables: 0 to add, 1 to update$/);
  });
});
