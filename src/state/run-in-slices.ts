import type { Steps } from '../domain/long-work';

/** Leaves a few milliseconds of each frame for drawing and for taps. */
const SLICE_MS = 12;

/** Work that ends sooner than this would only make its progress flash. */
const NOTICEABLE_MS = 100;

export type Slicing = {
  now(): Date;
  isCancelled(): boolean;
  /** Called once the work has lasted long enough to notice, and then at most once a percent. */
  onProgress(fraction: number): void;
};

/**
 * Runs `steps` to the end without freezing the screen. Null when it is cancelled. The clock decides
 * only where the pauses fall, so the result is the same on a slow phone as on a quick one.
 */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  { now, isCancelled, onProgress }: Slicing,
): Promise<Result | null> {
  const start = now().getTime();
  const elapsed = () => now().getTime() - start;
  let reported: number | undefined;

  while (!isCancelled()) {
    const sliceEnd = elapsed() + SLICE_MS;
    let step = steps.next();
    while (!step.done && elapsed() < sliceEnd) step = steps.next();
    if (step.done) return step.value;

    const percent = Math.floor(step.value * 100);
    if (elapsed() >= NOTICEABLE_MS && percent !== reported) {
      reported = percent;
      onProgress(percent / 100);
    }
    await new Promise((resume) => setTimeout(resume, 0));
  }
  return null;
}
