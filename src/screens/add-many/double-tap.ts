const DOUBLE_TAP_MS = 300;

/** For a button whose place another one takes: the second tap of a double tap must not reach that. */
export function waitOutDoubleTap(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
}
