import type { Strings } from '../../i18n/strings';
import { LIMITS, type Refusal } from './app-file';

/** Why a file that came in can't be read. */
export function describeRefusal(refusal: Refusal, { files }: Strings): string {
  if (refusal.cause === 'tooLarge') return files.limits[refusal.limit](LIMITS[refusal.limit]);
  return files.causes[refusal.cause];
}

/** Why a file wasn't written. Here there is no sender to ask for a good copy. */
export function describeExportRefusal(refusal: Refusal, t: Strings): string {
  if (refusal.cause === 'damaged') return t.files.damagedData(refusal.detail);
  return describeRefusal(refusal, t);
}
