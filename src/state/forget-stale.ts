import { ref } from 'valtio';
import type { RotationTable } from '../domain/table';
import type { Bookmark, Store } from './store';

/**
 * Tidies up after other copies have taken the place of some of the tables `before`. Their undo
 * histories go. A bookmark keeps what still fits, since a mended table arrives mid-festival.
 */
export function forgetStale(store: Store, before: readonly RotationTable[]): void {
  const unchanged = new Set(before);
  const histories = new Map(store.histories);
  for (const table of store.tables.filter((other) => !unchanged.has(other))) {
    histories.delete(table.id);
    const bookmark = store.bookmarks.get(table.id);
    if (bookmark)
      store.bookmarks = ref(new Map(store.bookmarks).set(table.id, fit(bookmark, table)));
  }
  store.histories = ref(histories);
}

function fit(bookmark: Bookmark, { turns, rules }: RotationTable): Bookmark {
  const turn = Math.min(bookmark.turn, turns.length - 1);
  const memberId = rules.memberIds.find((id) => id === bookmark.memberId);
  return { turn, memberId };
}
