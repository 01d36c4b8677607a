import { columnOf, filled, type Row } from '../rows/rows';
import { gradesInColumn, isPlainlyGrade, isYearAlone } from '../words/grade-words';
import { isMarkField, isNameField, type Field } from '../words/headings';
import { splitLine } from '../words/line-parts';
import { couldBeName } from '../words/name-words';
import { isPlainlyRoles } from '../words/role-words';
import { doubtRivalNames, guessName, guessReading } from './guess-names';
import type { Column } from './layouts';
import { mostly, unclaimed, type Sampled } from './sampled';

const SAMPLE_ROWS = 40;
/** An age, or years of experience. */
const COUNT_OF_YEARS = /^[\d０-９]+[年歳才]$/;
const HEADS_SCHOOLS = /校|school/i;
/** 宮中, but not 第一中. */
const MAY_BE_A_PLACE = /^[^第]+[中高]$/;

/**
 * Tells from their cells what the columns with no known heading hold. None if it's no table.
 * Each guess claims a column by setting its `field`, so the surest guesses come first.
 */
export function guessFields(columns: readonly Column[], rows: readonly Row[]): Column[] {
  const sample = rows.filter(({ cells }) => filled(cells).length > 1).slice(0, SAMPLE_ROWS);
  const sampled = columns.map((column) => {
    const cells = columnOf(sample, column.index);
    return { ...column, cells, isSparse: cells.length < sample.length / 2 };
  });
  guessGrade(sampled);
  guessRoles(sampled);
  guessName(sampled);
  guessReading(sampled);
  guessSchool(sampled);
  doubtShortSchools(sampled);
  const headed = columns.some(({ heading }) => heading !== '');
  if (!headed && !linesUp(sampled)) return [];
  doubtRivalNames(sampled);
  return sampled.map(({ index, heading, field }) => ({ index, heading, field }));
}

/** 5年 may be years of experience. It counts only under no heading, and for want of better. */
function guessGrade(columns: readonly Sampled[]): void {
  if (columns.some(({ field }) => field === 'grade')) return;
  const candidates = unclaimed(columns).filter((column) => mostly(column, isPlainlyGrade));
  const grade =
    candidates.find((column) => !mostly(column, isYearAlone) && !column.cells.some(isSchool)) ??
    candidates.find((column) => mostly(column, isYearAlone) && column.heading === '') ??
    candidates.find((column) => !mostly(column, isYearAlone));
  if (grade) grade.field = 'grade';
}

/** 中学生 or 桜小, beside 2年. */
function guessSchool(columns: readonly Sampled[]): void {
  const school = unclaimed(columns).find(
    (column) =>
      column.cells.some(isSchool) && mostly(column, (cell) => gradesInColumn(cell).length > 0),
  );
  if (school) school.field = 'school';
}

/** Under 所属, 宮中 may be a household or a quarter, unless the column has a sure school too. */
function doubtShortSchools(columns: readonly Sampled[]): void {
  for (const column of columns) {
    if (column.field !== 'school' || HEADS_SCHOOLS.test(column.heading)) continue;
    const schools = column.cells.filter(isSchool);
    if (schools.length > 0 && schools.every((cell) => MAY_BE_A_PLACE.test(cell))) {
      column.field = 'lookalike';
    }
  }
}

function isSchool(cell: string): boolean {
  return gradesInColumn(cell).length > 1 && !/[\d０-９年]/.test(cell);
}

/** Roles typed with commas and no quotes spill into columns that have no heading. */
function guessRoles(columns: readonly Sampled[]): void {
  const known = columns.some(({ field }) => field === 'roles' || isMarkField(field));
  columns.forEach((column, i) => {
    if (column.field !== null || (known && column.heading !== '')) return;
    const before = columns[i - 1];
    const spills = before?.field === 'roles' && column.cells.some(isPlainlyRoles);
    const named = column.cells.filter(isPlainlyRoles).length;
    if (spills || named > column.cells.length / 3) column.field = 'roles';
  });
}

/** A message with commas in it isn't a table: its grades and roles turn up in any column. */
function linesUp(columns: readonly Sampled[]): boolean {
  const has = (wanted: Field) => columns.some(({ field }) => field === wanted);
  const names = columns.filter(({ field }) => isNameField(field));
  if (names.length === 0 || names.some(({ cells }) => cells.some(saysMoreThanName))) return false;
  if (hasStrayGrades(columns)) return false;
  if (has('grade')) return true;
  if (has('roles')) return !unclaimed(columns).some((column) => mostly(column, saysMoreThanName));
  // With neither, further columns of names are further people.
  const moreNames = unclaimed(columns).some((column) => mostly(column, couldBeName));
  return !moreNames && (has('reading') || has('givenName'));
}

function saysMoreThanName(cell: string): boolean {
  return splitLine(cell).some(({ kind }) => kind !== 'text');
}

/** Beside a column of nothing but grades, the odd 大人 under 区分 is no stray. */
function hasStrayGrades(columns: readonly Sampled[]): boolean {
  const isGrade = (cell: string) => isPlainlyGrade(cell) && !COUNT_OF_YEARS.test(cell);
  const isTidy = columns.some(
    ({ field, cells }) => field === 'grade' && cells.every(isPlainlyGrade),
  );
  return columns
    .filter(({ field }) => field !== 'grade' && field !== 'school')
    .some((column) => (isTidy ? mostly(column, isGrade) : column.cells.some(isGrade)));
}
