import { screen } from '@testing-library/react-native';
import type { RuleSet } from '../../src/domain/table';
import { aMember, aTable } from '../support/builders';
import { launchApp } from '../support/launch-app';
import { savedLineUps, savedTable } from '../support/one-table';
import { performAction, press } from '../support/person';
import { listedChanges } from '../support/replanning';

const aoi = aMember('Aoi', { roles: ['bell'] });
const ben = aMember('Ben', { roles: ['drum'] });
const at = '/tables/table/arrived?turn=1';

/** Aoi rings the bell in all four turns, and the drum waits for Ben. */
async function open(takingPart = [aoi], rules: Partial<RuleSet> = {}) {
  const table = aTable(Array(4).fill({ bell: ['Aoi'], drum: [null] }), {
    members: takingPart,
    rules,
  });
  const { phone } = await launchApp({ members: [aoi, ben], tables: [table], at });
  return phone;
}

const benAway = (from: number, to: number) => ({ memberId: 'Ben', from, to });

test('someone who was marked away plays from the chosen turn', async () => {
  await open([aoi, ben], { absences: [benAway(0, 3)] });
  await press('Ben');
  expect(listedChanges()).toEqual([2, 3, 4].map((turn) => `Turn ${turn}, drum: (empty) → Ben`));
});

test('they still go home when planned', async () => {
  await open([aoi, ben], { absences: [benAway(0, 1), benAway(2, 3)] });
  await press('Ben');
  expect(listedChanges()).toEqual(['Turn 2, drum: (empty) → Ben']);
});

test("a member who wasn't in the table joins it, away until that turn", async () => {
  const phone = await open();
  await press('Ben');
  await press('Approve');
  const { rules } = await savedTable(phone);
  expect(rules).toMatchObject({ memberIds: ['Aoi', 'Ben'], absences: [benAway(0, 0)] });
});

test('a forbidden pair that was carried on applies to someone who joins', async () => {
  const phone = await open([aoi], { forbiddenPairs: [['Aoi', 'Ben']] });
  await press('Ben');
  await press('Approve');
  expect(await savedLineUps(phone)).not.toContainEqual(['Aoi', 'Ben']);
});

test('a newcomer gets their share of a table that was already full', async () => {
  const table = aTable(Array(5).fill({ bell: ['Aoi'] }));
  await launchApp({ members: [aoi, aMember('Chie')], tables: [table], at });
  await press('Chie');
  expect(listedChanges()).toEqual(Array(2).fill(expect.stringContaining('Aoi → Chie')));
});

test("choosing a turn for which they aren't away says so", async () => {
  await open([aoi, ben], { absences: [benAway(0, 1)] });
  await press('Ben');
  await performAction('Here from turn', 'increment');
  expect(screen.getByText('Already counted as here in turn 3: Ben')).toBeOnTheScreen();
});

test('when everyone is already there, a new member can be added', async () => {
  await open([aoi, ben]);
  expect(screen.getByText('Nobody is away in turn 2')).toBeOnTheScreen();
  await press('Add a new member');
  expect(screen).toHavePathname('/members/new');
});
