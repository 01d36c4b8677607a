import { surplusOf, type Board } from '../board';
import { compareFullness } from '../cost';
import type { Work } from '../effort';
import { followChain } from '../moves/chain';
import { exchange } from '../moves/exchange';
import { fillGaps, forgetDeadEnds } from '../moves/repair';
import { pick } from '../random';
import { checkpoint, undoIfWorse } from '../steps';
import { isTradeWanted, tradeRoles } from './trade-roles';

const MOST_EFFORT = 100_000;
const REGROUPINGS = 40;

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
  const least = Math.min(...givers.map(({ surplus }) => surplus));
  for (const { musician, surplus } of givers) {
    if (surplus >= least + board.totals.present) yield* followChain(board, musician);
  }
}

/** In a tight table, people can trade roles only within their team. So this tries other teams. */
function* regroup(board: Board): Work {
  const before = checkpoint(board);
  const musician = pick(board.musicians, board.random);
  const section = pick(board.sections, board.random);
  if (musician && section) exchange(board, musician, section);
  const { cost } = board;
  const isAsFullAndFair =
    compareFullness(cost, before.cost) === 0 && cost.unevenness === before.cost.unevenness;
  if (isAsFullAndFair && cost.sameness > before.cost.sameness) yield* tradeRoles(board);
  undoIfWorse(board, before);
  yield;
}

function* mixOnce(board: Board): Work {
  yield* tradeRoles(board);
  yield* handSpareTurnsOn(board);
  // With sameness counted, a chain also moves a gap to a role that suits the players better.
  yield* fillGaps(board);
  yield* tradeRoles(board);
}

/** Gives people a mix of the roles that they know. No higher figure of the cost gets worse. */
export function* mixRoles(board: Board): Work {
  board.countsSameness = true;
  const end = board.effort + MOST_EFFORT;
  yield* mixOnce(board);
  let gained = true;
  while (gained && board.effort < end && isTradeWanted(board)) {
    const before = board.cost.sameness;
    for (let count = 0; count < REGROUPINGS; count++) yield* regroup(board);
    yield* mixOnce(board);
    gained = board.cost.sameness < before;
  }
}
