import type { Bidder, Opening } from './market';

/** Compares sitting this turn out with each stint that can start here. Later turns are done. */
function planFrom(opening: Opening): void {
  let bestPay = opening.next ? opening.next.payFromHere : 0;
  let bestStint = 0;
  let stintPay = 0;
  let last: Opening | undefined = opening;
  for (let stint = 1; last && stint <= opening.longestStint; stint++) {
    stintPay += last.pay;
    const pay = last.afterPause ? stintPay + last.afterPause.payFromHere : stintPay;
    if (pay > bestPay) {
      bestPay = pay;
      bestStint = stint;
    }
    last = last.next;
  }
  opening.payFromHere = bestPay;
  opening.bestStint = bestStint;
  opening.chosen = null;
}

/**
 * Chooses the best-paid of all the rows that the rest rules allow, and gives its pay. The caller
 * has set each opening's `bestJob` and its `pay`.
 */
export function chooseBestRow({ openings }: Bidder): number {
  for (const opening of openings) planFrom(opening);

  // Planned from the last turn back, the row is now read from the first turn on.
  const first = openings[openings.length - 1];
  let leftOfStint = 0;
  let opening = first;
  while (opening) {
    if (leftOfStint === 0) leftOfStint = opening.bestStint;
    const endsStint: boolean = leftOfStint === 1;
    if (leftOfStint > 0) {
      opening.chosen = opening.bestJob;
      leftOfStint--;
    }
    opening = endsStint ? opening.afterPause : opening.next;
  }
  return first?.payFromHere ?? 0;
}
