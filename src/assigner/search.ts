import type { Board } from './board';
import { copyOf, isBetter, type Figure } from './cost';
import { shouldGiveUp, type Work } from './effort';
import { openMarket, type Market } from './market/market';
import { drift } from './moves/drift';
import { negotiate } from './moves/negotiation';
import { repair } from './moves/repair';
import { shake } from './moves/shake';
import { settleByCounting, settleClaims, type Claims } from './proof/claims';
import { checkpoint, undoIfWorse } from './steps';

export type Goal = Readonly<{
  /** The search ends as soon as it has proved these to be least. */
  figures: readonly Figure[];
  /** Failing that, the effort to spend in vain. It has no say while a fuller table may exist. */
  patience: number;
  shakesPerDrift: number;
}>;

/** A walk ends after this many drifts in a row without a gain. */
const IDLE_DRIFTS = 3;

/** Makes small moves for as long as they gain, or until `isDone` after a gain. */
function* walk(board: Board, goal: Goal, isDone = () => false): Work {
  let idle = 0;
  while (idle < IDLE_DRIFTS) {
    const before = copyOf(board.cost);
    yield* drift(board);
    for (let count = 0; count < goal.shakesPerDrift; count++) yield* shake(board);
    const gained = isBetter(board.cost, before);
    if (gained && isDone()) return;
    idle = gained ? 0 : idle + 1;
  }
}

/** Walks from a quite different table, and keeps the result unless it is worse. */
function* leap(board: Board, goal: Goal, market: Market, fairly: boolean): Work {
  const before = checkpoint(board);
  yield* negotiate(board, market, fairly);
  yield* repair(board, board.cost);
  yield* walk(board, goal);
  undoIfWorse(board, before);
}

/** Betters the table on the board, and gives the goal's figures that it couldn't prove least. */
export function* search(board: Board, goal: Goal): Work<Figure[]> {
  const unproved = [...goal.figures];
  const claims: Claims = { unproved, market: null };
  const isDone = () => {
    settleByCounting(board, claims);
    return unproved.length === 0;
  };

  yield* repair(board, board.cost);
  if (isDone()) return unproved;

  let talks: Market | null = null;
  let lastGain = board.effort;
  for (let round = 0; unproved.length > 0; round++) {
    const before = copyOf(board.cost);
    if (round % 2 === 0) yield* walk(board, goal, isDone);
    else {
      talks ??= yield* openMarket(board);
      yield* leap(board, goal, talks, unproved[0] === 'unevenness');
    }
    if (isBetter(board.cost, before)) lastGain = board.effort;
    yield* settleClaims(board, claims);
    if (shouldGiveUp(board, lastGain, unproved.includes('empty') ? Infinity : goal.patience)) break;
  }
  return unproved;
}
