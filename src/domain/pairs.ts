import type { Person } from './member';
import type { ForbiddenPair, RotationTable } from './table';

const keyOf = (pair: ForbiddenPair) => JSON.stringify([...pair].sort());

export function hasPairs({ rules }: RotationTable): boolean {
  return rules.forbiddenPairs.length > 0;
}

/** Those of `pairs` that `others` lacks, each once. It doesn't matter who is named first. */
export function pairsNotIn(
  pairs: readonly ForbiddenPair[],
  others: readonly ForbiddenPair[],
): ForbiddenPair[] {
  const byKey = new Map(pairs.map((pair) => [keyOf(pair), pair]));
  for (const other of others) byKey.delete(keyOf(other));
  return [...byKey.values()];
}

export function addPairs(
  pairs: readonly ForbiddenPair[],
  added: readonly ForbiddenPair[],
): ForbiddenPair[] {
  return [...pairs, ...pairsNotIn(added, pairs)];
}

/** The pairs of which both are among `people`. */
export function pairsAmong(
  pairs: readonly ForbiddenPair[],
  people: readonly Person[],
): ForbiddenPair[] {
  const ids = new Set(people.map(({ id }) => id));
  return pairs.filter((pair) => pair.every((id) => ids.has(id)));
}

/** The pairs that any table but the one with `tableId` has, each once. */
export function pairsElsewhere(tables: readonly RotationTable[], tableId: string): ForbiddenPair[] {
  const pairs = tables.flatMap(({ id, rules }) => (id === tableId ? [] : rules.forbiddenPairs));
  return eachOnce(pairs);
}

/** The pairs that a table has in `before` and no longer has in `after`, each once. */
export function pairsLost(
  before: readonly RotationTable[],
  after: readonly RotationTable[],
): ForbiddenPair[] {
  const kept = new Map(after.map(({ id, rules }) => [id, rules.forbiddenPairs]));
  const lost = before.flatMap(({ id, rules }) =>
    pairsNotIn(rules.forbiddenPairs, kept.get(id) ?? []),
  );
  return eachOnce(lost);
}

function eachOnce(pairs: readonly ForbiddenPair[]): ForbiddenPair[] {
  return pairsNotIn(pairs, []);
}
