import type { Player } from './players';
import type { Role } from './roles';
import type { RuleSet } from './table';

export type RestRules = Pick<RuleSet, 'minRest' | 'maxConsecutive'>;

/**
 * Does this rule forbid this member in this turn and role? A rule looks both ways in time, and
 * ignores the member's own place in that turn, so it answers for a candidate and an occupant alike.
 */
type Rule = (player: Player, turn: number, role: Role, rest: RestRules) => boolean;

const lacksSkill: Rule = (player, _turn, role) => !player.canPlay[role];

const isAway: Rule = (player, turn) => player.awayIn[turn] === true;

const needsRest: Rule = ({ roleIn }, turn, _role, { minRest }) => {
  const first = turn > minRest ? turn - minRest : 0;
  for (let near = first; near <= turn + minRest && near < roleIn.length; near++) {
    if (roleIn[near] && near !== turn) return true;
  }
  return false;
};

const playsTooLong: Rule = ({ roleIn }, turn, _role, { minRest, maxConsecutive }) => {
  if (minRest > 0) return false;
  let run = 1;
  for (let before = turn - 1; before >= 0 && roleIn[before]; before--) run++;
  for (let after = turn + 1; after < roleIn.length && roleIn[after]; after++) run++;
  return run > maxConsecutive;
};

const isKeptApart: Rule = ({ keptApartFrom }, turn) => {
  for (const other of keptApartFrom) if (other.roleIn[turn]) return true;
  return false;
};

/** The rules that the assigner never breaks, and that the organiser may break on purpose. */
const RULES = { lacksSkill, isAway, needsRest, playsTooLong, isKeptApart };

export type RuleName = keyof typeof RULES;

const RULE_NAMES = Object.keys(RULES) as RuleName[];

export function brokenRules(player: Player, turn: number, role: Role, rest: RestRules): RuleName[] {
  return RULE_NAMES.filter((name) => RULES[name](player, turn, role, rest));
}

/** Nobody holds two slots in a turn. Unlike the rules above, this can't be overridden. */
export function isInTurn(player: Player, turn: number): boolean {
  return player.roleIn[turn] !== null;
}

/** Do the member's own turns nearby rule this one out? */
export const isTooTired: Rule = (player, turn, role, rest) =>
  needsRest(player, turn, role, rest) || playsTooLong(player, turn, role, rest);

/** The search asks this at every step, so it names each rule rather than list the broken ones. */
export function mayPlay(player: Player, turn: number, role: Role, rest: RestRules): boolean {
  return !(
    isInTurn(player, turn) ||
    needsRest(player, turn, role, rest) ||
    playsTooLong(player, turn, role, rest) ||
    isAway(player, turn, role, rest) ||
    lacksSkill(player, turn, role, rest) ||
    isKeptApart(player, turn, role, rest)
  );
}

/** How many turns away, either way, someone's own turn can still tire them. */
export function restReach({ minRest, maxConsecutive }: RestRules): number {
  return minRest > 0 ? minRest : maxConsecutive;
}

/** The hardest that anyone may work: `stint` turns in a row, then `pause` turns off, and again. */
export function hardestPace({ minRest, maxConsecutive }: RestRules) {
  return minRest > 0 ? { stint: 1, pause: minRest } : { stint: maxConsecutive, pause: 1 };
}

/** The most turns that rest and absences let someone play, wherever they are placed now. */
export function mostTurns({ awayIn }: Pick<Player, 'awayIn'>, rest: RestRules): number {
  const { stint, pause } = hardestPace(rest);
  let most = 0;
  let run = 0;
  for (let turn = 0; turn < awayIn.length; turn++) {
    run = awayIn[turn] ? 0 : run + 1;
    if (run > 0) most++;
    if (run === stint) {
      run = 0;
      turn += pause;
    }
  }
  return most;
}
