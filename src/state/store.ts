import { proxy, ref } from 'valtio';
import type { Device } from '../device/device';
import type { Member } from '../domain/member';
import { defaultSettings, type Settings } from '../domain/settings';
import type { RotationTable } from '../domain/table';
import type { ReadResult } from '../formats/files/read-file';
import type { Unreadable } from './storage/read';

/** Where "Now and next" stands in one table, and whom a parent follows there. */
export type Bookmark = Readonly<{ turn: number; memberId?: string }>;

/** A table's earlier values, oldest first, and its undone ones, next to redo first. */
export type History = Readonly<{
  past: readonly RotationTable[];
  future: readonly RotationTable[];
}>;

/** The file that the Import sheet shows. */
type OpenedFile = Readonly<{
  id: string;
  /** Null while the file is being read. */
  result: ReadResult | null;
  /** From 0 to 1, once reading has lasted long enough to notice. */
  progress?: number;
}>;

/**
 * Each field holds an immutable value and is replaced whole. Wrap new values in `ref`, or valtio
 * proxies every slot of every table.
 */
export type Store = {
  loaded: boolean;
  members: readonly Member[];
  tables: readonly RotationTable[];
  settings: Settings;
  /** By table id. Saved on this phone, and never exported. */
  bookmarks: ReadonlyMap<string, Bookmark>;
  /** By table id. Not saved. */
  histories: ReadonlyMap<string, History>;
  /** The stored values that failed to load. They stay in storage, untouched. */
  unreadable: readonly Unreadable[];
  /** The banner about them was closed. It returns at the next start. */
  unreadableDismissed: boolean;
  /** The last attempt to save failed, so some changes exist only in memory. */
  saveFailed: boolean;
  openedFile: OpenedFile | null;
};

/** What every action works on. */
export type App = Readonly<{ store: Store; device: Device }>;

export function createStore(device: Pick<Device, 'language'>): Store {
  return proxy<Store>({
    loaded: false,
    members: ref([]),
    tables: ref([]),
    settings: ref(defaultSettings(device.language())),
    bookmarks: ref(new Map()),
    histories: ref(new Map()),
    unreadable: ref([]),
    unreadableDismissed: false,
    saveFailed: false,
    openedFile: null,
  });
}
