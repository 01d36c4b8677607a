import type { Device, KeyValueStorage } from '../../device/device';
import { nameOf, type Entry } from './entries';

/**
 * Storage, and what the app knows of it. The app changes only keys that it has read or has just
 * made up, which is why a value that failed to load can never be overwritten or deleted.
 */
export type Disk = Readonly<{
  storage: KeyValueStorage;
  /** By key: what was last read from it or written to it. Null after a write that failed. */
  known: Map<string, { name: string; value: Entry['value'] | null }>;
  /** By key: the lists of keys that no longer count, and are yet to be removed. */
  discardLists: Map<string, readonly string[]>;
  /** A key that has never been used. The keys of one kind sort from the oldest to the newest. */
  newKey(kind: Entry['kind'] | 'discard'): string;
}>;

export type DiskDevice = Pick<Device, 'storage' | 'now' | 'newId'>;

export function openDisk(device: DiskDevice): Disk {
  let lastTime = 0;
  return {
    storage: device.storage,
    known: new Map(),
    discardLists: new Map(),
    newKey(kind) {
      lastTime = Math.max(lastTime + 1, device.now().getTime());
      return `${kind}/${lastTime}-${device.newId()}`;
    },
  };
}

export function noteStored({ known }: Disk, key: string, entry: Entry): void {
  known.set(key, { name: nameOf(entry), value: entry.value });
}

export function keysOfKind(keys: readonly string[], kind: Entry['kind'] | 'discard'): string[] {
  return keys.filter((key) => key.startsWith(`${kind}/`)).sort();
}
