import { NO_DETAILS, type Details, type Entry } from '../../domain/roster/entry';
import { layoutsOf, type Layout } from './columns';
import { readGroup, withinGroup, type Group } from './group';
import { splitLine } from './line-parts';
import { isRemark } from './name-words';
import { readCells } from './read-cells';
import { readLine } from './read-line';
import { withRolesRejoined } from './role-cells';
import { filled, type Row } from './rows';
import { splitSections } from './sections';
import { withReadingsBesideNames } from './stacked-readings';

/** A row holds people, or says something about a group of them, or neither. */
type RowRead = {
  row: Row;
  people: readonly Details[];
  group?: Group;
  /** The group is plainly a heading for the rows under it. */
  setApart?: boolean;
  /** The row names columns. */
  isHeading?: boolean;
};

/** Brackets or a bullet set a line apart as the heading of what follows. */
const SET_APART = /^[【[［<＜《〈■□◆◇●○◎▼★☆]|[:：]$/;

/** At least one entry for every row, so that none is dropped unseen. */
export function readEntries(rows: readonly Row[], sheet: string): Entry[] {
  const sections = splitSections(withReadingsBesideNames(rows)).map(withRolesRejoined);
  const read = sections.flatMap((section): RowRead[] => {
    const layouts = layoutsOf(section);
    return [
      ...section.headingRows.map((row) => ({ row, people: [], isHeading: true })),
      ...section.rows.map((row) => readRow(row, layouts)),
    ];
  });
  dropTitles(read);
  applyGroups(read);
  return read.flatMap(({ row, people }) => toEntries(row, people, sheet));
}

/** Whether the list says anything of this person that marks them as a member. */
export function isDescribed({ grade, roles, doubts }: Details): boolean {
  return grade !== null || roles.length > 0 || Boolean(doubts.grade?.options.length);
}

function isComplete({ grade, roles }: Details): boolean {
  return grade !== null && roles.length > 0;
}

function readRow(row: Row, layouts: readonly Layout[]): RowRead {
  const cells = filled(row.cells);
  const inColumns = layouts.flatMap((layout) => readCells(row.cells, layout) ?? []);
  // Even in a table, a row may be typed as one line.
  const typed = cells.length === 1 ? !isInOwnColumn(row, layouts) : inColumns.some(hasGradeInName);
  if (layouts.length > 0 && !typed) return { row, people: inColumns };

  const line = cells.join('、');
  const group = readGroup(line);
  if (group)
    return { row, people: [], group, setApart: layouts.length > 0 || SET_APART.test(line) };
  const inLine = readLine(line);
  return { row, people: layouts.length === 0 || inLine.some(isDescribed) ? inLine : inColumns };
}

/** A grade alone in the grade column is somebody whose name is missing. In the first, it's a group. */
function isInOwnColumn({ cells }: Row, layouts: readonly Layout[]): boolean {
  const column = layouts.flatMap(({ columns }) => columns).find(({ index }) => cells[index]);
  return column?.index !== 0 && (column?.field === 'grade' || column?.field === 'roles');
}

function hasGradeInName({ name, grade }: Details): boolean {
  return grade === null && splitLine(name).some(({ kind }) => kind === 'grade');
}

/**
 * Text with no grade or role is a title, whatever it says, if it stands above the first heading row,
 * or alone above a blank row and a member who has a grade or role.
 */
function dropTitles(read: readonly RowRead[]): void {
  const [first, second] = read;
  const standsAlone = first && second && !adjoin(first, second) && second.people.some(isDescribed);
  const firstHeading = read.findIndex(({ isHeading }) => isHeading);
  for (const above of read.slice(0, Math.max(firstHeading, standsAlone ? 1 : 0))) {
    // In "令和 6年 本町" the year only looks like a grade.
    const isTitle = isRemark(above.row.cells.join(' '));
    above.people = above.people.filter(isTitle ? isComplete : isDescribed);
  }
}

/**
 * A grade or role on a line of its own describes the people under it, up to the next remark.
 * But where the names come first, as in 名前：…, 学年：…, 担当：…, it describes the one above it.
 */
function applyGroups(read: readonly RowRead[]): void {
  let current: Group | undefined;
  let heading: RowRead | undefined;
  let above: RowRead | undefined;
  for (const [i, next] of read.entries()) {
    const previous = read[i - 1];
    const { people, group, setApart, isHeading } = next;
    if (group && above && !current && !setApart && previous && adjoin(previous, next)) {
      above.people = allWithin(above.people, group);
    } else if (people.length > 0) {
      if (heading && above && mayHeadAnother(next, heading, above)) current = undefined;
      next.people = allWithin(people, current);
      above = next;
    } else if (!isHeading) {
      // A plain "鉦 太鼓 大太鼓" heads columns, and doesn't say that everyone plays all three.
      current = group && (setApart || group.roles.length < 2) ? group : undefined;
      heading = next;
      above = undefined;
    }
  }
}

/** ■見守り reads as a name. After a gap, or with the bullet of ■鉦, it may start another group. */
function mayHeadAnother(line: RowRead, heading: RowRead, above: RowRead): boolean {
  if (line.people.some(isDescribed)) return false;
  const bulletOf = ({ row }: RowRead) => SET_APART.exec(row.cells.join(''))?.[0];
  return (
    !adjoin(above, line) || (bulletOf(line) !== undefined && bulletOf(line) === bulletOf(heading))
  );
}

function adjoin(upper: RowRead, lower: RowRead): boolean {
  return upper.row.number + 1 === lower.row.number;
}

function allWithin(people: readonly Details[], group: Group | undefined): readonly Details[] {
  return group ? people.map((person) => withinGroup(person, group)) : people;
}

function toEntries(row: Row, people: readonly Details[], sheet: string): Entry[] {
  const cells = filled(row.cells);
  const place = { row: row.number, source: cells.join('  '), leftOut: people.length === 0 };
  const details = place.leftOut ? [{ ...NO_DETAILS, name: cells[0] ?? '' }] : people;
  return details.map((person, i) => ({ ...person, ...place, id: `${sheet}/${row.number}/${i}` }));
}
