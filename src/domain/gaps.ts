import { ROLES, type Role } from './roles';
import type { RotationTable } from './table';

export type RoleGaps = Readonly<{ role: Role; turns: readonly number[] }>;

/** The turns in which each role has an empty slot, without the roles that have none. */
export function gapsOf({ turns }: RotationTable): RoleGaps[] {
  return ROLES.map((role) => ({
    role,
    turns: turns
      .filter(({ slots }) => slots.some((slot) => slot.role === role && slot.memberId === null))
      .map(({ index }) => index),
  })).filter((gaps) => gaps.turns.length > 0);
}

export type GapCause = 'unfillable' | 'noneFound' | 'edited';

/** What can truthfully be said of a table's gaps. A table without a proof was changed by hand. */
export function causeOfGaps({ proof }: RotationTable): GapCause {
  if (!proof) return 'edited';
  return proof.fullest ? 'unfillable' : 'noneFound';
}
