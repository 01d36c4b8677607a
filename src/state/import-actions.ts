import { ref } from 'valtio';
import type { Device, IncomingFile } from '../device/device';
import { NO_DATA, type GroupData } from '../domain/group-data';
import { merge, receivedTable } from '../domain/merge';
import { defaultSettings } from '../domain/settings';
import type { RotationTable } from '../domain/table';
import { refuse, type Transfer } from '../formats/files/app-file';
import { readAppFile, type ReadResult } from '../formats/files/read-file';
import { MAX_FILE_BYTES } from '../formats/files/sizes';
import { forgetStale } from './forget-stale';
import { runInSlices, type Slicing } from './run-in-slices';
import type { SavingApp } from './storage/persistence';
import type { App } from './store';
import { findTable } from './table-actions';

/** When `saved` is false, the import is in memory only, and the banner offers Retry. */
export type ImportedTransfer = { saved: boolean; markedNames: readonly string[] };

/** Reads a file into `store.openedFile`, until another is opened or it is closed. It changes no data. */
export async function openFile({ store, device }: App, file: IncomingFile): Promise<void> {
  const id = device.newId();
  store.openedFile = ref({ id, result: null });
  const isCancelled = () => store.openedFile?.id !== id;
  const result = await readIncomingFile(device, file, {
    now: device.now,
    isCancelled,
    onProgress: (progress) => (store.openedFile = ref({ id, result: null, progress })),
  });
  if (!isCancelled()) store.openedFile = ref({ id, result });
}

/** Stops the reading, and lets go of what was read, which can be as large as all of the data. */
export function closeFile({ store }: App): void {
  store.openedFile = null;
}

async function readIncomingFile(
  device: Device,
  file: IncomingFile,
  slicing: Slicing,
): Promise<ReadResult | null> {
  if ((file.size ?? 0) > MAX_FILE_BYTES) {
    return refuse({ cause: 'tooLarge', limit: 'fileMegabytes' });
  }
  const bytes = await file.read().catch(() => null);
  if (!bytes) return refuse({ cause: 'unreachable' });
  return runInSlices(readAppFile(bytes, defaultSettings(device.language())), slicing);
}

/**
 * Adds a shared table, or puts it in place of the one with its id, and tells whether it is saved.
 * Before adding, ask `hasRoomForTable`.
 */
export function importTable(app: SavingApp, table: RotationTable): Promise<boolean> {
  const { members, tables } = app.store;
  const existing = findTable(app.store, table.id);
  const received = receivedTable(table, existing);
  return commit(app, {
    members,
    tables: existing
      ? tables.map((other) => (other === existing ? received : other))
      : [...tables, received],
  });
}

/** Ask `exceededLimit` of the merged data first. */
export async function mergeTransfer(
  app: SavingApp,
  transfer: GroupData,
): Promise<ImportedTransfer> {
  const merged = merge(app.store, transfer);
  return { saved: await commit(app, merged), markedNames: merged.markedNames };
}

/** Null when the new data couldn't be stored. Nothing has changed then. */
export async function replaceWithTransfer(
  { store, persistence }: SavingApp,
  transfer: Transfer,
): Promise<ImportedTransfer | null> {
  // Even among themselves, a file's members may have names that count as the same here.
  const { members, tables, markedNames } = merge(NO_DATA, transfer);
  const data = { members, tables, settings: transfer.settings, bookmarks: new Map() };
  if (!(await persistence.replace(data))) return null;
  store.histories = ref(new Map());
  return { saved: true, markedNames };
}

function commit({ store, persistence }: SavingApp, data: GroupData): Promise<boolean> {
  const before = store.tables;
  store.members = ref(data.members);
  store.tables = ref(data.tables);
  forgetStale(store, before);
  return persistence.save();
}
