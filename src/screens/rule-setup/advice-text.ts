import type { Diagnosis } from '../../assigner/advice/diagnose';
import type { Change } from '../../assigner/advice/remedies';
import type { Shortfall } from '../../assigner/shortfalls';
import { peopleAmong, type Person } from '../../domain/member';
import { ROLES } from '../../domain/roles';
import { hardestPace } from '../../domain/rules';
import type { RuleSet } from '../../domain/table';
import type { Strings } from '../../i18n/strings';
import { namesText, pairText } from './names';

/** `candidates` are all who could take part; `rules.memberIds` says which of them do. */
export type Setup = { candidates: readonly Person[]; rules: RuleSet };

/** A sentence or two for each cause of gaps. */
export function causeTexts(diagnosis: Diagnosis, setup: Setup, t: Strings): string[] {
  const pairs = (diagnosis.blockingPairs ?? []).map((pair) => pairText(pair, setup.candidates, t));
  if (pairs.length > 1) return [t.advice.severalPairs(pairs)];
  if (pairs.length === 1) return pairs.map(t.advice.onePair);
  return diagnosis.shortfalls.map((shortfall) => shortfallText(shortfall, setup, t));
}

function shortfallText(shortfall: Shortfall, { candidates, rules }: Setup, t: Strings): string {
  const { demand, supply } = t.advice;
  const { roles, playersNeeded, playersThere, turns } = shortfall;
  const roleWords = roles.map((role) => t.common.roles[role]);
  const isEveryRole =
    roles.length > 1 && ROLES.every((role) => roles.includes(role) || rules.required[role] === 0);
  const players = peopleAmong(candidates, rules.memberIds).filter((person) =>
    person.roles.some((role) => roles.includes(role)),
  );
  const isFromAbsence = playersThere < players.length || turns.length < rules.turnCount;

  return t.advice.shortfall(
    paceText(shortfall, rules, t),
    isEveryRole ? demand.everyRole(playersNeeded) : demand.roles(roleWords, playersNeeded),
    isFromAbsence ? supply.whileAway(playersThere, turns) : supply.always(playersThere),
  );
}

function paceText({ windowLength }: Shortfall, rules: RuleSet, t: Strings): string {
  const { pace } = t.advice;
  if (windowLength <= hardestPace(rules).stint) return pace.oneTurn;
  return rules.minRest > 0 ? pace.rest(rules.minRest) : pace.inARow(rules.maxConsecutive);
}

export function changeText(change: Change, candidates: readonly Person[], t: Strings): string {
  switch (change.kind) {
    case 'include':
      return t.advice.include(namesText(peopleAmong(candidates, change.memberIds), t));
    case 'lessRest':
      return t.advice.lessRest(change.minRest);
    case 'moreInARow':
      return t.advice.moreInARow(change.maxConsecutive);
    case 'fewer':
      return t.advice.fewer(t.common.roles[change.role], change.count);
  }
}
