import { ROLES } from '../../domain/roles';
import { hasRoom, isSilent, surplusOf, type Board, type Musician } from '../board';
import { compareFullness, type Cost } from '../cost';
import type { Work } from '../effort';
import { shuffled } from '../random';
import { clearMarks, followChain } from './chain';

/** From the one furthest below their fair share to the one furthest above it. Lots settle ties. */
export function neediestFirst(board: Board): Musician[] {
  board.effort += 3 * board.musicians.length;
  return board.musicians
    .map((musician) => ({ musician, surplus: surplusOf(board, musician), lot: board.random() }))
    .sort((a, b) => a.surplus - b.surplus || a.lot - b.lot)
    .map(({ musician }) => musician);
}

export function forgetDeadEnds(board: Board): void {
  clearMarks(board.sections);
  clearMarks(board.musicians);
}

/** Silent roles have the first call on whoever is free. */
export function* fillGaps(board: Board): Work {
  forgetDeadEnds(board);
  const gaps = shuffled(board.sections.filter(hasRoom), board.random);
  for (const section of gaps) {
    if (isSilent(section)) yield* followChain(board, section);
  }
  for (const section of gaps) {
    let gained = true;
    while (gained && hasRoom(section)) gained = yield* followChain(board, section);
  }
}

/** Has each of those who play most hand one turn on, and says whether any did. */
function* handTurnsDown(board: Board): Work<boolean> {
  forgetDeadEnds(board);
  const ranked = neediestFirst(board);
  const [neediest] = ranked;
  if (!neediest) return false;
  // Handing a turn to someone at most one turn behind is no fairer, though it may save a change.
  const level = surplusOf(board, neediest) + board.totals.present;
  let gained = false;
  for (const musician of ranked.reverse()) {
    const mayGain = musician.oldRoleIn !== null || surplusOf(board, musician) > level;
    if (mayGain && (yield* followChain(board, musician))) gained = true;
  }
  return gained;
}

/** Fills gaps by chains. Then evens the table out by chains, unless it is emptier than `rival`. */
export function* repair(board: Board, rival: Cost): Work {
  // A chain takes the first who fits, so a new order finds new chains.
  for (const role of ROLES) board.skilledIn[role] = shuffled(board.skilledIn[role], board.random);
  board.effort += board.sections.length + 2 * board.musicians.length;

  yield* fillGaps(board);
  let mayGain = compareFullness(board.cost, rival) <= 0;
  while (mayGain) mayGain = yield* handTurnsDown(board);
}
