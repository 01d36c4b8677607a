import type { Member } from '../../domain/member';
import { mergeCopies, mergeMembers } from '../../domain/merge';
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

/**
 * Puts entries together, oldest first. Two copies of the same thing are joined as Merge does.
 * A lone copy stays the very same value, so that it isn't written again.
 */
export function joinEntries(entries: readonly Entry[]): SavedData {
  let members: readonly Member[] | undefined;
  let settings: Settings | undefined;
  let bookmarks: SavedData['bookmarks'] | undefined;
  const tables = new Map<string, RotationTable>();

  for (const { kind, value } of entries) {
    if (kind === 'members') members = members ? mergeMembers(members, value).members : value;
    if (kind === 'table') {
      const earlier = tables.get(value.id);
      tables.set(value.id, earlier ? mergeCopies(earlier, value) : value);
    }
    if (kind === 'settings') settings = value;
    if (kind === 'bookmarks') bookmarks = bookmarks ? new Map([...bookmarks, ...value]) : value;
  }
  return {
    members: members ?? [],
    tables: [...tables.values()],
    settings,
    bookmarks: bookmarks ?? new Map(),
  };
}
