import type { Board } from '../board';
import { effortLeft, type Work } from '../effort';
import type { Bidder, Market, Price } from '../market/market';
import { heldJob, movePrice, regretOf, setRanges } from './regret';
import type { Valuation } from './valuations';

/** After each round a price goes on by this much of its last move, which halves the rounds. */
const MOMENTUM = 0.9;

/** An attempt ends after so many rounds in which regret never fell to this part of its low. */
const STALLED_ROUNDS = 12;
const PROGRESS = 0.85;

/** As a part of the least gain. Far more than rounding errors can add up to. */
const NEGLIGIBLE = 0.001;

/** Makes the row held pay more and the row chosen pay less, by just enough to end the regret. */
function appease({ openings, bonus }: Bidder, regret: number): void {
  const rising: Price[] = [];
  const falling: Price[] = [];
  let moreTurnsHeld = 0;
  for (const opening of openings) {
    const { chosen, meetings } = opening;
    const held = heldJob(opening);
    if (held === chosen) continue;
    if (held) rising.push(held.wage);
    else for (const { fine } of meetings) rising.push(fine);
    if (chosen) falling.push(chosen.wage);
    else for (const { fine } of meetings) falling.push(fine);
    moreTurnsHeld += (held ? 1 : 0) - (chosen ? 1 : 0);
  }

  // The step is shared among the prices that aren't at the end of their range.
  const bonusCanMove = moreTurnsHeld > 0 ? bonus.value < bonus.max : bonus.value > bonus.min;
  let shares = bonusCanMove ? moreTurnsHeld * moreTurnsHeld : 0;
  for (const { value, max } of rising) if (value < max) shares++;
  for (const { value, min } of falling) if (value > min) shares++;
  if (shares === 0) return;

  const step = regret / shares;
  for (const price of rising) movePrice(price, step);
  for (const price of falling) movePrice(price, -step);
  movePrice(bonus, step * moreTurnsHeld);
}

function coast(price: Price): void {
  const { value, lastValue } = price;
  if (value !== lastValue) movePrice(price, MOMENTUM * (value - lastValue));
  price.lastValue = value;
}

/** Looks for prices that prove that no table is worth more, going on from those in `market`. */
export function* proveByPrices(board: Board, market: Market, valuation: Valuation): Work<boolean> {
  const negligible = NEGLIGIBLE * valuation.leastGain;
  const enough = valuation.leastGain - negligible;

  function* totalRegret(onRegret?: typeof appease): Work<number> {
    let total = 0;
    for (const bidder of market.bidders) {
      const regret = regretOf(bidder, valuation);
      if (regret > negligible) onRegret?.(bidder, regret);
      total += regret;
      board.effort += bidder.openings.length * (regret > negligible ? 3 : 1);
      yield;
    }
    return total;
  }

  setRanges(market, valuation);
  let low = Infinity;
  for (let stalled = 0; stalled < STALLED_ROUNDS && effortLeft(board) > 0; stalled++) {
    const regret = yield* totalRegret(appease);
    // Prices moved during that round. Only a count at prices that stand still is a proof.
    const isWorthRecounting = regret < 2 * enough;
    if (isWorthRecounting && (yield* totalRegret()) < enough) return true;
    if (regret < PROGRESS * low) {
      low = regret;
      stalled = 0;
    }
    for (const { wage } of market.jobs) coast(wage);
    for (const { bonus } of market.bidders) coast(bonus);
    for (const { fine } of market.meetings) coast(fine);
  }
  return false;
}
