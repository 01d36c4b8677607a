import { useTextScale } from './text-scale';
import { TEXT_SCALE } from './theme';

/** Whoever needs larger text needs larger icons too. */
export function useIconSize(usual: number): number {
  return usual * Math.min(useTextScale(), TEXT_SCALE.icon);
}
