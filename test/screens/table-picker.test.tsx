import { screen } from '@testing-library/react-native';
import { aMember, aTable } from '../support/builders';
import { launchApp } from '../support/launch-app';
import { openTable, savedLineUps } from '../support/one-table';
import { press, type } from '../support/person';
import { nameOf } from '../support/screen-reader';
import { spokenSlots } from '../support/turn-pager';

const members = ['Aoi', 'Ben', 'Chie'].map((name) => aMember(name));
const aoiThenBen = [{ drum: ['Aoi'] }, { drum: ['Ben'] }];

async function openPicker(table) {
  const { phone } = await openTable(table, '/edit');
  await press(spokenSlots()[0]);
  return phone;
}

const candidates = () => screen.getAllByRole('button', { name: /, \d+ turn/ }).map(nameOf);

describe('the picker', () => {
  test('starts with whoever has played least, and says how often', async () => {
    await openPicker(aTable(aoiThenBen, { members }));
    expect(candidates()).toEqual(['Chie, 0 turns', 'Ben, 1 turn']);
  });

  test("doesn't start with a deleted member, however little they played", async () => {
    const tables = [aTable(aoiThenBen, { members })];
    await launchApp({ members: members.slice(0, 2), tables, at: '/tables/table/edit' });
    await press(spokenSlots()[0]);
    expect(candidates()).toEqual(['Ben, 1 turn', '(removed) Chie, 0 turns']);
  });

  test.each([
    ["Doesn't play this role", { members: [aMember('Aoi'), aMember('Ben', { roles: ['bell'] })] }],
    ['Not enough rest', { rules: { minRest: 1 } }],
    ['Too many turns in a row', { rules: { maxConsecutive: 1 } }],
    ['Away', { rules: { absences: [{ memberId: 'Ben', from: 0, to: 0 }] } }],
  ])('gives the reason "%s"', async (reason, changes) => {
    await openPicker(aTable(aoiThenBen, changes));
    expect(screen.getByLabelText(`Ben, 1 turn, ${reason}`)).toHaveTextContent(reason, {
      exact: false,
    });
  });

  test('gives a forbidden pair as a reason', async () => {
    const rules = { forbiddenPairs: [['Ben', 'Chie']] };
    await openPicker(aTable([{ drum: ['Aoi', 'Ben'] }], { members, rules }));
    expect(candidates()).toContain('Chie, 0 turns, Forbidden pair');
  });

  test('finds a member by reading', async () => {
    const hana = aMember('花', { reading: 'はな' });
    await openPicker(aTable(aoiThenBen, { members: [...members, hana] }));
    await type('Search by name', 'ハナ');
    expect(candidates()).toEqual(['花, 0 turns']);
  });
});

describe('picking a member', () => {
  test('saves an eligible one at once, with no question', async () => {
    const phone = await openPicker(aTable(aoiThenBen, { members }));
    await press('Chie, 0 turns');
    expect(await savedLineUps(phone)).toEqual([['Chie'], ['Ben']]);
  });

  test('is announced', async () => {
    const phone = await openPicker(aTable(aoiThenBen, { members }));
    await press('Chie, 0 turns');
    expect(phone.announcements).toContain('Chie placed');
  });

  test('who is already in the turn swaps the two slots', async () => {
    await openPicker(aTable([{ bell: ['Aoi'], drum: ['Ben'] }]));
    await press('Ben, 1 turn, Already in this turn: tap to swap');
    expect(spokenSlots()).toEqual(['Turn 1 of 1, bell, Ben', 'Turn 1 of 1, drum, Aoi']);
  });

  test('who would break a rule says who, which rule and where', async () => {
    const phone = await openPicker(aTable(aoiThenBen, { rules: { minRest: 1 } }));
    await press(/^Ben, /);
    expect(phone.alert).toMatchObject({
      title: 'This breaks a rule',
      message: 'Ben: Not enough rest (turns 1–2)',
    });
  });

  test('changes nothing when the warning is declined', async () => {
    const phone = await openPicker(aTable(aoiThenBen, { rules: { minRest: 1 } }));
    await press(/^Ben, /);
    await phone.answer('Cancel');
    expect(await savedLineUps(phone)).toEqual([['Aoi'], ['Ben']]);
  });

  test('can go on with someone else after a declined warning', async () => {
    const phone = await openPicker(aTable(aoiThenBen, { members, rules: { minRest: 1 } }));
    await press(/^Ben, /);
    await phone.answer('Cancel');
    await press('Chie, 0 turns');
    expect(spokenSlots()).toEqual(['Turn 1 of 2, drum, Chie']);
  });
});
