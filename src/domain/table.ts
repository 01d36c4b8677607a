import type { CalendarDay, TimeOfDay } from './calendar';
import type { Person } from './member';
import type { Role } from './roles';
import { sumOf } from './sum';

/** Two member ids. Either may be someone who isn't in this table: the pair is kept for later ones. */
export type ForbiddenPair = readonly [string, string];

/** A member misses the turns `from` to `to`, both included. */
export type Absence = Readonly<{ memberId: string; from: number; to: number }>;

/** How many turns of one table a member played, and for how many they were there. */
export type Tally = Readonly<{ memberId: string; played: number; present: number }>;

/** Another table to balance with. Its tallies are copied, since that table may not be on the phone. */
export type BalancedTable = Readonly<{ tableId: string; title: string; tallies: readonly Tally[] }>;

export type RuleSet = Readonly<{
  turnCount: number;
  required: Readonly<Record<Role, number>>;
  minRest: number;
  /** Matters only when `minRest` is 0. */
  maxConsecutive: number;
  memberIds: readonly string[];
  forbiddenPairs: readonly ForbiddenPair[];
  absences?: readonly Absence[];
  balanceWith?: readonly BalancedTable[];
}>;

export type Slot = Readonly<{
  role: Role;
  memberId: string | null;
  /** Regenerating and re-planning keep a pinned slot's member where they are. */
  pinned?: boolean;
}>;

export type Turn = Readonly<{
  /** Counts from 0. People see turns from 1. */
  index: number;
  slots: readonly Slot[];
  /** A place or a short note, such as 神社前. */
  label?: string;
}>;

export type Timing = Readonly<{ start: TimeOfDay; minutesPerTurn: number }>;

/** What the assigner proved of the table that it made. An edit withdraws it. */
type Proof = Readonly<{ fullest: boolean; fairest: boolean }>;

export const TABLE_SOURCES = ['local', 'imported'] as const;
export const TABLE_STATES = ['generated', 'edited', 'partial'] as const;

/** An immutable value: every change makes a new table. */
export type RotationTable = Readonly<{
  id: string;
  title: string;
  eventDate: CalendarDay | null;
  timing?: Timing;
  rules: RuleSet;
  turns: readonly Turn[];
  /** Exactly the people in `rules.memberIds`. */
  memberSnapshot: readonly Person[];
  source: (typeof TABLE_SOURCES)[number];
  state: (typeof TABLE_STATES)[number];
  proof?: Proof;
  createdAt: string;
  updatedAt: string;
}>;

/** Where a slot is: `table.turns[turn].slots[slot]`. */
export type SlotAddress = Readonly<{ turn: number; slot: number }>;

export function countEmptySlots(turns: readonly Turn[]): number {
  return sumOf(turns, ({ slots }) => slots.filter((slot) => slot.memberId === null).length);
}

export function hasPins({ turns }: RotationTable): boolean {
  return turns.some(({ slots }) => slots.some((slot) => slot.pinned));
}
