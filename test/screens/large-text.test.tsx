import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { TEXT_SCALE, TYPE } from '../../src/ui/theme';
import { aTable } from '../support/builders';
import { setTextSize } from '../support/display';
import { openTable } from '../support/one-table';
import { press } from '../support/person';

const table = aTable([{ drum: ['Aoi'] }, { drum: [null] }]);

const growthOf = (text: string, usual = TYPE.body) =>
  StyleSheet.flatten(screen.getByText(text).props.style).fontSize / usual.fontSize;

beforeEach(() => setTextSize(2));

test('body text grows in full', async () => {
  await openTable(table, '/rules');
  expect(growthOf('Number of turns')).toBe(2);
});

test('a footer stops growing, to leave room for the form', async () => {
  await openTable(table, '/rules');
  expect(growthOf('Save')).toBe(TEXT_SCALE.bar);
});

test("a footer's lines stop growing with its type", async () => {
  await openTable(table, '/rules');
  const lineHeight = TYPE.body.lineHeight * TEXT_SCALE.bar;
  expect(screen.getByText('Save')).toHaveStyle({ lineHeight });
});

test('a menu that opens from a footer grows in full', async () => {
  await openTable(table);
  await press('More');
  expect(growthOf('Statistics')).toBe(2);
});

test('a sheet that opens from a footer grows in full', async () => {
  await openTable(aTable([{ drum: ['Aoi', null] }]), '/rules');
  await press(/will stay empty/);
  expect(growthOf('Tap a change to apply it', TYPE.label)).toBe(2);
});

test('Statistics names each number, in place of columns', async () => {
  await openTable(table, '/statistics');
  expect(screen.getByText('Total 1')).toBeOnTheScreen();
});

test('a warning that shows only its title is still spoken in full', async () => {
  await openTable(table);
  const warning = screen.getByLabelText(/Drum: turn 2/);
  expect(warning).toHaveTextContent('1 empty slot');
});

test('a search field has a placeholder short enough to fit', async () => {
  await openTable(table, '/placement');
  expect(screen.getByLabelText('Search by name')).toHaveProp('placeholder', 'Search');
});
