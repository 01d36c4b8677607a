import { ROLES } from '../../domain/roles';
import { hasRoom, isSilent, surplusOf, type Board, type Musician } from '../board';
import { compareFullness, type Cost } from '../cost';
import type { Work } from '../effort';
import { shuffled } from '../random';
import { possibleGivers } from '../role-counts';
import { followChain, nothingReached } from './chain';

/** From the one furthest below their fair share to the one furthest above it. Lots settle ties. */
export function neediestFirst(board: Board, musicians: readonly Musician[]): Musician[] {
  board.effort += 3 * musicians.length;
  return musicians
    .map((musician) => ({ musician, surplus: surplusOf(board, musician), lot: board.random() }))
    .sort((a, b) => a.surplus - b.surplus || a.lot - b.lot)
    .map(({ musician }) => musician);
}

/** Silent roles have the first call on whoever is free. */
export function* fillGaps(board: Board): Work {
  if (board.cost.empty === 0) return;
  const deadEnds = nothingReached(board);
  const gaps = shuffled(board.sections.filter(hasRoom), board.random);
  for (const section of gaps) {
    if (isSilent(section)) yield* followChain(board, section, deadEnds);
  }
  for (const section of gaps) {
    let gained = true;
    while (gained && hasRoom(section)) gained = yield* followChain(board, section, deadEnds);
  }
}

/** Has people hand one turn on by a chain, those who play most first. Says whether any did. */
export function* handTurnsOn(board: Board): Work<boolean> {
  const deadEnds = nothingReached(board);
  // In a re-plan, anyone's turn may be the one that saves a change.
  const isReplan = board.musicians.some(({ oldRoleIn }) => oldRoleIn);
  const givers = isReplan ? board.musicians : possibleGivers(board);
  let gained = false;
  for (const giver of neediestFirst(board, givers).reverse()) {
    if (yield* followChain(board, giver, deadEnds)) gained = true;
  }
  return gained;
}

/**
 * Fills gaps by chains, then evens the table out by chains. The second is skipped if the table is
 * emptier than its `rival`, which will be brought back anyway.
 */
export function* repair(board: Board, rival?: Cost): Work {
  // A chain takes the first who fits, so a new order finds new chains.
  for (const role of ROLES) board.skilledIn[role] = shuffled(board.skilledIn[role], board.random);
  board.effort += board.sections.length + 2 * board.musicians.length;

  yield* fillGaps(board);
  let mayGain = !rival || compareFullness(board.cost, rival) <= 0;
  while (mayGain) mayGain = yield* handTurnsOn(board);
}
