import { exceedsBytes } from '../../formats/files/sizes';
import { noteStored, type Disk } from './disk';
import { nameOf, type Entry } from './entries';
import { entryToJson } from './entry-json';

/** Android writes a row of over 2 MiB without complaint, and then can't read it. Stay just under. */
const READABLE_BYTES = 2_050_000;

/** Makes storage hold `entries`, by writing those that changed. Tells whether all of it worked. */
export async function saveEntries(disk: Disk, entries: readonly Entry[]): Promise<boolean> {
  if (!(await succeeds(removeDiscarded(disk)))) return false;

  const keysByName = groupKeysByName(disk);
  const wanted = new Set(entries.map(nameOf));
  const deleted = [...keysByName].flatMap(([name, keys]) => (wanted.has(name) ? [] : keys));

  // Deleting comes first, to make room on a full phone. One failure doesn't hold up the rest.
  const results = [await succeeds(removeKeys(disk, deleted))];
  for (const entry of entries) {
    results.push(await succeeds(saveEntry(disk, entry, keysByName.get(nameOf(entry)) ?? [])));
  }
  return results.every(Boolean);
}

/**
 * Swaps everything known for `entries`, all or nothing. A discard list names the new keys while
 * they are being written, and then the old ones: that single write is the change-over.
 */
export async function replaceEntries(disk: Disk, entries: readonly Entry[]): Promise<boolean> {
  const listKey = disk.newKey('discard');
  const fresh = new Map(entries.map((entry) => [disk.newKey(entry.kind), entry]));
  const newKeys = [...fresh.keys()];
  const oldKeys = [...disk.known.keys()];
  try {
    await disk.storage.setItem(listKey, JSON.stringify(newKeys));
    for (const [key, entry] of fresh) await write(disk, key, entry);
    await disk.storage.setItem(listKey, JSON.stringify(oldKeys));
  } catch {
    disk.discardLists.set(listKey, newKeys);
    return false;
  }
  disk.discardLists.set(listKey, oldKeys);
  disk.known.clear();
  for (const [key, entry] of fresh) noteStored(disk, key, entry);
  return true;
}

async function removeDiscarded(disk: Disk): Promise<void> {
  for (const [listKey, keys] of disk.discardLists) {
    // A change-over that reported failure may have been written all the same, so set it straight.
    const json = JSON.stringify(keys);
    const stored = await disk.storage.getItem(listKey);
    if (stored !== null && stored !== json) await disk.storage.setItem(listKey, json);

    await removeKeys(disk, [...keys, listKey]);
    disk.discardLists.delete(listKey);
  }
}

/** There are spare keys when two copies were joined. They go once the joined value is safe. */
async function saveEntry(disk: Disk, entry: Entry, keys: readonly string[]): Promise<void> {
  const [key = disk.newKey(entry.kind), ...spareKeys] = keys;
  if (disk.known.get(key)?.value !== entry.value) {
    disk.known.set(key, { name: nameOf(entry), value: null });
    await write(disk, key, entry);
    noteStored(disk, key, entry);
  }
  await removeKeys(disk, spareKeys);
}

async function write({ storage }: Disk, key: string, entry: Entry): Promise<void> {
  const json = entryToJson(entry);
  if (exceedsBytes(json, READABLE_BYTES)) throw new Error(`${key} would be too large to read back`);
  await storage.setItem(key, json);
}

async function removeKeys({ storage, known }: Disk, keys: readonly string[]): Promise<void> {
  for (const key of keys) {
    await storage.removeItem(key);
    known.delete(key);
  }
}

/** Each name's keys, the oldest first. */
function groupKeysByName({ known }: Disk): Map<string, string[]> {
  const groups = new Map<string, string[]>();
  for (const [key, { name }] of known) {
    groups.set(name, [...(groups.get(name) ?? []), key].sort());
  }
  return groups;
}

function succeeds(work: Promise<void>): Promise<boolean> {
  return work.then(
    () => true,
    () => false,
  );
}
