import type { Board } from './board';
import { copyOf, isBetter, type Figure } from './cost';
import { effortLeft, shouldGiveUp, type Patience, type Work } from './effort';
import { drift } from './moves/drift';
import { canAffordToNegotiate, negotiate } from './moves/negotiation';
import { repair } from './moves/repair';
import { shake } from './moves/shake';
import { settleByCounting, settleClaims, type Claims } from './proof/claims';
import { checkpoint, goTo, undoIfWorse } from './steps';

export type Goal = Readonly<{
  /** The search ends as soon as it has proved these to be least. */
  figures: readonly Figure[];
  /** Failing that, how long it goes on without a gain once the table is known to be fullest. */
  patience: Patience;
  /** A walk ends after this many moves in a row without a gain. */
  idleMoves: number;
}>;

const PATIENCE_FOR_GAPS: Patience = { effort: 2_000_000, rounds: 60 };

/** A walk goes round these moves, and starts again from the first after each gain. */
const WALK = [shake, drift, shake, shake];

/** Any other aim hinders filling gaps, but gets one leap in so many in case they can't be filled. */
const LEAPS_PER_OTHER_AIM = 3;

/** Drifts and shakes for as long as that gains, or until `isDone`. */
function* walk(board: Board, goal: Goal, isDone: () => boolean): Work {
  let idle = 0;
  while (idle < goal.idleMoves && effortLeft(board) > 0) {
    const before = copyOf(board.cost);
    const move = WALK[idle % WALK.length] ?? shake;
    yield* move(board);
    const gained = isBetter(board.cost, before);
    if (gained && isDone()) return;
    idle = gained ? 0 : idle + 1;
  }
}

/** Walks from a quite different table, and keeps the result unless it is worse. */
function* leap(board: Board, goal: Goal, aim: Figure, isDone: () => boolean): Work {
  const before = checkpoint(board);
  // What was proved of the old table doesn't hold for a worse one.
  const hasArrived = () => isBetter(board.cost, before.cost) && isDone();
  yield* negotiate(board, aim);
  yield* repair(board);
  if (!hasArrived()) yield* walk(board, goal, hasArrived);
  undoIfWorse(board, before);
}

function aimOfLeap(unproved: readonly Figure[], leapNumber: number): Figure {
  if (unproved.includes('empty') && leapNumber % LEAPS_PER_OTHER_AIM !== 0) return 'empty';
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

  yield* repair(board);
  if (isDone()) return unproved;

  let lastGain = { ...checkpoint(board), effort: board.effort, round: 0 };
  let leaps = 0;
  for (let round = 0; unproved.length > 0; round++) {
    // Walks and leaps alternate.
    const isLeap = round % 2 === 1 && canAffordToNegotiate(board);
    if (isLeap) yield* leap(board, goal, aimOfLeap(unproved, ++leaps), isDone);
    else yield* walk(board, goal, isDone);
    if (isBetter(board.cost, lastGain.cost)) {
      lastGain = { ...checkpoint(board), effort: board.effort, round };
    }
    yield* settleClaims(board, claims);

    const inVain = { effort: board.effort - lastGain.effort, rounds: round - lastGain.round };
    const patience = unproved.includes('empty') ? PATIENCE_FOR_GAPS : goal.patience;
    if (shouldGiveUp(board, inVain, patience)) break;
  }
  // The rounds since then have only stirred the table, which spoils its variety.
  goTo(board, lastGain.step);
  return unproved;
}
