import { forgetStale } from './forget-stale';
import type { SavingApp } from './storage/persistence';
import type { App } from './store';

/** Reads what failed to load, joins it to the work done since, and saves whatever is unsaved. */
export async function retryStorage({ store, persistence }: SavingApp): Promise<void> {
  if (store.unreadable.length > 0) {
    const before = store.tables;
    await persistence.load();
    forgetStale(store, before);
  }
  await persistence.save();
}

export function dismissUnreadable({ store }: App): void {
  store.unreadableDismissed = true;
}
