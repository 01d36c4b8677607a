import { screen } from '@testing-library/react-native';
import { clearSlot } from '../../src/domain/edits';
import { toBalancedTable } from '../../src/domain/fair-share';
import { aMember, aTable } from '../support/builders';
import { openTable } from '../support/one-table';
import { press } from '../support/person';

const members = [
  aMember('Aoi'),
  aMember('Ben', { roles: ['bell'] }),
  aMember('Chie', { roles: ['bell'] }),
];
const lineUps = ['Ben', 'Chie', 'Ben', 'Chie'].map((name) => ({
  bell: [name],
  largeDrum: ['Aoi'],
}));
const proven = aTable(lineUps, { members, proof: { fullest: true, fairest: true } });

const openStatistics = (table) => openTable(table, '/statistics');
const row = (name) => screen.getByRole('button', { name: new RegExp(`^${name},`) });

test('a row gives the total, each role, the rests and the deviation', async () => {
  await openStatistics(proven);
  expect(row('Ben')).toHaveAccessibleName(
    'Ben, Total 2, Bell 2, Drum 0, Large drum 0, Rests 2, Deviation −0.7',
  );
});

test('a row more than one turn from the mean is highlighted', async () => {
  await openStatistics(proven);
  expect(screen.getAllByRole('button', { name: /than a fair share/ })).toEqual([row('Aoi')]);
});

test('the spread is the most turns less the fewest', async () => {
  await openStatistics(proven);
  expect(screen.getByLabelText('Spread 2')).toBeOnTheScreen();
});

test('a proven table is called as even as the rules allow', async () => {
  await openStatistics(proven);
  expect(screen.getByText('As even as the rules allow')).toBeOnTheScreen();
});

test('a highlighted row says why it has to stand out', async () => {
  await openStatistics(proven);
  expect(row('Aoi')).toHaveTextContent(/The only one who plays large drum/);
});

test('an edit withdraws the claim', async () => {
  await openStatistics(clearSlot(proven, { turn: 0, slot: 0 }));
  expect(screen.queryByText(/As even as|The only one/)).toBeNull();
});

test('time away is shown apart from rests', async () => {
  const absences = [{ memberId: 'Ben', from: 3, to: 3 }];
  await openStatistics(aTable(lineUps, { members, rules: { absences } }));
  expect(row('Ben')).toHaveAccessibleName(/Rests 1, .*Away for 1 turn/);
});

test('Combined adds the turns of the tables that it is balanced with', async () => {
  const balanceWith = [toBalancedTable(aTable(lineUps, { members, title: 'Day one' }))];
  await openStatistics(aTable(lineUps, { members, rules: { balanceWith } }));
  await press('Combined');
  expect(row('Ben')).toHaveAccessibleName(/Total 4, .*2 turns in other tables/);
});

test("a row leads to that member's turns", async () => {
  await openStatistics(proven);
  await press(/^Ben,/);
  expect(screen.getByRole('button', { name: 'Turn 3, Bell' })).toBeOnTheScreen();
});
