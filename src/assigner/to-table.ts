import { countEmptySlots, type RotationTable, type Slot, type Turn } from '../domain/table';
import type { Board, Section } from './board';

function fillTurn(turn: Turn, sections: readonly Section[], oldSlots: readonly Slot[] = []): Turn {
  const unseated = new Map(
    sections.map(({ role, players }) => [role, new Set(players.map(({ id }) => id))]),
  );
  const seat = (slot: Slot, memberId: string | null | undefined): Slot =>
    slot.memberId === null && memberId && unseated.get(slot.role)?.delete(memberId)
      ? { role: slot.role, memberId }
      : slot;
  const slots = turn.slots
    .map((slot, position) => seat(slot, oldSlots[position]?.memberId))
    .map((slot) => seat(slot, unseated.get(slot.role)?.values().next().value));
  return { ...turn, slots };
}

/**
 * The table that `board` was made from, with the board's placements in its empty slots. Whoever
 * has the same place in `oldTurns` keeps their very slot.
 */
export function toTable(
  { table, sectionsIn }: Board,
  oldTurns: readonly Turn[] = [],
): RotationTable {
  const turns = table.turns.map((turn) =>
    fillTurn(turn, sectionsIn[turn.index] ?? [], oldTurns[turn.index]?.slots),
  );
  const state = countEmptySlots(turns) > 0 ? 'partial' : 'generated';
  return { ...table, turns, state, proof: undefined };
}
