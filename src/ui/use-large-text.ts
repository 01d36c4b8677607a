import { useTextScale } from './text-scale';
import { TEXT_SCALE } from './theme';

export function useLargeText(): boolean {
  return useTextScale() > TEXT_SCALE.sideBySide;
}
