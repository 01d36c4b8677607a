import { ref } from 'valtio';
import { nearestTurn } from '../domain/current-turn';
import type { RotationTable } from '../domain/table';
import type { Bookmark, Store } from './store';

/**
 * Tidies up after other copies have taken the place of some of the tables `before`. Their undo
 * histories go. A bookmark keeps what still fits, since a mended table arrives mid-festival.
 */
export function forgetStale(store: Store, before: readonly RotationTable[]): void {
  const unchanged = new Set(before);
  const replaced = store.tables.filter((table) => !unchanged.has(table));
  const histories = new Map(store.histories);
  const bookmarks = new Map(store.bookmarks);
  for (const table of replaced) {
    histories.delete(table.id);
    const bookmark = bookmarks.get(table.id);
    if (bookmark) bookmarks.set(table.id, fit(bookmark, table));
  }
  store.histories = ref(histories);
  // A new map would be saved even if it held the same bookmarks.
  if (replaced.some(({ id }) => bookmarks.has(id))) store.bookmarks = ref(bookmarks);
}

function fit(bookmark: Bookmark, table: RotationTable): Bookmark {
  return {
    turn: nearestTurn(table, bookmark.turn),
    memberId: table.rules.memberIds.find((id) => id === bookmark.memberId),
  };
}
