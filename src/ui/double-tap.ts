const DOUBLE_TAP_MS = 400;

/**
 * Keeps a button busy until the second tap of a double tap has passed. For a button that acts
 * again at each tap, or whose place another one takes.
 */
export function waitOutDoubleTap(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
}
