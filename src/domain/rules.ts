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
  for (let gap = 1; gap <= minRest; gap++) {
    if ((gap <= turn && roleIn[turn - gap]) || roleIn[turn + gap]) return true;
  }
  return false;
};

const playsTooLong: Rule = ({ roleIn }, turn, _role, { minRest, maxConsecutive }) => {
  if (minRest > 0) return false;
  let run = 1;
  for (let before = turn - 1; before >= 0 && roleIn[before]; before--) run++;
  for (let after = turn + 1; roleIn[after]; after++) run++;
  return run > maxConsecutive;
};

const isKeptApart: Rule = (player, turn) =>
  player.keptApartFrom.some((other) => other.roleIn[turn]);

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

export function mayPlay(player: Player, turn: number, role: Role, rest: RestRules): boolean {
  return !isInTurn(player, turn) && brokenRules(player, turn, role, rest).length === 0;
}
