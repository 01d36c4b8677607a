export const MAX_ROSTER_MEGABYTES = 5;
export const MAX_ROSTER_BYTES = MAX_ROSTER_MEGABYTES * 1024 * 1024;

/** Blank rows don't count. It leaves room for the most members, typed as several lines each. */
export const MAX_ROSTER_ROWS = 2000;

/** Why a file or a pasted text gave no list at all. */
export type RosterRefusal =
  'tooLarge' | 'oldWorkbook' | 'damaged' | 'notAList' | 'noNames' | 'unreadable';
