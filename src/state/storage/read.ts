import * as z from 'zod/mini';
import { keysOfKind, noteStored, type Disk } from './disk';
import { ENTRY_KINDS, type Entry } from './entries';
import { entryFromJson } from './entry-json';

/** A value that failed to load. It is `everything` when storage can't even say what it holds. */
export type Unreadable = Entry['kind'] | 'everything';

/** Reads each key that the app doesn't know yet: all at start-up, the failed ones on a retry. */
export async function readUnknownKeys(
  disk: Disk,
): Promise<{ entries: Entry[]; unreadable: Unreadable[] }> {
  const keys = await findUnknownKeys(disk).catch(() => null);
  if (!keys) return { entries: [], unreadable: ['everything'] };

  const results = await Promise.all(
    ENTRY_KINDS.flatMap((kind) =>
      keysOfKind(keys, kind).map((key) => readEntry(disk, key).catch(() => kind)),
    ),
  );
  return {
    entries: results.filter((result) => typeof result !== 'string'),
    unreadable: results.filter((result) => typeof result === 'string'),
  };
}

/** Rejects if a discard list can't be fetched, since old and new data can't be told apart then. */
async function findUnknownKeys({ storage, known, discardLists }: Disk): Promise<string[]> {
  const keys = await storage.getAllKeys();
  for (const key of keysOfKind(keys, 'discard')) {
    if (!discardLists.has(key)) discardLists.set(key, parseDiscardList(await storage.getItem(key)));
  }
  const discarded = new Set([...discardLists.values()].flat());
  return keys.filter((key) => !known.has(key) && !discarded.has(key));
}

/** A garbled list will never get better, so it discards nothing rather than hide everything. */
function parseDiscardList(json: string | null): string[] {
  try {
    return z.array(z.string()).parse(JSON.parse(json ?? ''));
  } catch {
    return [];
  }
}

async function readEntry(disk: Disk, key: string): Promise<Entry> {
  const entry = entryFromJson((await disk.storage.getItem(key)) ?? '');
  noteStored(disk, key, entry);
  return entry;
}
