import type { Grade } from '../../domain/grades';
import type { Placement } from '../../domain/line-up';
import type { RotationTable } from '../../domain/table';
import { fitText, type FittedText } from './fit-text';
import { heightOf, inGroupsOf, paginate } from './paginate';
import { CELL_PADDING, RULE_WIDTH, SHEET_WIDTH, type Content } from './paper';

const COLUMN_GAP = 15;
export const COLUMN_WIDTH = (SHEET_WIDTH - COLUMN_GAP) / 2;
export const NAME_WIDTH = 95;
export const GRADE_HEIGHT = 15;

const NAME_BOX = { width: NAME_WIDTH - 2 * CELL_PADDING, size: 13, minSize: 11 };

/** A placement is a role's icon and a turn's number, with the time below if the table has times. */
export const PLACEMENTS_PER_LINE = 5;
const PLACEMENT_HEIGHT = { timed: 24, untimed: 15 };

/** The space added to each member, widest first. */
const SPACINGS = [14, 12, 10, 8, 6, 4, 3];

/** One member's turns. The first of each grade `opensGrade`, and its `height` includes that heading. */
export type Entry = Readonly<{
  opensGrade: Grade | null;
  name: FittedText;
  placements: readonly Placement[];
  height: number;
}>;

/** Two columns of entries. */
type Page = Entry[][];

/** The fewest pages, then the widest spacing that keeps to them. */
export function layOutNames(content: Content): Page[] {
  const entries = entriesOf(content);
  return SPACINGS.map((spacing) => {
    const spaced = entries.map((entry) => ({ ...entry, height: entry.height + spacing }));
    return inGroupsOf(2, paginate(spaced, content.room));
  })
    .reduce((best, pages) => (pages.length < best.length ? pages : best))
    .map(evenOut);
}

function entriesOf({ table, people }: Content): Entry[] {
  const placementsById = placementsByMember(table);
  const lineHeight = table.timing ? PLACEMENT_HEIGHT.timed : PLACEMENT_HEIGHT.untimed;
  return people.map((person, i) => {
    const opensGrade = person.grade === people[i - 1]?.grade ? null : person.grade;
    const name = fitText(person.name, NAME_BOX);
    const placements = placementsById.get(person.id) ?? [];
    const lines = Math.max(1, Math.ceil(placements.length / PLACEMENTS_PER_LINE));
    const height = Math.max(name.height, lines * lineHeight) + RULE_WIDTH;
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

/** Moves the break between a page's columns to where they are closest in height. */
function evenOut(page: Page): Page {
  const entries = page.flat();
  const tallest = (columns: Page) => Math.max(...columns.map(heightOf));
  return entries
    .map((_entry, i) => [entries.slice(0, i + 1), entries.slice(i + 1)])
    .reduce((best, columns) => (tallest(columns) <= tallest(best) ? columns : best));
}
