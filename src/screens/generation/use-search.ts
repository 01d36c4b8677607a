import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useApp } from '../../state/app-context';
import { runInSlices, type Steps } from '../../state/run-in-slices';

export type Search = {
  /** Starts the work with a new seed. Null when it is cancelled, or when another run is under way. */
  run<Result>(start: (seed: number) => Steps<Result>): Promise<Result | null>;
  /** From 0 to 1, and null unless a run is taking long enough to notice. */
  progress: number | null;
  cancel(): void;
};

/** Runs the assigner for a screen, one run at a time. Leaving the screen cancels it. */
export function useSearch(): Search {
  const { device } = useApp();
  const running = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  const cancel = useCallback(() => running.current?.abort(), []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function run<Result>(start: (seed: number) => Steps<Result>) {
    if (running.current) return null;
    running.current = new AbortController();
    try {
      return await runInSlices(start(device.newSeed()), {
        now: device.now,
        signal: running.current.signal,
        // In whole percent, so that most slices draw nothing.
        onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100),
      });
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  return { run, progress, cancel };
}
