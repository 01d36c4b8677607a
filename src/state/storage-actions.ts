import { forgetStale } from './forget-stale';
import type { SavingApp } from './storage/persistence';
import type { App } from './store';

/**
 * Reads what failed to load, joins it to the work done since, and saves whatever is unsaved.
 * Tells whether that helped at all.
 */
export async function retryStorage({ store, persistence }: SavingApp): Promise<boolean> {
  const { tables, unreadable, saveFailed } = store;
  if (unreadable.length > 0) {
    await persistence.load();
    forgetStale(store, tables);
  }
  const saved = await persistence.save();
  return (saveFailed && saved) || store.unreadable.length < unreadable.length;
}

export function dismissUnreadable({ store }: App): void {
  store.unreadableDismissed = true;
}
