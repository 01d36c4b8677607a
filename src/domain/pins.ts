import { awayIds } from './line-up';
import type { Role } from './roles';
import type { RotationTable, Slot, Turn } from './table';

export type DroppedPin = Readonly<{
  turn: number;
  role: Role;
  memberId: string;
  reason: 'memberAway' | 'memberGone' | 'slotGone';
}>;

type PinnedTurns = { turns: Turn[]; droppedPins: DroppedPin[] };

/** Why a member can't stay in a turn, not even by override, or null if they can. */
function reasonToLeave(
  { rules }: RotationTable,
  turn: number,
  memberId: string,
): DroppedPin['reason'] | null {
  if (!rules.memberIds.includes(memberId)) return 'memberGone';
  return awayIds(rules, turn).has(memberId) ? 'memberAway' : null;
}

/** Copies the pins of `table` into `emptyTurns`, which may differ in number and in their slots. */
export function carryPins(table: RotationTable, emptyTurns: readonly Turn[]): PinnedTurns {
  const turns = emptyTurns.map((turn) => ({ ...turn, slots: [...turn.slots] }));
  const droppedPins: DroppedPin[] = [];
  for (const { index: turn, slots } of table.turns) {
    const newSlots: Slot[] = turns[turn]?.slots ?? [];
    for (const { role, memberId, pinned } of slots) {
      if (!pinned || memberId === null) continue;
      const free = newSlots.findIndex((slot) => slot.role === role && slot.memberId === null);
      const reason = reasonToLeave(table, turn, memberId) ?? (free < 0 ? 'slotGone' : null);
      if (reason) droppedPins.push({ turn, role, memberId, reason });
      else newSlots[free] = { role, memberId, pinned };
    }
  }
  return { turns, droppedPins };
}

/** The table's own turns, with everything but the pins cleared from `fromTurn` on. */
export function keepPinsFrom(table: RotationTable, fromTurn: number): PinnedTurns {
  const droppedPins: DroppedPin[] = [];
  const keepIfPinned = (slot: Slot, turn: number): Slot => {
    const { role, memberId, pinned } = slot;
    if (pinned && memberId !== null) {
      const reason = reasonToLeave(table, turn, memberId);
      if (!reason) return slot;
      droppedPins.push({ turn, role, memberId, reason });
    }
    return { role, memberId: null };
  };
  const turns = table.turns.map((turn) =>
    turn.index < fromTurn
      ? turn
      : { ...turn, slots: turn.slots.map((slot) => keepIfPinned(slot, turn.index)) },
  );
  return { turns, droppedPins };
}
