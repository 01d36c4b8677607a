import type { Diagnosis } from '../../assigner/advice/diagnose';
import type { Change } from '../../assigner/advice/remedies';
import { countShortfalls, type Shortfall } from '../../assigner/shortfalls';
import { peopleAmong, type Person, type PossiblePlayer } from '../../domain/member';
import { ROLES } from '../../domain/roles';
import { hardestPace } from '../../domain/rules';
import type { RuleSet } from '../../domain/table';
import type { Strings } from '../../i18n/strings';
import { namesText, pairText } from './names';

/** `candidates` are all who could take part; `rules.memberIds` says which of them do. */
export type Setup = { candidates: readonly PossiblePlayer[]; rules: RuleSet };

/** A sentence or two for each cause of gaps. Absences are blamed only when nothing else is. */
export function causeTexts(
  diagnosis: Diagnosis,
  { candidates, rules }: Setup,
  t: Strings,
): string[] {
  if (diagnosis.leastEmpty === 0) return [];
  const pairs = (diagnosis.blockingPairs ?? []).map((pair) => pairText(pair, candidates, t));
  if (pairs.length > 1) return [t.advice.severalPairs(pairs)];
  if (pairs.length === 1) return pairs.map(t.advice.onePair);

  const withEveryoneThere = rules.absences
    ? countShortfalls(peopleAmong(candidates, rules.memberIds), { ...rules, absences: [] })
    : diagnosis;
  return withEveryoneThere.shortfalls.length > 0
    ? withEveryoneThere.shortfalls.map((shortfall) => tooFewText(shortfall, rules, t))
    : diagnosis.shortfalls.map((shortfall) => tooManyAwayText(shortfall, rules, t));
}

function tooFewText(shortfall: Shortfall, rules: RuleSet, t: Strings): string {
  const { playersNeeded, playersThere } = shortfall;
  const roles = roleWords(shortfall, rules, t);
  return t.advice.tooFew(paceText(shortfall, rules, t), roles, playersNeeded, playersThere);
}

function tooManyAwayText(shortfall: Shortfall, rules: RuleSet, t: Strings): string {
  const { playersNeeded, playersThere, turns } = shortfall;
  return t.advice.tooManyAway(turns, roleWords(shortfall, rules, t), playersNeeded - playersThere);
}

/** None when the group as a whole is too small, whatever its skills. */
function roleWords({ roles }: Shortfall, { required }: RuleSet, t: Strings): string[] {
  const isEveryRole = ROLES.every((role) => roles.includes(role) || required[role] === 0);
  return isEveryRole && roles.length > 1 ? [] : roles.map((role) => t.common.roles[role]);
}

function paceText({ windowLength }: Shortfall, rules: RuleSet, t: Strings): string {
  const { pace } = t.advice;
  if (windowLength <= hardestPace(rules).stint) return pace.oneTurn;
  return rules.minRest > 0 ? pace.rest(rules.minRest) : pace.inARow(rules.maxConsecutive);
}

export function changeText(
  change: Change,
  candidates: readonly PossiblePlayer[],
  t: Strings,
): string {
  switch (change.kind) {
    case 'include':
      return t.advice.include(
        namesText(markInactive(peopleAmong(candidates, change.memberIds), t), t),
      );
    case 'lessRest':
      return t.advice.lessRest(change.minRest);
    case 'moreInARow':
      return t.advice.moreInARow(change.maxConsecutive);
    case 'fewer':
      return t.advice.fewer(t.common.roles[change.role], change.count);
  }
}

/** They were set aside on purpose, so a tap mustn't bring one back unawares. */
function markInactive(people: readonly PossiblePlayer[], t: Strings): Person[] {
  return people.map((person) =>
    person.inactive ? { ...person, name: t.advice.inactive(person.name) } : person,
  );
}
