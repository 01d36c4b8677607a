/** Waits until what was just rendered is on the display. A frame is painted before the next begins. */
export function nextPaint(): Promise<void> {
  return new Promise((resume) => {
    requestAnimationFrame(() => requestAnimationFrame(() => resume()));
  });
}
