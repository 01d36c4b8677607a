import { MAX_CONSECUTIVE } from '../../domain/limits';
import { peopleAmong, type PossiblePlayer } from '../../domain/member';
import { ROLES, type Role } from '../../domain/roles';
import { hardestPace } from '../../domain/rules';
import type { RuleSet } from '../../domain/table';
import { diagnose, type Diagnosis } from './diagnose';

export type Change =
  | Readonly<{ kind: 'include'; memberIds: readonly string[] }>
  | Readonly<{ kind: 'lessRest'; minRest: number }>
  | Readonly<{ kind: 'moreInARow'; maxConsecutive: number }>
  | Readonly<{ kind: 'fewer'; role: Role; count: number }>;

/** A change, and how many slots are still sure to stay empty after it. */
export type Remedy = Readonly<{ change: Change; leastEmpty: number }>;

type Problem = Readonly<{
  candidates: readonly PossiblePlayer[];
  rules: RuleSet;
  diagnosis: Diagnosis;
}>;

// Past these, a change is no longer a small one.
const MOST_INCLUDED = 8;
const MOST_ADDED_IN_A_ROW = 3;

export function applyChange<Rules extends RuleSet>(rules: Rules, change: Change): Rules {
  switch (change.kind) {
    case 'include':
      return { ...rules, memberIds: [...rules.memberIds, ...change.memberIds] };
    case 'lessRest':
      return { ...rules, minRest: change.minRest };
    case 'moreInARow':
      return { ...rules, minRest: 0, maxConsecutive: change.maxConsecutive };
    case 'fewer':
      return { ...rules, required: { ...rules.required, [change.role]: change.count } };
  }
}

/** A remedy for each way of easing the rules that helps. Those that leave the fewest gaps come first. */
export function findRemedies(candidates: readonly PossiblePlayer[], rules: RuleSet): Remedy[] {
  const problem = { candidates, rules, diagnosis: diagnose(candidates, rules) };
  if (problem.diagnosis.leastEmpty === 0) return [];

  const lessRest = smallestOf(shorterRests(rules), problem);
  return [
    fewestToInclude(problem),
    lessRest,
    lessRest?.leastEmpty === 0 ? null : smallestOf(longerRuns(rules), problem),
    ...troubledRoles(problem).map((role) => smallestOf(smallerCounts(role, problem), problem)),
  ]
    .filter((remedy) => remedy !== null)
    .sort((a, b) => a.leastEmpty - b.leastEmpty);
}

/** Null unless the change is shown to help. */
function tryChange(change: Change, { candidates, rules, diagnosis }: Problem): Remedy | null {
  const { leastEmpty, blockingPairs } = diagnose(candidates, applyChange(rules, change));
  const pairsMayStillBlock = diagnosis.shortfalls.length === 0 && blockingPairs === null;
  return leastEmpty < diagnosis.leastEmpty && !pairsMayStillBlock ? { change, leastEmpty } : null;
}

/** The first of ever larger changes that is enough, or failing that, the first that helps. */
function smallestOf(changes: readonly Change[], problem: Problem): Remedy | null {
  let firstHelp: Remedy | null = null;
  for (const change of changes) {
    const remedy = tryChange(change, problem);
    if (remedy?.leastEmpty === 0) return remedy;
    firstHelp ??= remedy;
  }
  return firstHelp;
}

/** Adds left-out members, the active and versatile first, and keeps each who makes a difference. */
function fewestToInclude(problem: Problem): Remedy | null {
  const chosen = new Set(problem.rules.memberIds);
  const wanted = troubledRoles(problem);
  const usefulness = ({ roles }: PossiblePlayer) =>
    roles.filter((role) => wanted.includes(role)).length;
  const leftOut = problem.candidates
    .filter((person) => !chosen.has(person.id) && usefulness(person) > 0)
    .sort((a, b) => Number(!b.inactive) - Number(!a.inactive) || usefulness(b) - usefulness(a));

  const included: string[] = [];
  let best: Remedy | null = null;
  for (const { id } of leftOut.slice(0, MOST_INCLUDED)) {
    const remedy = tryChange({ kind: 'include', memberIds: [...included, id] }, problem);
    if (!remedy || (best && remedy.leastEmpty >= best.leastEmpty)) continue;
    if (remedy.leastEmpty === 0) return remedy;
    included.push(id);
    best = remedy;
  }
  return best;
}

/** When pairs are the cause, any role may be. */
function troubledRoles({ diagnosis: { shortfalls } }: Problem): readonly Role[] {
  if (shortfalls.length === 0) return ROLES;
  return ROLES.filter((role) => shortfalls.some(({ roles }) => roles.includes(role)));
}

function shorterRests(rules: RuleSet): Change[] {
  return countDown(rules.minRest - 1, 1).map((minRest) => ({ kind: 'lessRest', minRest }));
}

/** One turn in a row is the same as one turn's rest, so giving up rest starts at two. */
function longerRuns(rules: RuleSet): Change[] {
  const inARow = hardestPace(rules).stint;
  return countDown(Math.min(inARow + MOST_ADDED_IN_A_ROW, MAX_CONSECUTIVE.max), inARow + 1)
    .reverse()
    .map((maxConsecutive) => ({ kind: 'moreInARow', maxConsecutive }));
}

/** Silencing a role is offered only when nobody plays it and there is another to play. */
function smallerCounts(role: Role, { candidates, rules }: Problem): Change[] {
  const isPlayed = peopleAmong(candidates, rules.memberIds).some(({ roles }) =>
    roles.includes(role),
  );
  const isOnlyRole = ROLES.every((other) => other === role || rules.required[other] === 0);
  const counts = countDown(rules.required[role] - 1, isPlayed || isOnlyRole ? 1 : 0);
  return counts.map((count) => ({ kind: 'fewer', role, count }));
}

function countDown(from: number, to: number): number[] {
  return Array.from({ length: Math.max(from - to + 1, 0) }, (_, step) => from - step);
}
