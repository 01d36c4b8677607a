import { perRole, ROLES, type Role } from '../domain/roles';
import { hasRoom, surplusOf, type Board, type Musician } from './board';

// What could be gained if only it mattered how often each person plays each role, and not when.
// That is quick to work out, and what can't be gained here can't be gained in the real table.

/** Outweighs all the sameness that one turn can add or save. */
const EVENNESS_WEIGHT = 1000;

/** Half of what sameness falls by when someone switches role in one turn. */
export function mixGain({ timesOn }: Musician, from: Role, to: Role): number {
  if (from === to) return 0;
  const times = timesOn[from];
  return times > 0 ? times - timesOn[to] - 1 : -Infinity;
}

/**
 * `[from][to]` is the most that anyone gains by that switch, or -Infinity if nobody can make it.
 * A gap counts as a player who can switch to any role, and gains nothing.
 */
export function bestSwitches(board: Board): Record<Role, Record<Role, number>> {
  const gaps = board.cost.empty > 0 ? board.sections.filter(hasRoom) : [];
  board.effort += 2 * board.musicians.length;
  return perRole((from) =>
    perRole((to) => {
      if (from === to) return 0;
      let best = gaps.some(({ role }) => role === from) ? 0 : -Infinity;
      for (const musician of board.skilledIn[to])
        best = Math.max(best, mixGain(musician, from, to));
      return best;
    }),
  );
}

/** Those who might better the table by giving up a turn. Nobody else can. */
export function possibleGivers(board: Board): Musician[] {
  const samenessWeight = board.countsSameness ? 1 : 0;
  const costOfLastTurn = (musician: Musician, role: Role) =>
    EVENNESS_WEIGHT * surplusOf(board, musician) + samenessWeight * musician.timesOn[role];
  const risePerTurn = EVENNESS_WEIGHT * board.totals.present + samenessWeight;

  // A vacancy is filled by someone who plays one turn more…
  const costToFill = perRole((role) => {
    const takers = board.skilledIn[role].filter(({ played, mostPlayed }) => played < mostPlayed);
    return Math.min(...takers.map((taker) => costOfLastTurn(taker, role))) + risePerTurn;
  });
  // …perhaps after others have switched role, which passes it on to each other role at most once.
  const switches = bestSwitches(board);
  for (let passes = 1; passes < ROLES.length; passes++) {
    for (const from of ROLES) {
      for (const to of ROLES) {
        const gain = switches[from][to];
        if (gain === -Infinity) continue;
        costToFill[to] = Math.min(costToFill[to], costToFill[from] - samenessWeight * gain);
      }
    }
  }

  board.effort += 3 * board.musicians.length;
  return board.musicians.filter((giver) =>
    ROLES.some((role) => giver.timesOn[role] > 0 && costOfLastTurn(giver, role) > costToFill[role]),
  );
}
