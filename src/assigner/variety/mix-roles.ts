import type { Board } from '../board';
import { compareFullness } from '../cost';
import type { Work } from '../effort';
import { exchange } from '../moves/exchange';
import { fillGaps, handTurnsOn } from '../moves/repair';
import { pick } from '../random';
import { checkpoint, undoIfWorse } from '../steps';
import { mostTradeGain, tradeRoles } from './trade-roles';

const MOST_EFFORT = 100_000;

/** The more a trade would gain, the more regroupings are tried to make way for it. */
const TRIES_PER_GAIN = 8;

/**
 * With sameness counted, chains give the odd turns to those who know more roles, and move each gap
 * to the role that suits the players best. Says whether they gained.
 */
function* mixByChains(board: Board): Work<boolean> {
  const { sameness } = board.cost;
  yield* handTurnsOn(board);
  yield* fillGaps(board);
  return board.cost.sameness < sameness;
}

/** In a tight table, people can trade roles only within their team. This tries other teams. */
function* regroup(board: Board, effortEnd: number): Work<boolean> {
  const { cost, random } = board;
  const tries = TRIES_PER_GAIN * mostTradeGain(board);
  for (let tried = 0; tried < tries && board.effort < effortEnd; tried++) {
    const before = checkpoint(board);
    const musician = pick(board.musicians, random);
    const section = pick(board.sections, random);
    if (musician && section) exchange(board, musician, section);
    if (board.lastStep === before.step) continue;
    if (compareFullness(cost, before.cost) === 0 && cost.unevenness === before.cost.unevenness) {
      yield* tradeRoles(board);
      yield* fillGaps(board);
    }
    undoIfWorse(board, before);
    if (cost.sameness < before.cost.sameness) return true;
    yield;
  }
  return false;
}

/** Gives people a mix of the roles that they know. No higher figure of the cost gets worse. */
export function* mixRoles(board: Board): Work {
  board.countsSameness = true;
  const effortEnd = board.effort + MOST_EFFORT;
  yield* tradeRoles(board);
  while (board.effort < effortEnd) {
    const gained = (yield* mixByChains(board)) || (yield* regroup(board, effortEnd));
    if (!gained) return;
    yield* tradeRoles(board);
  }
}
