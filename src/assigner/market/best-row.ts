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

  const first = openings[openings.length - 1];
  let turnsLeft = 0;
  let opening = first;
  while (opening) {
    turnsLeft = turnsLeft > 1 ? turnsLeft - 1 : opening.bestStint;
    if (turnsLeft > 0) opening.chosen = opening.bestJob;
    opening = turnsLeft === 1 ? opening.afterPause : opening.next;
  }
  return first?.payFromHere ?? 0;
}
