import { addMinutes, type TimeOfDay } from './calendar';
import type { Person } from './member';
import { sortPeople } from './names';
import { remembered } from './remember';
import { ROLES, type Role } from './roles';
import type { RotationTable, RuleSet, Slot, Turn } from './table';
import { includesTurn } from './turn-ranges';

const sortedSnapshot = remembered((people: readonly Person[]) => sortPeople(people));

/** The table's people, in the order that lists show them. */
export function peopleOf(table: RotationTable): readonly Person[] {
  return sortedSnapshot(table.memberSnapshot);
}

/** A role's slots in one turn. `position` is the slot's place in `turn.slots`. */
export type RoleGroup = { role: Role; slots: (Slot & { position: number })[] };

/** The turn's slots by role, without the roles that have none. */
export function roleGroups(turn: Turn): RoleGroup[] {
  const slots = turn.slots.map((slot, position) => ({ ...slot, position }));
  return ROLES.map((role) => ({ role, slots: slots.filter((slot) => slot.role === role) })).filter(
    (group) => group.slots.length > 0,
  );
}

export function awayIds({ absences = [] }: RuleSet, turn: number): Set<string> {
  const current = absences.filter((absence) => includesTurn(absence, turn));
  return new Set(current.map((absence) => absence.memberId));
}

/** Those who are there for the turn but don't play in it. */
export function restingIds(rules: RuleSet, turn: Turn): string[] {
  const playing = new Set(turn.slots.map((slot) => slot.memberId));
  const away = awayIds(rules, turn.index);
  return rules.memberIds.filter((id) => !playing.has(id) && !away.has(id));
}

export type Placement = { turn: Turn; role: Role };

/** Every turn that one member plays, in order. */
export function placementsOf(table: RotationTable, memberId: string): Placement[] {
  return table.turns.flatMap((turn) =>
    turn.slots.filter((slot) => slot.memberId === memberId).map(({ role }) => ({ turn, role })),
  );
}

/** When a turn starts, or null for a table without times. */
export function startTimeOf(
  { timing }: Pick<RotationTable, 'timing'>,
  turn: number,
): TimeOfDay | null {
  return timing ? addMinutes(timing.start, turn * timing.minutesPerTurn) : null;
}

/** A turn's time and place, such as "18:30 神社前". Empty when it has neither. */
export function timeAndPlace(table: Pick<RotationTable, 'timing'>, turn: Turn): string {
  return [startTimeOf(table, turn.index), turn.label].filter(Boolean).join(' ');
}
