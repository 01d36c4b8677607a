import { ref } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import type { Stop } from '../../device/device';
import type { App, Store } from '../store';
import { openDisk, type DiskDevice } from './disk';
import { joinEntries, toEntries, type SavedData } from './entries';
import { readUnknownKeys } from './read';
import { replaceEntries, saveEntries } from './write';

export const SAVE_DELAY_MS = 300;

const SAVED_FIELDS = ['members', 'tables', 'settings', 'bookmarks'] as const;

export type Persistence = Readonly<{
  /** Joins to the store whatever storage holds that isn't loaded yet. It is also the Retry. */
  load(): Promise<void>;
  /** Writes what changed, now. Tells whether everything is saved. */
  save(): Promise<boolean>;
  /** Swaps the data in storage and then in the store. If it fails, neither has changed. */
  replace(data: SavedData): Promise<boolean>;
}>;

/** What an action works on if it has to wait for storage. */
export type SavingApp = App & Readonly<{ persistence: Persistence }>;

export function createPersistence(store: Store, device: DiskDevice): Persistence {
  const disk = openDisk(device);
  const defaults = store.settings;
  const enqueue = createQueue();

  function currentEntries() {
    const { members, tables, settings, bookmarks } = store;
    const chosen = settings === defaults ? undefined : settings;
    return toEntries({ members, tables, settings: chosen, bookmarks });
  }

  function show(data: SavedData) {
    store.members = ref(data.members);
    store.tables = ref(data.tables);
    store.settings = ref(data.settings ?? defaults);
    store.bookmarks = ref(data.bookmarks);
  }

  async function load() {
    const { entries, unreadable } = await readUnknownKeys(disk);
    if (entries.length > 0) show(joinEntries([...entries, ...currentEntries()]));
    store.unreadable = ref(unreadable);
    store.loaded = true;
  }

  async function save() {
    const saved = await saveEntries(disk, currentEntries());
    store.saveFailed = !saved;
    return saved;
  }

  async function replace(data: SavedData) {
    const replaced = await replaceEntries(disk, toEntries(data));
    if (replaced) show(data);
    // Either way, one of the two sets is left over, and saving removes it.
    await save();
    return replaced;
  }

  return {
    load: () => enqueue(load),
    save: () => enqueue(save),
    replace: (data) => enqueue(() => replace(data)),
  };
}

/** Loads, and from then on saves shortly after each change, and at once when the app is left. */
export function startSaving({ store, device, persistence }: SavingApp): Stop {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveSoon() {
    clearTimeout(timer);
    timer = setTimeout(persistence.save, SAVE_DELAY_MS);
  }

  void persistence.load();
  const stops = [
    ...SAVED_FIELDS.map((field) => subscribeKey(store, field, saveSoon, true)),
    device.onLeaveForeground(persistence.save),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Runs tasks one after another, so that nothing is written during a load or a replace. */
function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
