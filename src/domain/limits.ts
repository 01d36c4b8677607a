import type { Role } from './roles';

/** Both ends are allowed. */
export type Range = Readonly<{ min: number; max: number }>;

export const MAX_MEMBERS = 500;
export const MAX_TABLES = 300;
export const MAX_FILE_MEGABYTES = 64;

/** A table holds a copy of each balanced table's counts, and must fit in one stored value. */
export const MAX_BALANCED_TABLES = 10;

/** Room for the most that rules can ask for, and some more added by hand. */
export const MAX_SLOTS_PER_TURN = 32;

/** The longest texts, in code points. */
export const MAX_LENGTH = { name: 30, reading: 60, note: 500, title: 60, turnLabel: 20 } as const;

export const TURN_COUNT: Range = { min: 1, max: 60 };
export const MIN_REST: Range = { min: 0, max: 5 };
export const MAX_CONSECUTIVE: Range = { min: 1, max: 10 };
export const MINUTES_PER_TURN: Range = { min: 1, max: 120 };
export const REQUIRED: Readonly<Record<Role, Range>> = {
  bell: { min: 0, max: 10 },
  drum: { min: 0, max: 10 },
  largeDrum: { min: 0, max: 4 },
};
