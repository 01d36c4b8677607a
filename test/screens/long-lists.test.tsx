import { screen } from '@testing-library/react-native';
import { aTable, someMembers } from '../support/builders';
import { launchApp } from '../support/launch-app';
import { openTable } from '../support/one-table';
import { press, type } from '../support/person';
import { previewList } from '../support/roster-screen';
import { countRows, rowsDrawnBy } from '../support/rows';

const MEMBER = /^M\d+(, |$)/;
const CARD = /^Day \d+, /;
const SLOT = /^Turn \d of \d, /;

const members = someMembers(400);
const lineUps = [{ drum: ['M01', 'M02'] }, { drum: ['M03', 'M04'] }, { drum: ['M05', 'M06'] }];
const table = aTable(lineUps, { members });

const days = (count: number) =>
  Array.from({ length: count }, (_, i) => aTable(lineUps, { title: `Day ${i + 1}` }));

/** A list opens with a first batch. Ten rows are in view, and it then draws up to two screens ahead. */
async function expectOnlyRowsNearView(label: RegExp, mostAtFirst = 14) {
  expect(screen.getAllByLabelText(label).length).toBeLessThanOrEqual(mostAtFirst);
  const drawn = await countRows(label);
  expect(drawn).toBeGreaterThanOrEqual(10);
  expect(drawn).toBeLessThanOrEqual(35);
}

test('200 tables are drawn only near the view', async () => {
  await launchApp({ tables: days(200) });
  await expectOnlyRowsNearView(CARD);
});

test('400 members are drawn only near the view', async () => {
  await launchApp({ at: '/members', members });
  await expectOnlyRowsNearView(MEMBER);
});

test('the statistics of 400 are drawn only near the view', async () => {
  await openTable(table, '/statistics');
  await expectOnlyRowsNearView(MEMBER);
});

test('the whole table of 400 is drawn only near the view', async () => {
  await openTable(table, '/overview');
  // Its first batch fills the window, which in Jest is 28 rows high.
  await expectOnlyRowsNearView(MEMBER, 28);
});

test("the picker's 400 candidates are drawn only near the view", async () => {
  await openTable(table, '/edit');
  await press('Turn 1 of 3, drum, M01');
  await expectOnlyRowsNearView(MEMBER);
});

test('400 members to choose from are drawn only near the view', async () => {
  await launchApp({ at: '/tables/new', members });
  await press('Members taking part');
  await expectOnlyRowsNearView(MEMBER);
});

test('a pasted list of 400 is drawn only near the view', async () => {
  await previewList(['name,grade,roles', ...members.map(({ name }) => `${name},E5,drum`)]);
  await expectOnlyRowsNearView(MEMBER);
});

test('a search redraws none of the members that stay', async () => {
  await launchApp({ at: '/members', members });
  const rows = await rowsDrawnBy(() => type('Search by name', 'M0'), MEMBER);
  expect(rows).toEqual({ drawn: 0, redrawn: 0, kept: 9 });
});

test('turning a page draws only the slots of the page that comes near', async () => {
  await openTable(table);
  const slots = await rowsDrawnBy(() => press('Next turn'), SLOT);
  expect(slots).toEqual({ drawn: 2, redrawn: 0, kept: 4 });
});

test('an edit redraws only its own slot', async () => {
  await openTable(table, '/edit');
  await press('Turn 1 of 3, drum, M01');
  expect((await rowsDrawnBy(() => press('Clear slot'), SLOT)).redrawn).toBe(1);
});

test('an edit redraws only its own card in the list beneath', async () => {
  await launchApp({ tables: days(3), members });
  await press(/^Day 2, /);
  await press('Edit');
  await press('Turn 1 of 3, drum, M01');
  expect((await rowsDrawnBy(() => press('Clear slot'), CARD)).redrawn).toBe(1);
});
