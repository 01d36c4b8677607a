import type { Board } from './board';
import { copyOf, isBetter, type Figure } from './cost';
import { effortLeft, shouldGiveUp, type Patience, type Work } from './effort';
import { drift } from './moves/drift';
import { canAffordToNegotiate, negotiate } from './moves/negotiation';
import { repair } from './moves/repair';
import { shake } from './moves/shake';
import { settleByCounting, settleClaims, type Claims } from './proof/claims';
import { checkpoint, undoIfWorse } from './steps';

export type Goal = Readonly<{
  /** The search ends as soon as it has proved these to be least. */
  figures: readonly Figure[];
  /** Failing that, how long it goes on without a gain once the table is known to be fullest. */
  patience: Patience;
  /** A walk ends after this many moves in a row without a gain. */
  idleMoves: number;
}>;

const PATIENCE_FOR_GAPS: Patience = { effort: 2_000_000, rounds: 60 };

const MOVES_PER_DRIFT = 4;

/** Drifts and shakes for as long as that gains, or until `isDone` after a gain. */
function* walk(board: Board, goal: Goal, isDone = () => false): Work {
  let idle = 0;
  while (idle < goal.idleMoves && effortLeft(board) > 0) {
    const before = copyOf(board.cost);
    yield* idle % MOVES_PER_DRIFT === 0 ? drift(board) : shake(board);
    const gained = isBetter(board.cost, before);
    if (gained && isDone()) return;
    idle = gained ? 0 : idle + 1;
  }
}

/** Walks from a quite different table, and keeps the result unless it is worse. */
function* leap(board: Board, goal: Goal, aim: Figure): Work {
  const before = checkpoint(board);
  yield* negotiate(board, aim);
  yield* repair(board, board.cost);
  yield* walk(board, goal);
  undoIfWorse(board, before);
}

/** Any other aim hinders filling gaps, but gets every third leap in case they can't be filled. */
function aimOfLeap(unproved: readonly Figure[], round: number): Figure {
  if (unproved.includes('empty') && round % 6 !== 5) return 'empty';
  return unproved.includes('changes') ? 'changes' : 'unevenness';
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

  let lastGain = { effort: board.effort, round: 0 };
  for (let round = 0; unproved.length > 0; round++) {
    const before = copyOf(board.cost);
    if (round % 2 === 0 || !canAffordToNegotiate(board)) yield* walk(board, goal, isDone);
    else yield* leap(board, goal, aimOfLeap(unproved, round));
    if (isBetter(board.cost, before)) lastGain = { effort: board.effort, round };
    yield* settleClaims(board, claims);

    const inVain = { effort: board.effort - lastGain.effort, rounds: round - lastGain.round };
    const patience = unproved.includes('empty') ? PATIENCE_FOR_GAPS : goal.patience;
    if (shouldGiveUp(board, inVain, patience)) break;
  }
  return unproved;
}
