import type { Board } from './board';

/** Work that yields wherever it can be paused. */
export type Work<Result = void> = Generator<void, Result>;

// One unit of effort takes about as long as one question put to the rules. The factors with which
// other work is added to `board.effort` are rough: they set only the pace of slices and patience.
const SLICE = 5_000;
const LIMIT = 3_000_000;

export function effortLeft(board: Board): number {
  return LIMIT - board.effort;
}

/** Work done without a gain. A large table runs out of effort first, and a small one of rounds. */
export type Patience = Readonly<{ effort: number; rounds: number }>;

export function shouldGiveUp(board: Board, inVain: Patience, patience: Patience): boolean {
  return (
    effortLeft(board) <= 0 || inVain.effort > patience.effort || inVain.rounds >= patience.rounds
  );
}

/** Runs `work`, yielding after each few milliseconds' worth the part of the limit used so far. */
export function* inSlices<Result>(board: Board, work: Work<Result>): Generator<number, Result> {
  let sliceEnd = 0;
  for (;;) {
    if (board.effort >= sliceEnd) {
      yield Math.min(1, board.effort / LIMIT);
      sliceEnd = board.effort + SLICE;
    }
    const step = work.next();
    if (step.done) return step.value;
  }
}
