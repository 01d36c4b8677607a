import type { Board } from './board';

/** Work that yields wherever it can be paused. */
export type Work<Result = void> = Generator<void, Result>;

// One unit of effort is about one question put to the rules.
const SLICE = 5_000;
const LIMIT = 3_000_000;

/** `patience` is the effort to spend in vain, since the last gain, before settling for a table. */
export function shouldGiveUp({ effort }: Board, lastGain: number, patience: number): boolean {
  return effort > Math.min(lastGain + patience, LIMIT);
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
