import { ref } from 'valtio';
import type { ShareOutcome } from '../device/device';
import { calendarDayOf } from '../domain/calendar';
import { applyPlan } from '../domain/roster/apply';
import type { Entry } from '../domain/roster/entry';
import { planRoster } from '../domain/roster/plan';
import { MAX_ROSTER_BYTES } from '../domain/roster/refusal';
import { readRosterFile, refuse, type RosterResult } from '../formats/roster/read-roster';
import { writeRoster } from '../formats/roster/write-roster';
import { STRINGS } from '../i18n/strings';
import type { SavingApp } from './storage/persistence';
import type { App } from './store';

/** Null when the picker is cancelled. It changes no data. */
export async function pickRoster({ device }: App): Promise<RosterResult | null> {
  try {
    const file = await device.pickFile();
    if (!file) return null;
    if ((file.size ?? 0) > MAX_ROSTER_BYTES) return refuse('tooLarge');
    return await readRosterFile(await file.read());
  } catch {
    return refuse('unreadable');
  }
}

/** Takes the entries that need no answer, and tells whether the result is saved. */
export function importRoster(
  { store, device, persistence }: SavingApp,
  entries: readonly Entry[],
): Promise<boolean> {
  const plan = planRoster(entries, store.members);
  store.members = ref(applyPlan(store.members, plan, device.now().toISOString(), device.newId));
  return persistence.save();
}

export function shareRoster({ store, device }: App): Promise<ShareOutcome> {
  const t = STRINGS[store.settings.language];
  const name = t.roster.fileName(calendarDayOf(device.now()));
  return device.shareFile({ kind: 'csv', name, text: writeRoster(store.members, t) });
}
