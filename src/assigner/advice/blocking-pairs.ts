import type { Person } from '../../domain/member';
import { toPlayers, type Player } from '../../domain/players';
import { ROLES } from '../../domain/roles';
import { hardestPace } from '../../domain/rules';
import type { ForbiddenPair, RuleSet } from '../../domain/table';
import { turnsIn } from '../../domain/turn-ranges';
import { countShortfalls } from '../shortfalls';
import { partAll, type Clash } from './parting';
import { fillSeat, type Seat, type Seating } from './seating';

/** Candidates to look at before giving up. The search runs at every change of the form. */
const EFFORT = 20_000;

/**
 * Forbidden pairs that no full table can keep apart all at once. Empty when each window of turns
 * can be filled with every pair apart, and null when the search ended without knowing.
 */
export function findBlockingPairs(
  people: readonly Person[],
  rules: RuleSet,
): readonly ForbiddenPair[] | null {
  const effort = { left: EFFORT };
  const suspects = pairsInTheWay(people, rules, effort);
  if (!suspects) return null;

  // A suspect is cleared when the others are in the way without it.
  let blocking = suspects;
  for (const suspect of suspects) {
    if (effort.left <= 0) break;
    const others = blocking.filter((pair) => pair !== suspect);
    const stillInTheWay = pairsInTheWay(people, { ...rules, forbiddenPairs: others }, effort);
    if (stillInTheWay?.length) blocking = others;
  }
  return blocking;
}

/** Every pair that was met in the first window which proves impossible to fill. */
function pairsInTheWay(people: readonly Person[], rules: RuleSet, effort: Seating['effort']) {
  for (const seats of tightWindows(people, rules)) {
    const seating = { seats, turnsEach: hardestPace(rules).stint, held: new Map(), effort };
    const clashes: Clash[] = [];
    const filled = seats.every((seat) => fillSeat(seating, seat));
    if (filled && partAll(seating, clashes)) continue;
    if (!filled || effort.left <= 0) return null;
    return rules.forbiddenPairs.filter((pair) =>
      clashes.some(({ two }) => two.every(({ id }) => pair.includes(id))),
    );
  }
  return [];
}

/** Pairs can only matter in the turns and roles that those outside any pair can't fill alone. */
function tightWindows(people: readonly Person[], rules: RuleSet): Seat[][] {
  const paired = new Set(rules.forbiddenPairs.flat());
  if (paired.size === 0) return [];
  const unpaired = people.filter(({ id }) => !paired.has(id));
  const { shortfalls } = countShortfalls(unpaired, rules);
  if (shortfalls.length === 0) return [];

  // Seating the unpaired first leaves the fewest clashes to sort out.
  const inOrder = [...unpaired, ...people.filter(({ id }) => paired.has(id))];
  const players = [...toPlayers(inOrder, rules, []).values()];
  const tightRoles = new Set(shortfalls.flatMap(({ roles }) => roles));
  const tightTurns = new Set(shortfalls.flatMap(({ turns }) => turns));
  const candidatesBySlot = ROLES.filter((role) => tightRoles.has(role)).flatMap((role) =>
    new Array<Player[]>(rules.required[role]).fill(players.filter(({ canPlay }) => canPlay[role])),
  );
  const seatsOf = (turn: number) =>
    candidatesBySlot.map((candidates) => ({ turn, candidates, player: null }));

  return distinctWindows(rules)
    .filter((turns) => turns.some((turn) => tightTurns.has(turn)))
    .map((turns) => turns.flatMap(seatsOf));
}

/** The first stint and pause of the table, and each later one in which someone comes or goes. */
function distinctWindows(rules: RuleSet): number[][] {
  const { stint, pause } = hardestPace(rules);
  const length = Math.min(stint + pause, rules.turnCount);
  const changes = new Set(rules.absences?.flatMap(({ from, to }) => [from, to + 1]));
  return turnsIn({ from: 0, to: rules.turnCount - length })
    .map((from) => turnsIn({ from, to: from + length - 1 }))
    .filter((turns, from) => from === 0 || turns.some((turn) => changes.has(turn)));
}
