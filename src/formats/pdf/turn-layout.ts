import { startTimeOf } from '../../domain/line-up';
import type { RotationTable, Turn } from '../../domain/table';
import { fitText, LINE_HEIGHT, type FittedText } from './fit-text';
import { heightOf, inGroupsOf, paginate } from './paginate';
import { RULE_WIDTH, type Content } from './paper';
import { gridsFor, nameWidthIn, TIME_AND_PLACE_SIZE, type Grid } from './turn-grid';

/** A long name shrinks to this share of the sheet's type, and beyond that it wraps. */
const LONG_NAME_SCALE = 0.7;
const SMALLEST_LONG_NAME_SIZE = 12;
const LONG_PLACE_SIZE = 9;

const LINE_SPACING = 4;

const TIGHTEST_SPACING = 4;
/** The space added to each turn, widest first. */
const SPACINGS = [28, 24, 20, 16, 14, 12, 10, 9, 8, 7, 6, 5, TIGHTEST_SPACING];

/** Names side by side, one in each of a role's lanes. Null is an empty slot. */
export type Line = Readonly<{ names: (FittedText | null)[]; height: number }>;

/** A turn, or a part of one that is taller than a page. It has the same `columns` as the grid. */
export type TurnRow = Readonly<{
  turn: Turn;
  timeAndPlace: FittedText[];
  columns: Line[][];
  height: number;
}>;

export type TurnLayout = Readonly<{ grid: Grid; spacing: number; pages: TurnRow[][] }>;

/** The fewest pages, then the largest type that keeps to them, then the widest spacing that does. */
export function layOutTurns(content: Content): TurnLayout {
  return gridsFor(content.table, content.people)
    .flatMap((grid) => {
      const rows = rowsIn(grid, content);
      return SPACINGS.map((spacing) => ({
        grid,
        spacing,
        pages: paginate(rows, content.room, spacing + RULE_WIDTH),
      }));
    })
    .reduce((best, layout) => (isBetter(layout, best) ? layout : best));
}

function isBetter(a: TurnLayout, b: TurnLayout): boolean {
  if (a.pages.length !== b.pages.length) return a.pages.length < b.pages.length;
  return a.grid.nameSize > b.grid.nameSize;
}

function rowsIn(grid: Grid, { table, people, room }: Content): TurnRow[] {
  const minSize = Math.max(SMALLEST_LONG_NAME_SIZE, Math.round(grid.nameSize * LONG_NAME_SCALE));
  const box = { width: nameWidthIn(grid), size: grid.nameSize, minSize };
  const nameById = new Map<string | null, FittedText>(
    people.map(({ id, name }) => [id, fitText(name, box)]),
  );

  return table.turns.flatMap((turn) => {
    const columns = grid.columns.map(({ role, lanes }) => {
      const slots = turn.slots.filter((slot) => slot.role === role);
      const names = slots.map((slot) => nameById.get(slot.memberId) ?? null);
      return inGroupsOf(lanes, names).map((group) => toLine(group, grid));
    });
    const timeAndPlace = fitTimeAndPlace(table, turn, grid);
    return cutToFit(columns, room - TIGHTEST_SPACING - RULE_WIDTH).map((part) => ({
      turn,
      timeAndPlace,
      columns: part,
      height: Math.max(heightOf(timeAndPlace), lineHeight(grid), ...part.map(heightOf)),
    }));
  });
}

function toLine(names: Line['names'], grid: Grid): Line {
  const tallest = Math.max(...names.map((name) => name?.height ?? 0));
  return { names, height: Math.max(lineHeight(grid), tallest + LINE_SPACING) };
}

export function lineHeight({ nameSize }: Grid): number {
  return nameSize * LINE_HEIGHT + LINE_SPACING;
}

/** Nearly always one part: only dozens of very long names are taller than a page. */
function cutToFit(columns: Line[][], room: number): Line[][][] {
  const cut = columns.map((lines) => paginate(lines, room));
  const partCount = Math.max(1, ...cut.map((parts) => parts.length));
  return Array.from({ length: partCount }, (_, part) => cut.map((parts) => parts[part] ?? []));
}

function fitTimeAndPlace(table: RotationTable, turn: Turn, grid: Grid): FittedText[] {
  const box = {
    width: grid.timeAndPlaceWidth,
    size: TIME_AND_PLACE_SIZE,
    minSize: LONG_PLACE_SIZE,
  };
  return [startTimeOf(table, turn.index), turn.label].flatMap((text) =>
    text ? fitText(text, box) : [],
  );
}
