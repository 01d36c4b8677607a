import { ROLES } from '../../../domain/roles';
import { columnOf, type Row } from '../rows/rows';
import { isMarkField, isNameField, readHeading, type Field } from '../words/headings';
import { readMark } from '../words/marks';
import { drumOfSize } from '../words/role-words';
import { guessFields } from './guess-fields';
import type { Section } from './sections';

export type Column = Readonly<{ index: number; heading: string; field: Field | null }>;

/** The columns that describe one person, and what an x means as a mark in them. */
export type Layout = Readonly<{ columns: readonly Column[]; xMeans: 'yes' | 'no' | 'unclear' }>;

/** What tells 名前（1人目） from 名前（2人目）. */
const ORDINAL = /.人目の?|[\d０-９①-⑨()（）\s]/g;

/** One layout for each list that stands side by side. None if the rows don't line up in columns. */
export function layoutsOf({ headings, rows }: Section): Layout[] {
  const width = Math.max(headings.length, ...rows.map(({ cells }) => cells.length));
  if (width < 2) return [];
  const columns = Array.from({ length: width }, (_, index) => {
    const heading = headings[index] ?? '';
    return { index, heading, field: readHeading(heading)?.field ?? null };
  });
  return sideBySide(withoutRespondent(columns))
    .map(withOwnReading)
    .map(preferExact)
    .map(withoutLoneRole)
    .map(withDrumSizes)
    .map((list) => guessFields(list, rows))
    .filter((list) => list.length > 0)
    .map((list) => ({ columns: list, xMeans: meaningOfX(list, rows) }));
}

/** A list for printing, or a form for siblings, starts again to the right under the same headings. */
function sideBySide(columns: readonly Column[]): (readonly Column[])[] {
  const names = repeatsOfFirst(columns, isNameField);
  const grades = repeatsOfFirst(columns, (field) => field === 'grade');
  // A second name with no second grade is a guardian's.
  if (names.length < 2 || grades.length === 1) return [columns];
  const leftmost = repeatsOfFirst(columns, (field) => field !== null);
  const starts = leftmost.length === names.length ? leftmost : names;
  return starts.map((start, i) => columns.slice(start, starts[i + 1]));
}

/** The positions of the first column with such a field, and of those that are headed like it. */
function repeatsOfFirst(columns: readonly Column[], isWanted: (field: Field | null) => boolean) {
  const first = columns.find(({ field }) => isWanted(field));
  if (!first) return [];
  const wording = ({ heading }: Column) => heading.replace(ORDINAL, '');
  return columns.flatMap((column, i) => (wording(column) === wording(first) ? i : []));
}

/** Microsoft Forms puts the respondent's address and name before the form's own questions. */
function withoutRespondent(columns: readonly Column[]): readonly Column[] {
  const fromForms = columns.some(({ heading }) => /^(完了時刻|Completion time)$/.test(heading));
  const [respondent, member] = columns.filter(({ field }) => isNameField(field));
  if (!fromForms || !member) return columns;
  return columns.filter((column) => column !== respondent);
}

/** A guardian's name may have a ふりがな too. Each belongs to the name that it follows. */
function withOwnReading(columns: readonly Column[]): readonly Column[] {
  const before = (column: Column) => columns[columns.indexOf(column) - 1]?.field;
  const readings = columns.filter(({ field }) => field === 'reading');
  const own =
    readings.find((column) => isNameField(before(column))) ??
    readings.find((column) => before(column) !== 'otherPerson' || !isExact(column));
  return setAside(columns, (column) => column.field === 'reading' && column !== own);
}

/**
 * Beside a column headed 担当, one headed 担当地区 or 太鼓の経験 is about something else.
 * Not so with names: beside お子様のお名前, a plain お名前 may be the parent's.
 */
function preferExact(columns: readonly Column[]): Column[] {
  const taken = columns
    .filter((column) => isExact(column) && column.field !== 'name')
    .flatMap(({ field }) => (field === 'roles' ? [field, ...ROLES] : [field]));
  return setAside(columns, (column) => taken.includes(column.field) && !isExact(column));
}

/** Columns of marks come as a set. A lone 太鼓の練習に来ますか only mentions a role. */
function withoutLoneRole(columns: readonly Column[]): Column[] {
  const roles = new Set(columns.map(({ field }) => field).filter(isMarkField));
  return setAside(
    columns,
    (column) => roles.size === 1 && isMarkField(column.field) && !isExact(column),
  );
}

/** In 鉦, 小, 大 the last two are the drums, since no other column is theirs. */
function withDrumSizes(columns: readonly Column[]): readonly Column[] {
  const named = columns.map(({ field }) => field).filter(isMarkField);
  const sized = columns.flatMap(({ heading }) => drumOfSize(heading) ?? []);
  const hasMediumSize = columns.some(({ heading }) => heading === '中');
  if (named.length === 0 || hasMediumSize || sized.some((role) => named.includes(role))) {
    return columns;
  }
  return columns.map((column) => ({
    ...column,
    field: drumOfSize(column.heading) ?? column.field,
  }));
}

function isExact({ heading }: Column): boolean {
  return Boolean(readHeading(heading)?.exact);
}

function setAside(columns: readonly Column[], isLookalike: (column: Column) => boolean): Column[] {
  return columns.map((column) =>
    isLookalike(column) ? { ...column, field: 'lookalike' } : column,
  );
}

/** Beside ○ an x means no. As the only mark under English headings, it is a tick. */
function meaningOfX(columns: readonly Column[], rows: readonly Row[]): Layout['xMeans'] {
  const marked = columns.filter(({ field }) => isMarkField(field));
  const cells = marked.flatMap(({ index }) => columnOf(rows, index));
  if (cells.some((cell) => readMark(cell) === 'yes')) return 'no';
  return marked.every(({ heading }) => /^[ -~]+$/.test(heading)) ? 'yes' : 'unclear';
}
