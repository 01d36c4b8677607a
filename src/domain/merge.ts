import type { GroupData } from './group-data';
import { MAX_LENGTH } from './limits';
import type { Member } from './member';
import { nameKey, withSuffix } from './names';
import { hasPairs, pairsNotIn } from './pairs';
import type { ForbiddenPair, RotationTable } from './table';

/** `markedNames` are the names that got a number because someone else has the same name. */
type Merged = GroupData & Readonly<{ markedNames: readonly string[] }>;

type Dated = Readonly<{ id: string; updatedAt: string }>;

/** Compares instants, not text: a file may give its times with any offset. */
export function isNewer(one: Dated, other: Dated): boolean {
  return Date.parse(one.updatedAt) > Date.parse(other.updatedAt);
}

/** Matches by id and keeps the newer of each. On a tie `own` stays, so merging twice is harmless. */
export function merge(own: GroupData, incoming: GroupData): Merged {
  const { members, markedNames } = mergeMembers(own.members, incoming.members);
  const ownTables = byId(own.tables);
  const changed = incoming.tables
    .map((table) => mergeCopies(ownTables.get(table.id), table))
    .filter((table) => table !== ownTables.get(table.id));
  return { members, tables: withItems(own.tables, changed), markedNames };
}

export function mergeMembers(own: readonly Member[], incoming: readonly Member[]) {
  const { members, markedNames } = markSameNames(own, newOrNewer(own, incoming));
  return { members: withItems(own, members), markedNames };
}

/**
 * The newer of two copies of a table. An imported copy may be one for families, which has no pairs,
 * so when it wins it takes the other's source, and the other's pairs if it has none.
 */
export function mergeCopies(
  own: RotationTable | undefined,
  incoming: RotationTable,
): RotationTable {
  if (!own || isNewer(incoming, own)) {
    return incoming.source === 'imported' ? receivedTable(incoming, own) : incoming;
  }
  const bringsOriginal = own.source === 'imported' && incoming.source === 'local';
  return bringsOriginal ? receivedTable(own, incoming) : own;
}

/**
 * What a shared table becomes on this phone. In place of an `existing` one it keeps that one's
 * source, and its forbidden pairs if it brings none, as a copy made for families never does.
 */
export function receivedTable(table: RotationTable, existing?: RotationTable): RotationTable {
  if (!existing) return { ...table, source: 'imported' };
  const { forbiddenPairs } = hasPairs(table) ? table.rules : existing.rules;
  return { ...table, source: existing.source, rules: { ...table.rules, forbiddenPairs } };
}

/** The pairs of `existing` that go when `table` takes its place. */
export function pairsDroppedBy(table: RotationTable, existing: RotationTable): ForbiddenPair[] {
  const { rules } = receivedTable(table, existing);
  return pairsNotIn(existing.rules.forbiddenPairs, rules.forbiddenPairs);
}

type MergeCounts = Readonly<{ added: number; updated: number }>;

/** What a merge does to one of the two lists. */
export function countMerged(own: readonly Dated[], merged: readonly Dated[]): MergeCounts {
  const kept = new Set(merged);
  const updated = own.filter((item) => !kept.has(item)).length;
  return { added: merged.length - own.length, updated };
}

function byId<T extends Dated>(items: readonly T[]): Map<string, T> {
  return new Map(items.map((item) => [item.id, item]));
}

/** Those of `incoming` that `own` lacks, or has an older copy of. */
function newOrNewer<T extends Dated>(own: readonly T[], incoming: readonly T[]): T[] {
  const ownById = byId(own);
  return incoming.filter((item) => {
    const existing = ownById.get(item.id);
    return !existing || isNewer(item, existing);
  });
}

/**
 * Each item takes the place of the one with its id, or goes last. With no items the very same list
 * comes back, so that nothing is saved.
 */
function withItems<T extends Dated>(own: readonly T[], items: readonly T[]): readonly T[] {
  return items.length === 0 ? own : [...byId([...own, ...items]).values()];
}

function markSameNames(own: readonly Member[], arriving: readonly Member[]) {
  const arrivingById = byId(arriving);
  const staying = own.filter((member) => !arrivingById.has(member.id));
  const taken = new Set(staying.map((member) => nameKey(member.name)));
  // A marked name must not be one that a later arrival really has.
  const reserved = new Set(arriving.map((member) => nameKey(member.name)));
  const isFree = (name: string) => !taken.has(nameKey(name)) && !reserved.has(nameKey(name));

  const markedNames: string[] = [];
  const members = arriving.map((member) => {
    const name = taken.has(nameKey(member.name)) ? numbered(member.name, isFree) : member.name;
    taken.add(nameKey(name));
    if (name !== member.name) markedNames.push(name);
    return { ...member, name };
  });
  return { members, markedNames };
}

function numbered(name: string, isFree: (name: string) => boolean): string {
  for (let number = 2; ; number++) {
    const marked = withSuffix(name, ` (${number})`, MAX_LENGTH.name);
    if (isFree(marked)) return marked;
  }
}
