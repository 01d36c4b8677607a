/** Long work in small steps. Each step yields how far the work has come, from 0 to 1. */
export type Steps<Result> = Iterator<number, Result>;

/** Leaves a few milliseconds of each frame for drawing and for taps. */
const SLICE_MS = 12;

/** Work that ends sooner than this would only make its progress flash. */
const NOTICEABLE_MS = 100;

type Options = {
  now(): Date;
  signal: AbortSignal;
  /** Called after each slice, once the work has lasted long enough to notice. */
  onProgress(fraction: number): void;
};

/**
 * Runs `steps` to the end without freezing the screen. Null when it is aborted. The clock decides
 * only where the pauses fall, so the result is the same on a slow phone as on a quick one.
 */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  { now, signal, onProgress }: Options,
): Promise<Result | null> {
  const start = now().getTime();
  const elapsed = () => now().getTime() - start;

  while (!signal.aborted) {
    const sliceEnd = elapsed() + SLICE_MS;
    let step = steps.next();
    while (!step.done && elapsed() < sliceEnd) step = steps.next();
    if (step.done) return step.value;

    if (elapsed() >= NOTICEABLE_MS) onProgress(step.value);
    await new Promise((resume) => setTimeout(resume, 0));
  }
  return null;
}
