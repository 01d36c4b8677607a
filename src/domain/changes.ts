import { ROLES, type Role } from './roles';
import { sumOf } from './sum';
import type { RotationTable, Turn } from './table';

/** One member takes over from another. Null is an empty slot. */
export type Handover = Readonly<{ role: Role; from: string | null; to: string | null }>;

export type TurnChanges = Readonly<{ turn: Turn; handovers: readonly Handover[] }>;

/** The turns in which someone else plays. Moving between two slots of one role is no change. */
export function changesBetween(before: RotationTable, after: RotationTable): TurnChanges[] {
  return after.turns
    .map((turn) => ({
      turn,
      handovers: ROLES.flatMap((role) => handoversOf(role, before.turns[turn.index], turn)),
    }))
    .filter(({ handovers }) => handovers.length > 0);
}

export function countChanges(changes: readonly TurnChanges[]): number {
  return sumOf(changes, ({ handovers }) => handovers.length);
}

/** The turns in which a slot that was filled is left empty. */
export function turnsWithNewGaps(changes: readonly TurnChanges[]): number[] {
  return changes
    .filter(({ handovers }) => handovers.some(({ to }) => to === null))
    .map(({ turn }) => turn.index);
}

function handoversOf(role: Role, before: Turn | undefined, after: Turn): Handover[] {
  const had = playersOf(role, before);
  const has = playersOf(role, after);
  const off = had.filter((id) => !has.includes(id));
  const on = has.filter((id) => !had.includes(id));
  return Array.from({ length: Math.max(off.length, on.length) }, (_, i) => ({
    role,
    from: off[i] ?? null,
    to: on[i] ?? null,
  }));
}

function playersOf(role: Role, turn: Turn | undefined): string[] {
  const slots = turn?.slots.filter((slot) => slot.role === role) ?? [];
  return slots.flatMap(({ memberId }) => memberId ?? []);
}
