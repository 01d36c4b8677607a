import { surplusOf, type Board } from '../board';
import type { Figure } from '../cost';
import { effortLeft, type Work } from '../effort';
import { chooseBestRow } from '../market/best-row';
import { openMarket, type Bidder, type Job, type Market, type Opening } from '../market/market';
import { shuffled } from '../random';
import { changesFor, clearBoard, tryToEnter } from '../steps';

// Many forbidden pairs lock a tight table: no small move helps, as whole teams have to be redrawn.
// So everyone picks a whole row, again and again, and may crowd a section or meet a partner.
// Crowded sections pay less each round and meetings cost more, until the rows nearly fit together.

const ROUNDS = 50;
const EFFORT_PER_OPENING = 3;

// Amounts of pay. Each taker of a job lowers its pay by 1 for the next.
const TOP_WAGE = 5;
const BONUS_PER_TURN_BEHIND = 0.3;
const PRICE_OF_A_CHANGE = 0.3;
/** Keeps people who are alike from all choosing alike. */
const WHIM = 0.2;

// How prices move in one round.
const PRICE_STEP = 0.4;
const BONUS_PACE = 0.1;

/** The player who keeps a role from falling silent is worth twice as much. */
function topWage({ section }: Job, players: number): number {
  return players <= 1 && !section.hasFixedPlayer ? 2 * TOP_WAGE : TOP_WAGE;
}

/** A section's last slot pays a half over its wage, and the first taker too many a half under. */
function updateOffer(job: Job): void {
  const freeSlots = job.section.size - job.takers;
  job.offer = Math.min(job.wage.value + freeSlots - 0.5, topWage(job, job.takers + 1));
}

/** Finds the opening's best-paid job. */
function quote(board: Board, opening: Opening, bonus: number, aim: Figure): void {
  let bestOffer = -Infinity;
  for (const job of opening.jobs) {
    let { offer } = job;
    if (aim === 'changes') offer -= PRICE_OF_A_CHANGE * changesFor(opening.musician, job.section);
    if (offer > bestOffer) {
      bestOffer = offer;
      opening.bestJob = job;
    }
  }
  opening.pay = bestOffer + bonus + WHIM * (board.random() - 0.5);
  for (const { takers, fine } of opening.meetings) opening.pay -= takers * fine.value;
}

function countTaker({ meetings }: Opening, job: Job, change: 1 | -1): void {
  job.takers += change;
  updateOffer(job);
  for (const meeting of meetings) meeting.takers += change;
}

function chooseAgain(board: Board, bidder: Bidder, aim: Figure): void {
  const { musician, openings, bonus } = bidder;
  // How far behind their share they would be, with the row chosen in place of the table's.
  let turnsBehind = -surplusOf(board, musician) / board.totals.present;
  for (const opening of openings) {
    if (musician.sectionIn[opening.turn]) turnsBehind++;
    if (opening.chosen) countTaker(opening, opening.chosen, -1);
    if (opening.longestStint > 0) quote(board, opening, bonus.value, aim);
  }
  chooseBestRow(bidder);
  for (const opening of openings) {
    if (!opening.chosen) continue;
    countTaker(opening, opening.chosen, 1);
    turnsBehind--;
  }
  const earned = aim === 'unevenness' ? BONUS_PER_TURN_BEHIND * turnsBehind : 0;
  bonus.value += BONUS_PACE * (earned - bonus.value);
  board.effort += EFFORT_PER_OPENING * openings.length;
}

function adjustPrices({ jobs, meetings }: Market): void {
  for (const job of jobs) {
    const wage = job.wage.value + PRICE_STEP * (job.section.size - job.takers);
    job.wage.value = Math.min(wage, topWage(job, job.takers));
  }
  for (const { takers, fine } of meetings) if (takers > 1) fine.value += PRICE_STEP;
}

export function canAffordToNegotiate(board: Board): boolean {
  const openings = board.musicians.length * board.sectionsIn.length;
  return ROUNDS * EFFORT_PER_OPENING * openings < effortLeft(board);
}

/**
 * Replaces the table with what fits of the negotiated rows.
 * It always aims to fill the slots, and can aim at few changes or low unevenness as well.
 */
export function* negotiate(board: Board, aim: Figure): Work {
  const market = yield* openMarket(board);
  for (let round = 0; round < ROUNDS; round++) {
    market.jobs.forEach(updateOffer);
    for (const bidder of shuffled(market.bidders, board.random)) {
      chooseAgain(board, bidder, aim);
      yield;
    }
    adjustPrices(market);
  }
  clearBoard(board);
  for (const { musician, openings } of shuffled(market.bidders, board.random)) {
    for (const { chosen } of openings) if (chosen) tryToEnter(board, musician, chosen.section);
    yield;
  }
}
