import type { Section } from '../board';
import { chooseBestRow } from '../market/best-row';
import type { Bidder, Job, Market, Opening, Price } from '../market/market';
import { changesFor } from '../steps';
import type { Valuation } from './valuations';

// A musician's regret is how much more their best row would pay than the one that they have. As
// long as each price is in its range, no table is worth more than this one plus everyone's regret.
// That is all that a proof rests on: how the prices were found doesn't matter.

/** It stops at the end of its range. */
export function movePrice(price: Price, amount: number): void {
  price.value += amount;
  if (price.value > price.max) price.value = price.max;
  if (price.value < price.min) price.value = price.min;
}

function setRange(price: Price, min: number, max: number): void {
  price.min = min;
  price.max = max;
  movePrice(price, 0);
  price.lastValue = price.value;
}

/** What the last player adds to a section that has `extra` players more than now. */
function perPlayer(section: Section, extra: number, valuation: Valuation): number {
  const count = section.players.length + extra;
  if (count === 0) return Infinity;
  if (count > section.size) return -Infinity;
  const endsSilence = count === 1 && !section.hasFixedPlayer;
  return valuation.perFilledSlot + (endsSilence ? valuation.perSoundingRole : 0);
}

/** The job that the musician has in the table itself. */
export function heldJob({ musician, turn, jobs }: Opening): Job | null {
  const section = musician.sectionIn[turn];
  if (section) for (const job of jobs) if (job.section === section) return job;
  return null;
}

/**
 * A wage or bonus lies between what one more placement would add to this table and what the last
 * one added. A meeting can be fined only in a turn that one of its people plays.
 */
export function setRanges({ jobs, bidders, meetings }: Market, valuation: Valuation): void {
  for (const { section, wage } of jobs) {
    setRange(wage, perPlayer(section, 1, valuation), perPlayer(section, 0, valuation));
  }
  for (const { musician, bonus } of bidders) {
    setRange(bonus, valuation.perTurn(musician, 1), valuation.perTurn(musician, 0));
  }
  for (const { openings, fine } of meetings) {
    setRange(fine, 0, openings.some(heldJob) ? Infinity : 0);
  }
}

/** Also leaves the best row in the openings' `chosen`. */
export function regretOf(bidder: Bidder, { perChange }: Valuation): number {
  const { musician, bonus, openings } = bidder;
  let heldPay = 0;
  for (const opening of openings) {
    if (opening.longestStint === 0) continue;
    const held = musician.sectionIn[opening.turn];
    let extra = bonus.value;
    for (const { fine } of opening.meetings) extra -= fine.value;
    opening.pay = -Infinity;
    for (const job of opening.jobs) {
      let pay = job.wage.value + extra;
      if (perChange !== 0) pay += perChange * changesFor(musician, job.section);
      if (job.section === held) heldPay += pay;
      if (pay > opening.pay) {
        opening.pay = pay;
        opening.bestJob = job;
      }
    }
  }
  return chooseBestRow(bidder) - heldPay;
}
