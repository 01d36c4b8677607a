import { surplusOf, type Board, type Musician } from '../board';
import type { Figure } from '../cost';

/**
 * Gives each table a value. Of two tables that are equal in the higher figures of the cost, the
 * one that is better in this figure is worth at least `leastGain` more. The higher figures may have
 * any weight without harm to that, and weighing them lets the proof make use of them.
 */
export type Valuation = Readonly<{
  perSoundingRole: number;
  perFilledSlot: number;
  perChange: number;
  /** What the last turn adds to someone's row when they play `extra` turns more than now. */
  perTurn: (musician: Musician, extra: number) => number;
  leastGain: number;
}>;

const NOTHING: Valuation = {
  perSoundingRole: 0,
  perFilledSlot: 0,
  perChange: 0,
  perTurn: () => 0,
  leastGain: 1,
};

/** More changes than one slot usually takes to fill. */
const CHANGES_PER_SLOT = 8;

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}

/**
 * A turn adds to unevenness in step with its player's surplus, so it is worth that much less. Two
 * tables then differ by a sum of whole turns and of differences between surpluses, which gives the
 * least gain.
 */
function valueEvenness(board: Board): Valuation {
  const oneTurn = board.totals.present;
  const surpluses = board.musicians.map((musician) => surplusOf(board, musician));
  const least = Math.min(...surpluses);
  const spread = Math.max(...surpluses) - least;
  // Adding one amount to every turn's worth changes nothing between equally full tables. This one
  // puts 0, where bonuses start, in the range of most of them.
  const rangeEnds = [...surpluses, ...surpluses.map((surplus) => surplus + oneTurn)];
  const middle = rangeEnds.sort((a, b) => a - b)[surpluses.length] ?? 0;
  return {
    // Enough that even the one furthest above their share is worth having in a slot.
    perSoundingRole: 2 * spread,
    perFilledSlot: 2 * spread,
    perChange: 0,
    perTurn: (musician, extra) => middle - surplusOf(board, musician) - extra * oneTurn,
    leastGain: surpluses.map((surplus) => surplus - least).reduce(greatestCommonDivisor, oneTurn),
  };
}

export const VALUATIONS: Record<Figure, (board: Board) => Valuation> = {
  silent: () => ({ ...NOTHING, perSoundingRole: 1 }),
  empty: () => ({ ...NOTHING, perSoundingRole: 1, perFilledSlot: 1 }),
  owed: () => ({
    ...NOTHING,
    perFilledSlot: 1,
    perTurn: ({ played, due }, extra) => (played + extra <= due ? 1 : 0),
  }),
  changes: () => ({
    perSoundingRole: CHANGES_PER_SLOT,
    perFilledSlot: CHANGES_PER_SLOT,
    perChange: -1,
    perTurn: ({ played, due }, extra) => (played + extra <= due ? CHANGES_PER_SLOT : 0),
    leastGain: 1,
  }),
  unevenness: valueEvenness,
};
