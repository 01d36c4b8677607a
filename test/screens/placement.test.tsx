import { screen } from '@testing-library/react-native';
import { labelTurn } from '../../src/domain/edits';
import { aMember, aTable } from '../support/builders';
import { launchApp } from '../support/launch-app';
import { press } from '../support/person';
import { nameOf } from '../support/screen-reader';

const members = [aMember('Aoi'), aMember('Ben'), aMember('Chie')];
const table = aTable([{ bell: ['Aoi'] }, { bell: ['Ben'] }, { drum: ['Aoi'] }], { members });
const at = '/tables/table/placement';

const shownTurns = () => screen.getAllByRole('button', { name: /^Turn \d+,/ }).map(nameOf);

test('picking a member lists their turns and roles', async () => {
  await launchApp({ members, tables: [table], at });
  await press('Aoi');
  expect(shownTurns()).toEqual(['Turn 1, Bell', 'Turn 3, Drum']);
});

test('a turn comes with its time and place', async () => {
  const timed = {
    ...labelTurn(table, 1, '神社前'),
    timing: { start: '18:00', minutesPerTurn: 15 },
  };
  await launchApp({ members, tables: [timed], at });
  await press('Ben');
  expect(shownTurns()).toEqual(['Turn 2, 18:15 神社前, Bell']);
});

test('another member can be chosen', async () => {
  await launchApp({ members, tables: [table], at: `${at}?member=Aoi` });
  await press('Choose another member');
  await press('Chie');
  expect(screen.getByText('No turns in this table')).toBeOnTheScreen();
});

test('a deleted member is listed as removed', async () => {
  await launchApp({ members: members.slice(1), tables: [table], at });
  expect(screen.getByText('(removed) Aoi')).toBeOnTheScreen();
});

test("an imported table's people keep their plain names", async () => {
  await launchApp({ tables: [{ ...table, source: 'imported' }], at });
  expect(screen.getByText('Aoi')).toBeOnTheScreen();
});

test('tapping a turn opens its page', async () => {
  await launchApp({ members, tables: [table], at: `${at}?member=Aoi` });
  await press('Turn 3, Drum');
  expect(screen).toHavePathnameWithParams('/tables/table?turn=2');
});
