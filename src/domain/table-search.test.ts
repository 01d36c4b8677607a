import { aTable } from '../../test/support/builders';
import { NO_FILTER, searchTables } from './table-search';

const table = (title, eventDate, updatedAt) =>
  aTable([{ bell: ['Aoi'] }], { title, eventDate, updatedAt });

const tables = [
  table('Rehearsal', null, '2026-03-01T00:00:00Z'),
  table('autumn', '2026-10-10', '2026-01-01T00:00:00Z'),
  table('Summer', '2026-07-18', '2026-02-01T00:00:00Z'),
];

const titles = (filter, sort = 'dateNew') =>
  searchTables(tables, { ...NO_FILTER, ...filter }, sort).map(({ title }) => title);

test.each([
  ['dateNew', ['autumn', 'Summer', 'Rehearsal']],
  ['dateOld', ['Summer', 'autumn', 'Rehearsal']],
  ['title', ['autumn', 'Rehearsal', 'Summer']],
  ['updated', ['Rehearsal', 'Summer', 'autumn']],
])('sorts by %s', (sort, expected) => {
  expect(titles({}, sort)).toEqual(expected);
});

test('finds part of a title, whatever its case or width', () => {
  expect(titles({ query: 'ＵＭＭ' })).toEqual(['Summer']);
});

test('a date range includes both of its ends', () => {
  expect(titles({ from: '2026-07-18', to: '2026-07-18' })).toEqual(['Summer']);
});

test('a date filter hides undated tables', () => {
  expect(titles({ from: '2000-01-01' })).toEqual(['autumn', 'Summer']);
});
