import { createMemoryStorage, type MemoryStorage } from '../../dev/stand-ins/memory-storage';
import { createPersistence } from '../../src/state/storage/persistence';
import { createStore } from '../../src/state/store';
import { seedStorage, type Seed, type StoredData } from './stored-data';
import { createTestPhone } from './test-phone';

export type HeadlessApp = ReturnType<typeof appOn>;

export async function storageWith(seed: Seed, capacityBytes?: number): Promise<MemoryStorage> {
  const storage = createMemoryStorage({ capacityBytes });
  await seedStorage(storage, seed);
  return storage;
}

/** The app without its screens. It has loaded nothing yet, and saves only when told to. */
export function appOn(storage: MemoryStorage) {
  const phone = createTestPhone({ storage });
  const store = createStore(phone.device);
  return {
    phone,
    store,
    device: phone.device,
    persistence: createPersistence(store, phone.device),
  };
}

export async function startOn(storage: MemoryStorage): Promise<HeadlessApp> {
  const app = appOn(storage);
  await app.persistence.load();
  return app;
}

export function dataOf({ members, tables, settings, bookmarks }: StoredData): StoredData {
  return { members, tables, settings, bookmarks };
}

/** The key of the stored value that mentions `text`. */
export function keyHolding({ values }: MemoryStorage, text: string): string {
  const [key] = [...values].find(([, value]) => value.includes(text)) ?? [];
  if (!key) throw new Error(`No stored value mentions ${text}`);
  return key;
}
