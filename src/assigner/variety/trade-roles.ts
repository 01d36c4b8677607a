import { ROLES, type Role } from '../../domain/roles';
import { rowOf, type Board, type Musician } from '../board';
import type { Work } from '../effort';
import { bestSwitches, mixGain } from '../role-counts';
import { tryToTrade } from './trade';

/** Each two roles, once. */
const ROLE_PAIRS = ROLES.flatMap((from, index) =>
  ROLES.slice(index + 1).map((to) => ({ from, to })),
);

/** The most that any two would gain by trading roles, if the rules didn't stand in their way. */
export function mostTradeGain(board: Board): number {
  const switches = bestSwitches(board);
  return Math.max(...ROLE_PAIRS.map(({ from, to }) => switches[from][to] + switches[to][from]));
}

/** Trades one of the musician's turns on `from` for anyone's on `to`, if the two gain by it. */
function switchRoleOnce(board: Board, musician: Musician, from: Role, to: Role): boolean {
  const ownGain = mixGain(musician, from, to);
  const places = rowOf(musician).filter(({ role }) => role === from);
  for (const partner of board.skilledIn[from]) {
    board.effort++;
    if (ownGain + mixGain(partner, to, from) <= 0) continue;
    for (const wanted of partner.sectionIn) {
      if (wanted?.role !== to) continue;
      for (const place of places) {
        if (tryToTrade(board, musician, place, partner, wanted)) return true;
      }
    }
  }
  return false;
}

export function* tradeRoles(board: Board): Work {
  const switches = bestSwitches(board);
  for (const { from, to } of ROLE_PAIRS) {
    const mostPartnerGain = switches[to][from];
    for (const musician of board.skilledIn[to]) {
      let traded = true;
      while (traded && mixGain(musician, from, to) + mostPartnerGain > 0) {
        traded = switchRoleOnce(board, musician, from, to);
        yield;
      }
    }
  }
}
