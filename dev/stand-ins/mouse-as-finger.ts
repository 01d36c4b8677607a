const DRAG_PIXELS = 10;

/** A finger that drags has not tapped, but a mouse that drags still ends with a click. */
export function ignoreClicksThatEndDrags(): void {
  let start = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  addEventListener(
    'click',
    (click) => {
      const isFromKeyboard = click.detail === 0;
      const distance = Math.hypot(click.x - start.x, click.y - start.y);
      if (!isFromKeyboard && distance > DRAG_PIXELS) click.stopPropagation();
    },
    { capture: true },
  );
}
