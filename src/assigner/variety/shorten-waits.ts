import { rowOf, type Board, type Musician, type Section } from '../board';
import type { Work } from '../effort';
import { mayMove, returnTo } from '../steps';
import { mixGain, tryToTrade } from './trade';

/** One wait that can't be helped is no reason to leave everyone else's as long. */
const EFFORT_AFTER_FAILING = 2_000;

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

/** Trades `place` for one in `wanted`, if that ends `wait` and leaves neither with one as bad. */
function tradeInto(
  board: Board,
  musician: Musician,
  place: Section,
  wanted: Section,
  wait: Wait,
): boolean {
  const { lastStep } = board;
  const ownGain = mixGain(musician, place.role, wanted.role);
  for (const partner of [...wanted.players]) {
    if (ownGain + mixGain(partner, wanted.role, place.role) < 0) continue;
    if (!tryToTrade(board, musician, place, partner, wanted)) continue;
    const own = longestWaitOf(musician);
    const isEnded =
      own.length < wait.length || (own.length === wait.length && own.from > wait.from);
    board.effort += 6;
    if (isEnded && longestWaitOf(partner).length < wait.length) return true;
    returnTo(board, lastStep);
  }
  return false;
}

function* breakLongestWait(board: Board, musician: Musician): Work<boolean> {
  const wait = longestWaitOf(musician);
  const places = rowOf(musician);
  for (const wanted of board.sectionsIn.slice(wait.from, wait.from + wait.length).flat()) {
    for (const place of places) {
      board.effort++;
      if (
        mayMove(board, musician, place, wanted) &&
        tradeInto(board, musician, place, wanted, wait)
      )
        return true;
    }
    yield;
  }
  return false;
}

/** Breaks up the longest waits first. It goes on to shorter ones while it has effort to spare. */
export function* shortenWaits(board: Board): Work {
  const longest = Math.max(...board.musicians.map((musician) => longestWaitOf(musician).length));
  let end = Infinity;
  for (let tooLong = longest; tooLong > 0; tooLong--) {
    for (const musician of board.musicians) {
      while (longestWaitOf(musician).length >= tooLong) {
        if (board.effort > end) return;
        if (yield* breakLongestWait(board, musician)) continue;
        end = Math.min(end, board.effort + EFFORT_AFTER_FAILING);
        break;
      }
      board.effort += 3;
      yield;
    }
  }
}
