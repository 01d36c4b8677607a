import { lengthOf } from '../../domain/names';
import { ROLES } from '../../domain/roles';
import type { Column } from './columns';
import { isPlainlyGrade } from './grade-words';
import { isNameField, isReadingField, type Field } from './headings';
import { splitLine } from './line-parts';
import { couldBeName, isKana } from './name-words';
import { isPlainlyRoles } from './role-words';
import { columnOf, filled, type Row } from './rows';

const SAMPLE_ROWS = 40;
const LONGEST_NAME_HALF = 3;

/** A column with some of its cells, and what it is taken to hold so far. */
type Sampled = { field: Field | null; readonly heading: string; readonly cells: readonly string[] };

/** Tells from their cells what the columns with no known heading hold. */
export function guessFields(columns: readonly Column[], rows: readonly Row[]): Column[] {
  const sample = rows.filter(({ cells }) => filled(cells).length > 1).slice(0, SAMPLE_ROWS);
  const sampled = columns.map((column) => ({ ...column, cells: columnOf(sample, column.index) }));
  guessGrade(sampled);
  guessRoles(sampled);
  guessName(sampled);
  guessReading(sampled);
  const headed = columns.some(({ heading }) => heading !== '');
  if (!headed && !linesUp(sampled)) return [];
  return sampled.map(({ index, heading, field }) => ({ index, heading, field }));
}

const unknown = (columns: readonly Sampled[]) => columns.filter(({ field }) => field === null);

function mostly({ cells }: Sampled, test: (cell: string) => boolean): boolean {
  return cells.filter(test).length > cells.length / 2;
}

/** A second column of grade words, such as 中学生 beside 2年, tells the school. */
function guessGrade(columns: readonly Sampled[]): void {
  for (const column of unknown(columns).filter((other) => mostly(other, isPlainlyGrade))) {
    column.field = columns.some(({ field }) => field === 'grade') ? 'school' : 'grade';
  }
}

/** Roles typed with commas and no quotes spill into columns that have no heading. */
function guessRoles(columns: readonly Sampled[]): void {
  const known = columns.some(({ field }) => ['roles', ...ROLES].some((role) => role === field));
  columns.forEach((column, i) => {
    if (column.field !== null || (known && column.heading !== '')) return;
    const before = columns[i - 1];
    const spills = before?.field === 'roles' && column.cells.some(isPlainlyRoles);
    const named = column.cells.filter(isPlainlyRoles).length;
    if (spills || named > column.cells.length / 3) column.field = 'roles';
  });
}

function guessName(columns: readonly Sampled[]): void {
  if (columns.some(({ field }) => isNameField(field))) return joinSplitName(columns);
  // A lone column headed 氏名(ふりがな) holds both.
  const candidates = columns.filter(
    (column) => (column.field ?? 'reading') === 'reading' && mostly(column, couldBeName),
  );
  const [first = candidates[0], second] = candidates.filter((column) => !isCategory(column));
  if (!first) return;
  const readingFirst =
    second === columns[columns.indexOf(first) + 1] && mostly(first, isKana) ? second : undefined;
  const name = readingFirst && !mostly(readingFirst, isKana) ? readingFirst : first;
  name.field = 'name';
  joinSplitName(columns);
}

/** 山田 beside 太郎, under one merged heading or none. */
function joinSplitName(columns: readonly Sampled[]): void {
  const position = columns.findIndex(({ field }) => field === 'name');
  const [name, next] = [columns[position], columns[position + 1]];
  if (!name || next?.field !== null || next.heading !== '' || isCategory(next)) return;
  if (mostly(name, isHalfAName) && mostly(next, isHalfAName) && !next.cells.every(isKana)) {
    name.field = 'familyName';
    next.field = 'givenName';
  }
}

function isHalfAName(cell: string): boolean {
  const short = lengthOf(cell) <= LONGEST_NAME_HALF || /^[A-ZÀ-Þ][a-zß-ÿ]+$/.test(cell);
  return short && couldBeName(cell) && !/\s|\d/.test(cell);
}

/** A neighbourhood, a class or a team. */
function isCategory(column: Sampled): boolean {
  const repeats = new Set(column.cells).size < column.cells.length / 3;
  return repeats || mostly(column, (cell) => /^[a-z]$|[町組班区]$/i.test(cell));
}

function guessReading(columns: readonly Sampled[]): void {
  if (columns.some(({ field }) => isReadingField(field))) return;
  const isReading = (column: Sampled | undefined): column is Sampled =>
    column?.field === null && column.heading === '' && mostly(column, isKana);
  const besideName = (i: number) => [i - 1, i + 1].some((j) => isNameField(columns[j]?.field));
  const position = columns.findIndex((column, i) => isReading(column) && besideName(i));
  const [reading, next] = [columns[position], columns[position + 1]];
  if (!reading) return;
  const inHalves = columns.some(({ field }) => field === 'givenName') && isReading(next);
  reading.field = inHalves ? 'familyReading' : 'reading';
  if (inHalves) next.field = 'givenReading';
}

/** A message with commas in it isn't a table: its grades and roles turn up in any column. */
function linesUp(columns: readonly Sampled[]): boolean {
  const isGradeField = (field: Field | null) => field === 'grade' || field === 'school';
  const hasDetails = (cell: string) => splitLine(cell).some(({ kind }) => kind !== 'text');
  const described = columns.some(({ field }) => field !== null && field !== 'name');
  const strays = columns.some(({ field, cells }) =>
    isNameField(field)
      ? cells.some(hasDetails)
      : !isGradeField(field) && cells.some(isPlainlyGrade),
  );
  const onlyNames = unknown(columns).some((column) => mostly(column, couldBeName));
  const detailed = columns.some(({ field }) => isGradeField(field) || field === 'roles');
  return described && !strays && (detailed || !onlyNames);
}
