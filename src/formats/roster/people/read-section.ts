import { isDescribed, type Details } from '../../../domain/roster/entry';
import type { Layout } from '../columns/layouts';
import type { Section } from '../columns/sections';
import { filled, type Row } from '../rows/rows';
import { splitLine } from '../words/line-parts';
import { cellsOf } from './cells';
import { cellsOfFurtherPeople } from './further-people';
import { readCells } from './read-cells';
import { readGroup, type Group } from './read-group';
import { readLine } from './read-line';

/** What a row says by itself. It holds people, or names a group or columns, or does none of these. */
export type RowContent = Readonly<{
  row: Row;
  people: readonly Details[];
  group?: Group;
  /** The row stands among rows that line up in columns. */
  inTable?: boolean;
  namesColumns?: boolean;
}>;

export function readSection(section: Section, layouts: readonly Layout[]): RowContent[] {
  return [
    ...section.headingRows.map((row) => ({ row, people: [], namesColumns: true })),
    ...section.rows.map((row) =>
      layouts.length > 0 ? readTableRow(row, layouts) : readTypedRow(row),
    ),
  ];
}

function readTypedRow(row: Row): RowContent {
  const line = asLine(row.cells);
  const group = readGroup(line);
  return group ? { row, people: [], group } : { row, people: readLine(line) };
}

/** Even in a table, a row may have been typed as one line. */
function readTableRow(row: Row, layouts: readonly Layout[]): RowContent {
  const people = layouts.flatMap((layout) => peopleInColumns(row, layout));
  const mayBeTyped =
    filled(row.cells).length === 1 ? !isInOwnColumn(row, layouts) : people.some(hasGradeInName);
  if (!mayBeTyped) return { row, people };

  const typed = readTypedRow(row);
  return typed.group || typed.people.some(isDescribed)
    ? { ...typed, inTable: true }
    : { row, people };
}

function peopleInColumns(row: Row, layout: Layout): Details[] {
  const cells = cellsOf(row, layout);
  const further = cellsOfFurtherPeople(cells);
  const first = readCells(cells.slice(0, cells.length - further.length), layout);
  const others = further.length > 0 ? readLine(asLine(further.map(({ text }) => text))) : [];
  return first ? [first, ...others] : others;
}

function asLine(cells: readonly string[]): string {
  return filled(cells).join('、');
}

/** A grade alone in the grade column is somebody whose name is missing. In the first, it's a group. */
function isInOwnColumn({ cells }: Row, layouts: readonly Layout[]): boolean {
  const column = layouts.flatMap(({ columns }) => columns).find(({ index }) => cells[index]);
  return column?.index !== 0 && (column?.field === 'grade' || column?.field === 'roles');
}

function hasGradeInName({ name, grade }: Details): boolean {
  return grade === null && splitLine(name).some(({ kind }) => kind === 'grade');
}
