import { ROLES, type Role } from '../../domain/roles';
import { rowOf, surplusOf, type Board, type Musician } from '../board';
import type { Work } from '../effort';
import { followChain } from '../moves/chain';
import { drift } from '../moves/drift';
import { fillGaps, forgetDeadEnds } from '../moves/repair';
import { mixGain, tryToTrade } from './trade';

const MOST_ROUNDS = 8;

/** Trades one of the musician's turns on `from` for anyone's on `to`, if the two gain by it. */
function switchRoleOnce(board: Board, musician: Musician, from: Role, to: Role): boolean {
  const ownGain = mixGain(musician, from, to);
  if (ownGain <= 0) return false;
  const places = rowOf(musician).filter(({ role }) => role === from);
  for (const wanted of board.sections) {
    if (wanted.role !== to) continue;
    for (const partner of wanted.players) {
      board.effort++;
      if (!partner.canPlay[from] || ownGain + mixGain(partner, to, from) <= 0) continue;
      for (const place of places) {
        if (tryToTrade(board, musician, place, partner, wanted)) return true;
      }
    }
  }
  return false;
}

function* tradeRoles(board: Board): Work {
  for (const musician of board.musicians) {
    const roles = ROLES.filter((role) => musician.canPlay[role]);
    for (const from of roles) {
      for (const to of roles) {
        while (switchRoleOnce(board, musician, from, to)) yield;
      }
    }
    yield;
  }
}

/** Where some must play a turn more than others, it had better be those who know more roles. */
function* handSpareTurnsOn(board: Board): Work {
  forgetDeadEnds(board);
  const givers = board.musicians
    .map((musician) => ({
      musician,
      surplus: surplusOf(board, musician),
      onOneRole: Math.max(...Object.values(musician.timesOn)),
      lot: board.random(),
    }))
    .sort((a, b) => b.surplus - a.surplus || b.onOneRole - a.onOneRole || a.lot - b.lot);
  for (const { musician } of givers) yield* followChain(board, musician);
}

/** Gives people a mix of the roles that they know. No higher figure of the cost gets worse. */
export function* mixRoles(board: Board): Work {
  board.countsSameness = true;
  yield* handSpareTurnsOn(board);
  yield* tradeRoles(board);
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const before = board.cost.sameness;
    // With sameness counted, a chain also moves a gap to a role that suits the players better.
    yield* fillGaps(board);
    yield* drift(board);
    yield* tradeRoles(board);
    if (board.cost.sameness === before) return;
  }
}
