import { useWindowDimensions } from 'react-native';

/** The text scale beyond which words no longer fit side by side on a small phone. */
export const LARGE_TEXT = 1.25;

export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT;
}
