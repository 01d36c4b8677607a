import { startTimeOf } from '../../domain/line-up';
import type { Person } from '../../domain/member';
import type { RotationTable, Slot, Turn } from '../../domain/table';
import { fitText, LINE_HEIGHT, type FittedText } from './fit-text';
import { heightOf, paginate } from './paginate';
import { CELL_PADDING, RULE_WIDTH, type Content } from './paper';
import { gridsFor, nameWidthIn, TIME_AND_PLACE_SIZE, type Grid } from './turn-grid';

/** A long name shrinks to this share of the sheet's type, and beyond that it wraps. */
const LONG_NAME_SCALE = 0.75;
const LONG_PLACE_SIZE = 9;

/** The space added to each line of names, widest first. */
const SPACINGS = [28, 24, 20, 18, 16, 14, 12, 10, 8, 6];
const TIGHTEST = Math.min(...SPACINGS);

/** A gap is a slot with nobody in it. A blank is a place in the grid with no slot. */
export type Cell = FittedText | 'gap' | 'blank';

/** One line of names across the sheet. `cells` is by column, then by lane. */
export type Line = Readonly<{ cells: Cell[][]; height: number }>;

/** A turn, or a part of one that is taller than a page. */
export type TurnBlock = Readonly<{
  turn: Turn;
  timeAndPlace: FittedText[];
  lines: Line[];
  height: number;
}>;

export type TurnLayout = Readonly<{ grid: Grid; pages: TurnBlock[][] }>;

/** The fewest pages, then the largest type that keeps to them, then the widest spacing that does. */
export function layOutTurns(content: Content): TurnLayout {
  const tight = gridsFor(content.table, content.people)
    .map((grid) => layOut(content, grid, TIGHTEST))
    .reduce((best, layout) => (isBetter(layout, best) ? layout : best));
  const keepsPages = (spacing: number) =>
    layOut(content, tight.grid, spacing).pages.length <= tight.pages.length;
  return layOut(content, tight.grid, SPACINGS.find(keepsPages) ?? TIGHTEST);
}

function isBetter(a: TurnLayout, b: TurnLayout): boolean {
  if (a.pages.length !== b.pages.length) return a.pages.length < b.pages.length;
  return a.grid.nameSize > b.grid.nameSize;
}

function layOut({ table, people, room }: Content, grid: Grid, spacing: number): TurnLayout {
  const cellOf = cellsIn(grid, people);
  const blocks = table.turns.flatMap((turn) => {
    const timeAndPlace = fitTimeAndPlace(table, turn, grid);
    const lines = slotLines(turn, grid).map((slots) => {
      const cells = slots.map((column) => column.map(cellOf));
      const heights = cells.flat().map((cell) => (typeof cell === 'string' ? 0 : cell.height));
      return { cells, height: Math.max(grid.nameSize * LINE_HEIGHT, ...heights) + spacing };
    });
    return paginate(lines, room - RULE_WIDTH).map((part) => ({
      turn,
      timeAndPlace,
      lines: part,
      height: Math.max(heightOf(part), heightOf(timeAndPlace) + CELL_PADDING) + RULE_WIDTH,
    }));
  });
  return { grid, pages: paginate(blocks, room) };
}

/** The turn's slots by line, column and lane. Those added by hand may take another line. */
function slotLines({ slots }: Turn, { columns }: Grid): (Slot | undefined)[][][] {
  const groups = columns.map(({ role, lanes }) => ({
    lanes,
    slots: slots.filter((slot) => slot.role === role),
  }));
  const depth = Math.max(1, ...groups.map((group) => Math.ceil(group.slots.length / group.lanes)));
  return Array.from({ length: depth }, (_, line) =>
    groups.map((group) =>
      Array.from({ length: group.lanes }, (_, lane) => group.slots[line * group.lanes + lane]),
    ),
  );
}

/** Fits each name once, however many turns it appears in. */
function cellsIn(grid: Grid, people: readonly Person[]): (slot: Slot | undefined) => Cell {
  const size = grid.nameSize;
  const box = { width: nameWidthIn(grid), size, minSize: Math.ceil(size * LONG_NAME_SCALE) };
  const fitted = new Map<string | null, FittedText>();
  for (const { id, name } of people) fitted.set(id, fitText(name, box));
  return (slot) => (slot ? (fitted.get(slot.memberId) ?? 'gap') : 'blank');
}

function fitTimeAndPlace(table: RotationTable, turn: Turn, grid: Grid): FittedText[] {
  const width = grid.timeAndPlaceWidth - CELL_PADDING;
  return [startTimeOf(table, turn.index), turn.label].flatMap((text) =>
    text ? fitText(text, { width, size: TIME_AND_PLACE_SIZE, minSize: LONG_PLACE_SIZE }) : [],
  );
}
