import type { Member } from '../../domain/member';
import { merge, NO_DATA } from '../../domain/merge';
import type { Settings } from '../../domain/settings';
import type { RotationTable } from '../../domain/table';
import type { Bookmark, Store } from '../store';

/** `settings` is missing until the first one is changed, so that they follow the phone till then. */
export type SavedData = Pick<Store, 'members' | 'tables' | 'bookmarks'> & { settings?: Settings };

/** What one storage key holds. */
export type Entry =
  | { kind: 'members'; value: readonly Member[] }
  | { kind: 'table'; value: RotationTable }
  | { kind: 'settings'; value: Settings }
  | { kind: 'bookmarks'; value: ReadonlyMap<string, Bookmark> };

export const ENTRY_KINDS = ['members', 'table', 'settings', 'bookmarks'] as const;

/** Entries with the same name are copies of the same thing. */
export function nameOf(entry: Entry): string {
  return entry.kind === 'table' ? `table ${entry.value.id}` : entry.kind;
}

export function toEntries({ members, tables, settings, bookmarks }: SavedData): Entry[] {
  const entries: Entry[] = [];
  if (members.length > 0) entries.push({ kind: 'members', value: members });
  for (const table of tables) entries.push({ kind: 'table', value: table });
  if (settings) entries.push({ kind: 'settings', value: settings });
  if (bookmarks.size > 0) entries.push({ kind: 'bookmarks', value: bookmarks });
  return entries;
}

/** Puts entries together, oldest first. Two copies of the same thing are joined as Merge does. */
export function joinEntries(entries: readonly Entry[]): SavedData {
  let members: readonly Member[] | undefined;
  let settings: Settings | undefined;
  let bookmarks: SavedData['bookmarks'] | undefined;
  const tables = new Map<string, readonly RotationTable[]>();

  for (const { kind, value } of entries) {
    if (kind === 'members') members = members ? joinMembers(members, value) : value;
    if (kind === 'table') tables.set(value.id, joinTables(tables.get(value.id), value));
    if (kind === 'settings') settings = value;
    if (kind === 'bookmarks') bookmarks = bookmarks ? new Map([...bookmarks, ...value]) : value;
  }
  return {
    members: members ?? [],
    tables: [...tables.values()].flat(),
    settings,
    bookmarks: bookmarks ?? new Map(),
  };
}

function joinMembers(earlier: readonly Member[], later: readonly Member[]) {
  return merge({ ...NO_DATA, members: earlier }, { ...NO_DATA, members: later }).members;
}

function joinTables(earlier: readonly RotationTable[] | undefined, later: RotationTable) {
  if (!earlier) return [later];
  return merge({ ...NO_DATA, tables: earlier }, { ...NO_DATA, tables: [later] }).tables;
}
