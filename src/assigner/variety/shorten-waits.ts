import { isInTurn } from '../../domain/rules';
import { rowOf, type Board, type Musician, type Section } from '../board';
import type { Work } from '../effort';
import { mixGain } from '../role-counts';
import { tryToTrade } from './trade';

const MOST_EFFORT = 100_000;

/** One wait that can't be helped is no reason to leave everyone else's as long. */
const EFFORT_AFTER_FAILING = 500;

/** Turns in a row that someone sits out while present. */
type Wait = { from: number; length: number };

/** Of several that are equally long, the first. */
function longestWaitOf({ roleIn, awayIn }: Musician): Wait {
  const longest = { from: 0, length: 0 };
  let run = 0;
  for (let turn = 0; turn < roleIn.length; turn++) {
    run = roleIn[turn] || awayIn[turn] ? 0 : run + 1;
    if (run > longest.length) {
      longest.from = turn + 1 - run;
      longest.length = run;
    }
  }
  return longest;
}

/**
 * A move leaves a wait around the turn given up. Is that one shorter than `wait`? As long but later
 * will do too: it may be breakable there, and can't be passed round for ever.
 */
function leavesLesserWait({ roleIn, awayIn }: Musician, left: Section, taken: Section, wait: Wait) {
  let before = left.turn - 1;
  while (before >= 0 && before !== taken.turn && !roleIn[before] && !awayIn[before]) before--;
  let after = left.turn + 1;
  while (after < roleIn.length && after !== taken.turn && !roleIn[after] && !awayIn[after]) after++;
  const from = before + 1;
  return after - from < wait.length || (after - from === wait.length && from > wait.from);
}

/** Trades one of the musician's places for one in `wanted`, and gives the partner if it can. */
function tradeInto(board: Board, musician: Musician, row: Section[], wanted: Section, wait: Wait) {
  for (const place of row) {
    board.effort++;
    if (!leavesLesserWait(musician, place, wanted, wait)) continue;
    const ownGain = mixGain(musician, place.role, wanted.role);
    for (const partner of wanted.players) {
      const suits =
        !isInTurn(partner, place.turn) &&
        ownGain + mixGain(partner, wanted.role, place.role) >= 0 &&
        leavesLesserWait(partner, wanted, place, wait);
      board.effort++;
      if (suits && tryToTrade(board, musician, place, partner, wanted)) return partner;
    }
  }
  return undefined;
}

function breakWait(board: Board, musician: Musician, wait: Wait): Musician | undefined {
  const row = rowOf(musician);
  for (const sections of board.sectionsIn.slice(wait.from, wait.from + wait.length)) {
    for (const wanted of sections) {
      const partner =
        musician.canPlay[wanted.role] && tradeInto(board, musician, row, wanted, wait);
      if (partner) return partner;
    }
  }
  return undefined;
}

/** Breaks up the longest waits first. It goes on to shorter ones while it has effort to spare. */
export function* shortenWaits(board: Board): Work {
  const longest = Math.max(...board.musicians.map((musician) => longestWaitOf(musician).length));
  let end = board.effort + MOST_EFFORT;
  for (let tooLong = longest; tooLong > 1; tooLong--) {
    // After a trade, both join the queue again.
    const queue = board.musicians.slice();
    for (const musician of queue) {
      board.effort += 3;
      if (board.effort > end) return;
      const wait = longestWaitOf(musician);
      if (wait.length < tooLong) continue;
      const partner = breakWait(board, musician, wait);
      if (partner) queue.push(musician, partner);
      else end = Math.min(end, board.effort + EFFORT_AFTER_FAILING);
      yield;
    }
  }
}
