import type { DroppedPin } from '../domain/pins';
import type { RotationTable } from '../domain/table';

export type Plan = Readonly<{ table: RotationTable; droppedPins: readonly DroppedPin[] }>;

/** Runs sliced work to its end without a pause. */
export function finish<Result>(work: Generator<unknown, Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}
