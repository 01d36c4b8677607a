import { ref } from 'valtio';
import { withCurrentPairs } from '../domain/drafts';
import { MAX_LENGTH, MAX_TABLES } from '../domain/limits';
import { withSuffix } from '../domain/names';
import type { RotationTable } from '../domain/table';
import type { App, History, Store } from './store';

const UNDO_DEPTH = 100;
const NO_HISTORY: History = { past: [], future: [] };

export function findTable(store: Pick<Store, 'tables'>, id: string): RotationTable | undefined {
  return store.tables.find((table) => table.id === id);
}

export function historyOf(store: Pick<Store, 'histories'>, id: string): History {
  return store.histories.get(id) ?? NO_HISTORY;
}

export function hasRoomForTable(store: Pick<Store, 'tables'>): boolean {
  return store.tables.length < MAX_TABLES;
}

/** Adds `table` under a new id, as made just now. Ask `hasRoomForTable` first. */
export function addTable({ store, device }: App, table: RotationTable): RotationTable {
  const now = device.now().toISOString();
  const added = { ...table, id: device.newId(), createdAt: now, updatedAt: now };
  store.tables = ref([...store.tables, added]);
  return added;
}

export function duplicateTable(app: App, table: RotationTable, suffix: string): RotationTable {
  const title = withSuffix(table.title, suffix, MAX_LENGTH.title);
  return addTable(app, { ...withCurrentPairs(table, app.store), title });
}

/** Stores the next value of an existing table, as one step that can be undone. */
export function commitTable(app: App, next: RotationTable): void {
  const current = findTable(app.store, next.id);
  if (!current || current === next) return;
  const { past } = historyOf(app.store, next.id);
  moveTo(app, next, { past: [...past, current].slice(-UNDO_DEPTH), future: [] });
}

export function undo(app: App, id: string): void {
  const current = findTable(app.store, id);
  const { past, future } = historyOf(app.store, id);
  const previous = past[past.length - 1];
  if (!current || !previous) return;
  moveTo(app, previous, { past: past.slice(0, -1), future: [current, ...future] });
}

export function redo(app: App, id: string): void {
  const current = findTable(app.store, id);
  const { past, future } = historyOf(app.store, id);
  const [next, ...later] = future;
  if (!current || !next) return;
  moveTo(app, next, { past: [...past, current], future: later });
}

export function deleteTable({ store }: App, id: string): void {
  store.tables = ref(store.tables.filter((table) => table.id !== id));
  store.histories = ref(without(store.histories, id));
  store.bookmarks = ref(without(store.bookmarks, id));
}

/** Undoing counts as a change too, so that a copy shared before it is the older one. */
function moveTo({ store, device }: App, table: RotationTable, history: History): void {
  const changed = { ...table, updatedAt: device.now().toISOString() };
  store.tables = ref(store.tables.map((other) => (other.id === table.id ? changed : other)));
  store.histories = ref(new Map(store.histories).set(table.id, history));
}

function without<T>(map: ReadonlyMap<string, T>, key: string): Map<string, T> {
  return new Map([...map].filter(([other]) => other !== key));
}
