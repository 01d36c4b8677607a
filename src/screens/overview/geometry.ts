import { SIZE } from '../../ui/theme';

/** In points. Every row has the same height, so the list can place rows without measuring them. */
export type Geometry = {
  nameWidth: number;
  turnWidth: number;
  rowHeight: number;
  compact: boolean;
};

const USUAL = { name: 124, turn: SIZE.target, row: SIZE.target };
const COMPACT = { name: 96, turn: 24, row: 28 };
const MOST_OF_WINDOW_FOR_NAMES = 0.42;

export function geometryFor(windowWidth: number, scale: number, compact: boolean): Geometry {
  const { name, turn, row } = compact ? COMPACT : USUAL;
  return {
    nameWidth: Math.min(name * scale, windowWidth * MOST_OF_WINDOW_FOR_NAMES),
    turnWidth: turn * scale,
    rowHeight: row * scale,
    compact,
  };
}

/** Places something over the turns `from` to `to` of a row. */
export function overTurns({ nameWidth, turnWidth }: Geometry, from: number, to = from) {
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: nameWidth + from * turnWidth,
    width: (to - from + 1) * turnWidth,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
}
