import type { Person } from '../../domain/member';
import { ROLES, type Role } from '../../domain/roles';
import { sumOf } from '../../domain/sum';
import type { RotationTable } from '../../domain/table';
import { widthInEms } from './fit-text';
import { CELL_PADDING, RULE_WIDTH, SHEET_WIDTH } from './paper';

const SMALLEST_NAME_SIZE = 15;
const NAME_SIZES = [28, 26, 24, 22, 20, 19, 18, 17, 16, SMALLEST_NAME_SIZE];

/** The type is chosen for this share of the names. The longer ones are set smaller or wrapped. */
const USUAL_NAMES = 0.7;

const MOST_LANES = 7;
export const TURN_NUMBER_WIDTH = 30;
export const TIME_AND_PLACE_SIZE = 12;
const TIME_AND_PLACE_WIDTH = { min: 34, max: 50 };

/** A turn's row: a heading with its number, time and place, then some lanes of names for each role. */
export type Grid = Readonly<{
  headingWidth: number;
  timeAndPlaceWidth: number;
  columns: readonly { role: Role; lanes: number }[];
  laneWidth: number;
  nameSize: number;
}>;

/** Every grid in which the usual names fit on one line, or the roomiest if they fit in none. */
export function gridsFor(table: RotationTable, people: readonly Person[]): Grid[] {
  const widths = people.map(({ name }) => widthInEms(name)).sort((a, b) => a - b);
  const usualWidth = widths[Math.floor((widths.length - 1) * USUAL_NAMES)] ?? 0;
  const deepest = Math.max(1, ...Object.values(table.rules.required));
  const fitting = Array.from({ length: deepest }, (_, i) => gridOfDepth(table, i + 1))
    .filter((grid, i, grids) => grid.laneWidth !== grids[i - 1]?.laneWidth)
    .filter((grid) => countLanes(grid.columns) <= MOST_LANES)
    .flatMap((grid) => NAME_SIZES.map((nameSize) => ({ ...grid, nameSize })))
    .filter((grid) => usualWidth * grid.nameSize <= nameWidthIn(grid));
  return fitting.length > 0 ? fitting : [gridOfDepth(table, deepest)];
}

export function nameWidthIn({ laneWidth }: Grid): number {
  return laneWidth - 2 * CELL_PADDING - RULE_WIDTH;
}

/** The roles that the rules ask for, and any that was added by hand. */
export function rolesIn({ rules, turns }: RotationTable): Role[] {
  const hasSlot = (role: Role) =>
    turns.some(({ slots }) => slots.some((slot) => slot.role === role));
  return ROLES.filter((role) => rules.required[role] > 0 || hasSlot(role));
}

/** Just enough lanes for an ordinary turn to take `depth` lines of names. */
function gridOfDepth(table: RotationTable, depth: number): Grid {
  const columns = rolesIn(table).map((role) => ({
    role,
    lanes: Math.max(1, Math.ceil(table.rules.required[role] / depth)),
  }));
  const timeAndPlaceWidth = timeAndPlaceWidthOf(table);
  const headingWidth =
    TURN_NUMBER_WIDTH + (timeAndPlaceWidth > 0 ? timeAndPlaceWidth + CELL_PADDING : 0);
  const laneWidth = (SHEET_WIDTH - headingWidth) / countLanes(columns);
  return { headingWidth, timeAndPlaceWidth, columns, laneWidth, nameSize: SMALLEST_NAME_SIZE };
}

function timeAndPlaceWidthOf({ timing, turns }: RotationTable): number {
  const widest = Math.max(...turns.map(({ label = '' }) => widthInEms(label)));
  if (!timing && widest === 0) return 0;
  const { min, max } = TIME_AND_PLACE_WIDTH;
  return Math.max(min, Math.min(max, Math.ceil(widest * TIME_AND_PLACE_SIZE)));
}

function countLanes(columns: Grid['columns']): number {
  return sumOf(columns, (column) => column.lanes);
}
