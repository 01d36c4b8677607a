import { randomUUID } from 'node:crypto';
import { createMemoryStorage, type MemoryStorage } from '../../dev/stand-ins/memory-storage';
import type { Settings } from '../../src/domain/settings';
import { createPersistence } from '../../src/state/storage/persistence';
import { createStore, type Store } from '../../src/state/store';
import { LONG_AGO } from './builders';

export type StoredData = Pick<Store, 'members' | 'tables' | 'settings' | 'bookmarks'>;
export type Seed = Partial<Omit<StoredData, 'settings'>> & { settings?: Partial<Settings> };

/** Works on a copy, so that a test's planned failures and its count of calls see only the app. */
function openCopyOf({ values }: MemoryStorage) {
  const storage = createMemoryStorage({ values });
  const store = createStore({ language: () => 'en' });
  const device = { storage, now: () => new Date(LONG_AGO), newId: randomUUID };
  return { storage, store, persistence: createPersistence(store, device) };
}

/** Fills `storage` as an earlier run of the app would have. */
export async function seedStorage(storage: MemoryStorage, seed: Seed): Promise<void> {
  const { members = [], tables = [], bookmarks = new Map() } = seed;
  const copy = openCopyOf(storage);
  const settings = seed.settings && { ...copy.store.settings, ...seed.settings };
  const seeded = await copy.persistence.replace({ members, tables, settings, bookmarks });
  if (!seeded) throw new Error('The seed does not fit in storage');
  copy.storage.values.forEach((value, key) => storage.values.set(key, value));
}

/** What the app would show if it were started on `storage` now. */
export async function storedData(storage: MemoryStorage): Promise<StoredData> {
  const { store, persistence } = openCopyOf(storage);
  await persistence.load();
  const { members, tables, settings, bookmarks } = store;
  return { members, tables, settings, bookmarks };
}
