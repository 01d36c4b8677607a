import { ROLES } from '../../domain/roles';
import { guessFields } from './guess-fields';
import { isNameField, readHeading, type Field } from './headings';
import { readMark } from './marks';
import { columnOf, type Row } from './rows';
import type { Section } from './sections';

export type Column = Readonly<{ index: number; heading: string; field: Field | null }>;

/** The columns that describe one person. */
export type Layout = Readonly<{ columns: readonly Column[]; xMeans: 'yes' | 'no' | 'unclear' }>;

/** One layout for each list that stands side by side. None if the rows don't line up in columns. */
export function layoutsOf({ headings, rows }: Section): Layout[] {
  const width = Math.max(headings.length, ...rows.map(({ cells }) => cells.length));
  if (width < 2) return [];
  const columns = Array.from({ length: width }, (_, index) => {
    const heading = headings[index] ?? '';
    return { index, heading, field: readHeading(heading)?.field ?? null };
  });
  return sideBySide(columns)
    .map((list) => guessFields(preferExact(withOneReading(withoutRespondent(list))), rows))
    .filter((list) => headings.length > 0 || list.some(({ field }) => isNameField(field)))
    .map((list) => ({ columns: list, xMeans: meaningOfX(list, rows) }));
}

/** A list laid out for printing starts again to the right, under the same headings. */
function sideBySide(columns: readonly Column[]): (readonly Column[])[] {
  const sameAs = (first: Column | undefined) =>
    columns.filter(({ heading }) => heading === first?.heading).map(({ index }) => index);
  const names = sameAs(columns.find(({ field }) => isNameField(field)));
  const grades = sameAs(columns.find(({ field }) => field === 'grade'));
  // A second name with no second grade is a guardian's.
  if (names.length < 2 || grades.length === 1) return [columns];
  const firsts = sameAs(columns.find(({ field }) => field !== null));
  const starts = firsts.length === names.length ? firsts : names;
  return starts.map((start, i) => columns.slice(start, starts[i + 1]));
}

/** Microsoft Forms puts the respondent's address and name before the form's own questions. */
function withoutRespondent(columns: readonly Column[]): readonly Column[] {
  const fromForms = columns.some(({ heading }) => /^(完了時刻|Completion time)$/.test(heading));
  const [respondent, member] = columns.filter(({ field }) => isNameField(field));
  if (!fromForms || !member) return columns;
  return columns.filter((column) => column !== respondent);
}

/** A guardian's name may have a ふりがな too. The member's is the one that follows their name. */
function withOneReading(columns: readonly Column[]): readonly Column[] {
  const own = columns.find(
    ({ field }, i) => field === 'reading' && isNameField(columns[i - 1]?.field),
  );
  return own ? columns.filter((column) => column.field !== 'reading' || column === own) : columns;
}

/** Beside a column headed 担当, one headed 担当地区 or 太鼓の経験 is about something else. */
function preferExact(columns: readonly Column[]): Column[] {
  const exact = columns.filter(({ heading }) => readHeading(heading)?.exact);
  const taken = new Set(
    exact.flatMap(({ field }) => (field === 'roles' ? [field, ...ROLES] : [field])),
  );
  return columns.map((column) =>
    taken.has(column.field) && !exact.includes(column) ? { ...column, field: 'other' } : column,
  );
}

/** Beside ○ an x means no. As the only mark under English headings, it is a tick. */
function meaningOfX(columns: readonly Column[], rows: readonly Row[]): Layout['xMeans'] {
  const marked = columns.filter(({ field }) => ROLES.some((role) => role === field));
  const cells = marked.flatMap(({ index }) => columnOf(rows, index));
  if (cells.some((cell) => readMark(cell) === 'yes')) return 'no';
  return marked.every(({ heading }) => /^[ -~]+$/.test(heading)) ? 'yes' : 'unclear';
}
