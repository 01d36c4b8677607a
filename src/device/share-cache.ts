import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

/** The receiving app may read a file long after the share sheet has closed. */
const KEEP_MILLISECONDS = 24 * 60 * 60 * 1000;

const shareCache = () => new Directory(Paths.cache, 'shared');

/** A folder for one file, so that a later file of the same name doesn't replace it. */
export function newShareFolder(): Directory {
  const folder = new Directory(shareCache(), `${Date.now()}-${randomUUID()}`);
  folder.create({ intermediates: true });
  return folder;
}

/** Shared files hold children's names, so they aren't left until the phone runs out of room. */
export function removeOldShares(): void {
  try {
    for (const folder of shareCache().list()) {
      const sharedAt = parseInt(folder.name, 10);
      if (Date.now() - sharedAt > KEEP_MILLISECONDS) folder.delete();
    }
  } catch {
    // Nothing was ever shared, or the phone has emptied its cache. Neither may stop the start.
  }
}
