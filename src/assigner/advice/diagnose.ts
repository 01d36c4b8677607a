import { peopleAmong, type Person } from '../../domain/member';
import type { ForbiddenPair, RuleSet } from '../../domain/table';
import { countShortfalls, type Shortfalls } from '../shortfalls';
import { findBlockingPairs } from './blocking-pairs';

/** What is certain to leave gaps. Everything in it is proven, so a warning is never false. */
export type Diagnosis = Shortfalls &
  Readonly<{
    /** Looked for only when there are enough people. Null when the search gave up. */
    blockingPairs: readonly ForbiddenPair[] | null;
  }>;

/** `candidates` are all who could take part; `rules.memberIds` says which of them do. */
export function diagnose(candidates: readonly Person[], rules: RuleSet): Diagnosis {
  const people = peopleAmong(candidates, rules.memberIds);
  const counted = countShortfalls(people, rules);
  if (counted.leastEmpty > 0) return { ...counted, blockingPairs: [] };

  const blockingPairs = findBlockingPairs(people, rules);
  return { shortfalls: [], blockingPairs, leastEmpty: blockingPairs?.length ? 1 : 0 };
}
