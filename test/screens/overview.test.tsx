import { screen } from '@testing-library/react-native';
import { aMember, aTable } from '../support/builders';
import { openTable } from '../support/one-table';
import { press } from '../support/person';

const members = [aMember('Aoi'), aMember('Ben')];

const openOverview = (lineUps, rules = {}) =>
  openTable(aTable(lineUps, { members, rules }), '/overview');

test("a member's line gives the role in each turn played", async () => {
  await openOverview([{ bell: ['Aoi'] }, { bell: ['Ben'] }, { drum: ['Aoi'] }]);
  expect(screen.getByLabelText('Aoi, Turn 1 Bell, Turn 3 Drum')).toBeOnTheScreen();
});

test('a mark that breaks a rule says which', async () => {
  await openOverview([{ bell: ['Aoi'] }, { bell: ['Aoi'] }], { minRest: 1 });
  expect(screen.getByLabelText(/^Aoi, Turn 1 Bell Not enough rest/)).toBeOnTheScreen();
});

test("a turn's heading counts its gaps", async () => {
  await openOverview([{ bell: ['Aoi'] }, { bell: [null] }]);
  expect(screen.getByRole('button', { name: 'Turn 2, 1 empty slot' })).toBeOnTheScreen();
});

test('time away is marked on the line', async () => {
  await openOverview([{ bell: ['Aoi'] }], { absences: [{ memberId: 'Ben', from: 0, to: 0 }] });
  expect(screen.getByLabelText('Ben, Away: Turn 1')).toHaveTextContent(/Away/);
});

test("tapping a turn's heading opens its page", async () => {
  await openOverview([{ bell: ['Aoi'] }, { bell: ['Ben'] }]);
  await press('Turn 2');
  expect(screen).toHavePathnameWithParams('/tables/table?turn=1');
});
