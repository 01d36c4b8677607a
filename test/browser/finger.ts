import type { Locator, Page } from 'playwright-core';

type Point = { x: number; y: number };

const STEPS = 12;

export async function middleAtRest(locator: Locator): Promise<Point> {
  const element = await locator.elementHandle();
  await element.waitForElementState('stable');
  const { x, y, width, height } = await element.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Each touch carries its own time, so the drag has the same speed on a busy machine. */
export async function drag(page: Page, from: Point, by: Partial<Point>, seconds: number) {
  const session = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  const touch = (type, done: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp: start + seconds * done,
      touchPoints:
        type === 'touchEnd'
          ? []
          : [{ x: from.x + (by.x ?? 0) * done, y: from.y + (by.y ?? 0) * done }],
    });

  await touch('touchStart', 0);
  for (let step = 1; step <= STEPS; step++) await touch('touchMove', step / STEPS);
  await touch('touchEnd', 1);
}
