import type { Board } from '../board';
import { effortLeft, type Work } from '../effort';
import type { Bidder, Job, Market, Opening, Price } from '../market/market';
import { heldJob, regretOf, setPrice, setRanges } from './regret';
import type { Valuation } from './valuations';

/** After each round a price goes on by this much of its last move, which halves the rounds. */
const MOMENTUM = 0.9;

/** An attempt ends when regret hasn't fallen to `PROGRESS` times its low within this many rounds. */
const STALLED_ROUNDS = 12;
const PROGRESS = 0.85;

/** As a part of the least gain. Far more than rounding errors can add up to. */
const NEGLIGIBLE = 0.001;

/** Makes the row held pay more and the row chosen pay less, by just enough to end the regret. */
function appease({ openings, bonus }: Bidder, regret: number): void {
  const pulled = new Set<Price>();
  const pullOn = (price: Price, amount: number) => {
    price.pull += amount;
    pulled.add(price);
  };
  const reward = ({ meetings }: Opening, job: Job | null, amount: number) => {
    if (!job) return;
    pullOn(job.wage, amount);
    pullOn(bonus, amount);
    for (const { fine } of meetings) pullOn(fine, -amount);
  };
  for (const opening of openings) {
    const held = heldJob(opening);
    if (held === opening.chosen) continue;
    reward(opening, held, 1);
    reward(opening, opening.chosen, -1);
  }

  let effect = 0;
  for (const { pull, value, min, max } of pulled) {
    const isFreeToMove = pull > 0 ? value < max : value > min;
    if (isFreeToMove) effect += pull * pull;
  }
  for (const price of pulled) {
    if (effect > 0) setPrice(price, price.value + (regret * price.pull) / effect);
    price.pull = 0;
  }
}

function coast(price: Price): void {
  const { value, lastValue } = price;
  if (value !== lastValue) setPrice(price, value + MOMENTUM * (value - lastValue));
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
    if (regret < 2 * enough && (yield* totalRegret()) < enough) return true;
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
