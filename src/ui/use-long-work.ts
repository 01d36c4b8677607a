import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { Steps } from '../domain/long-work';
import { useApp } from '../state/app-context';
import { runInSlices } from '../state/run-in-slices';

export type LongWork = {
  /** Null when it is cancelled, or when another run is under way. */
  run<Result>(steps: Steps<Result>): Promise<Result | null>;
  /** From 0 to 1, and null unless a run is taking long enough to notice. */
  progress: number | null;
  cancel(): void;
};

/** Runs work in slices for a screen, one run at a time. Leaving the screen cancels it. */
export function useLongWork(): LongWork {
  const { device } = useApp();
  const running = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  const cancel = useCallback(() => running.current?.abort(), []);
  // `cancel` is the effect's clean-up, which runs when the screen loses the focus.
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function run<Result>(steps: Steps<Result>) {
    if (running.current) return null;
    running.current = new AbortController();
    const { signal } = running.current;
    try {
      return await runInSlices(steps, {
        now: device.now,
        isCancelled: () => signal.aborted,
        onProgress: setProgress,
      });
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  return { run, progress, cancel };
}
