import { screen } from '@testing-library/react-native';
import { MAX_TABLES } from '../../src/domain/limits';
import { aTable } from '../support/builders';
import { launchApp, restartApp, savedData } from '../support/launch-app';
import { doublePress, performAction, press, type } from '../support/person';

const lineUps = [{ bell: ['Aoi'] }, { bell: ['Ben'] }, { bell: ['Aoi'] }];
const summer = aTable(lineUps, { title: 'Summer', eventDate: '2026-07-18' });
const autumn = aTable(lineUps, { title: 'Autumn', eventDate: '2026-10-10' });

const shownTitles = () =>
  screen.queryAllByText(/^(Summer|Autumn)/).map((text) => text.props.children);

test('a card shows the title, date, turn count and member count', async () => {
  await launchApp({ tables: [summer] });
  expect(
    screen.getByRole('button', { name: 'Summer, Sat 18 Jul 2026, 3 turns, 2 members' }),
  ).toBeOnTheScreen();
});

test('a card counts the empty slots of an edited table', async () => {
  await launchApp({ tables: [aTable([{ bell: ['Aoi', null, null] }], { state: 'edited' })] });
  expect(screen.getByText('2 empty slots')).toBeOnTheScreen();
});

test('a card marks broken rules', async () => {
  await launchApp({ tables: [aTable(lineUps, { rules: { minRest: 2 } })] });
  expect(screen.getByText('2 broken rules')).toBeOnTheScreen();
});

test('a card says which rule is broken', async () => {
  await launchApp({ tables: [aTable(lineUps, { rules: { minRest: 2 } })] });
  expect(screen.getByText('Not enough rest')).toBeOnTheScreen();
});

test('tapping a card opens its table', async () => {
  await launchApp({ tables: [summer] });
  await press(/^Summer,/);
  expect(screen).toHavePathname('/tables/Summer');
});

test('searching keeps the tables whose title matches', async () => {
  await launchApp({ tables: [summer, autumn] });
  await type('Search by title', 'sum');
  expect(shownTitles()).toEqual(['Summer']);
});

test('when filters hide everything, Clear filters brings it back', async () => {
  await launchApp({ tables: [summer, autumn] });
  await type('Search by title', 'winter');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  await press('Clear filters');
  expect(shownTitles()).toEqual(['Autumn', 'Summer']);
});

test('the chosen order is still there after a restart', async () => {
  const { phone } = await launchApp({ tables: [summer, autumn] });
  await press('Sort and filter');
  await press('Oldest date');
  await restartApp(phone);
  expect(shownTitles()).toEqual(['Summer', 'Autumn']);
});

test('a date range keeps the tables within it', async () => {
  const { phone } = await launchApp({ tables: [summer, autumn] });
  await press('Sort and filter');
  await press('From');
  await phone.pickDate(new Date(2026, 8, 1));
  await press('Done');
  expect(shownTitles()).toEqual(['Autumn']);
});

test('Duplicate saves a copy with the same turns', async () => {
  const { phone } = await launchApp({ tables: [summer] });
  await press('Actions for Summer');
  await press('Duplicate');
  expect((await savedData(phone)).tables).toMatchObject([
    summer,
    { title: 'Summer (copy)', turns: summer.turns },
  ]);
});

test('a double tap on Duplicate makes one copy', async () => {
  const { phone } = await launchApp({ tables: [summer] });
  await press('Actions for Summer');
  await doublePress('Duplicate');
  expect((await savedData(phone)).tables).toHaveLength(2);
});

test('Duplicate names the limit when the phone is full', async () => {
  const others = Array.from({ length: MAX_TABLES - 1 }, (_, i) =>
    aTable(lineUps, { title: `T${i}` }),
  );
  const { phone } = await launchApp({ tables: [summer, ...others] });
  await performAction(/^Summer,/, 'duplicate');
  expect(phone.alert.title).toContain('300 tables');
});

test('Delete removes the table once it is confirmed', async () => {
  const { phone } = await launchApp({ tables: [summer, autumn] });
  await performAction(/^Summer,/, 'delete');
  await phone.answer('Delete');
  expect((await savedData(phone)).tables).toEqual([autumn]);
});

test('cancelling Delete keeps the table', async () => {
  const { phone } = await launchApp({ tables: [summer] });
  await performAction(/^Summer,/, 'delete');
  await phone.answer('Cancel');
  expect((await savedData(phone)).tables).toEqual([summer]);
});

test('a table that is gone leads back to the list', async () => {
  await launchApp({ at: '/tables/gone' });
  await press('Back to tables');
  expect(screen.getByText('No tables yet')).toBeOnTheScreen();
});
