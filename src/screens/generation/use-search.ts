import type { Steps } from '../../domain/long-work';
import { useApp } from '../../state/app-context';
import { useLongWork, type LongWork } from '../../ui/use-long-work';

export type Search = Omit<LongWork, 'run'> & {
  /** Starts the work with a new seed. Null when it is cancelled, or when another run is under way. */
  run<Result>(start: (seed: number) => Steps<Result>): Promise<Result | null>;
};

/** Runs the assigner for a screen. */
export function useSearch(): Search {
  const { device } = useApp();
  const work = useLongWork();
  return { ...work, run: (start) => work.run(start(device.newSeed())) };
}
