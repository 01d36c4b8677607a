/** Long work in small steps. Each step yields how far the work has come, from 0 to 1. */
export type Steps<Result> = Iterator<number, Result>;

/** Runs the work to its end without a pause. Screens use `runInSlices` instead. */
export function finish<Result>(steps: Iterator<unknown, Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
