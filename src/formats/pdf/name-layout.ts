import type { Grade } from '../../domain/grades';
import type { Placement } from '../../domain/line-up';
import type { Person } from '../../domain/member';
import type { RotationTable } from '../../domain/table';
import { fitText, type FittedText } from './fit-text';
import { heightOf, paginate } from './paginate';
import { CELL_PADDING, RULE_WIDTH, SHEET_WIDTH, type Content } from './paper';

const COLUMN_GAP = 15;
export const COLUMN_WIDTH = (SHEET_WIDTH - COLUMN_GAP) / 2;
export const GRADE_HEIGHT = 18;
export const PLACEMENT_HEIGHT = 16;

/** The space added to each name, widest first. */
const SPACINGS = [14, 12, 10, 8, 6];

/** A placement is a role's icon and a turn's number, and the turn's time if it has one. */
const WIDTHS = {
  timed: { name: 85, placement: 58 },
  untimed: { name: 115, placement: 36 },
};

/** `opensGrade` is set on the first of each grade, whose `height` includes that heading. */
export type Entry = Readonly<{
  opensGrade: Grade | null;
  name: FittedText;
  placements: readonly Placement[];
  height: number;
}>;

export function widthsFor({ timing }: RotationTable) {
  return timing ? WIDTHS.timed : WIDTHS.untimed;
}

/** Everyone's turns, by page and then by column. `room` is the height of a column. */
export function layOutNames({ table, people, room }: Content): Entry[][][] {
  const entries = entriesOf(table, people);
  return SPACINGS.map((spacing) => {
    const spaced = entries.map((entry) => ({ ...entry, height: entry.height + spacing }));
    return inPairs(paginate(spaced, room));
  }).reduce((best, pages) => (pages.length < best.length ? pages : best));
}

function entriesOf(table: RotationTable, people: readonly Person[]): Entry[] {
  const widths = widthsFor(table);
  const placementsPerLine = Math.floor((COLUMN_WIDTH - widths.name) / widths.placement);
  const placementsById = placementsByMember(table);
  const box = { width: widths.name - 2 * CELL_PADDING, size: 14, minSize: 11 };
  return people.map((person, i) => {
    const opensGrade = person.grade === people[i - 1]?.grade ? null : person.grade;
    const name = fitText(person.name, box);
    const placements = placementsById.get(person.id) ?? [];
    const lines = Math.max(1, Math.ceil(placements.length / placementsPerLine));
    const height = Math.max(name.height, lines * PLACEMENT_HEIGHT) + RULE_WIDTH;
    return { opensGrade, name, placements, height: height + (opensGrade ? GRADE_HEIGHT : 0) };
  });
}

/** One pass over the table, where `placementsOf` would take one for each member. */
function placementsByMember(table: RotationTable): Map<string | null, Placement[]> {
  const byMember = new Map<string | null, Placement[]>(table.rules.memberIds.map((id) => [id, []]));
  for (const turn of table.turns) {
    for (const { role, memberId } of turn.slots) byMember.get(memberId)?.push({ turn, role });
  }
  return byMember;
}

/** Two columns to a page, made as equal in height as they can be. */
function inPairs(columns: Entry[][]): Entry[][][] {
  return Array.from({ length: Math.ceil(columns.length / 2) }, (_, page) => {
    const entries = columns.slice(2 * page, 2 * page + 2).flat();
    const tallest = (pair: Entry[][]) => Math.max(...pair.map(heightOf));
    return entries
      .map((_entry, i) => [entries.slice(0, i + 1), entries.slice(i + 1)])
      .reduce((best, pair) => (tallest(pair) <= tallest(best) ? pair : best));
  });
}
