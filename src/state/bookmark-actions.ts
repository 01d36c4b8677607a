import { ref } from 'valtio';
import { nearestTurn } from '../domain/current-turn';
import type { RotationTable } from '../domain/table';
import type { App, Bookmark, Store } from './store';

export function bookmarkOf(store: Pick<Store, 'bookmarks'>, table: RotationTable): Bookmark {
  const bookmark = store.bookmarks.get(table.id);
  return { ...bookmark, turn: nearestTurn(table, bookmark?.turn ?? 0) };
}

export function changeBookmark(
  { store }: App,
  table: RotationTable,
  changes: Partial<Bookmark>,
): void {
  const bookmark = { ...bookmarkOf(store, table), ...changes };
  store.bookmarks = ref(new Map(store.bookmarks).set(table.id, bookmark));
}
