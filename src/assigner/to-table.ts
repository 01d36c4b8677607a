import { countEmptySlots, type RotationTable, type Slot, type Turn } from '../domain/table';
import type { Board, Section } from './board';

function fillTurn(turn: Turn, sections: readonly Section[], oldSlots: readonly Slot[] = []): Turn {
  const slots = turn.slots.slice();
  for (const { role, players } of sections) {
    const newIds: string[] = [];
    for (const { id } of players) {
      const oldPlace = oldSlots.findIndex((slot) => slot.role === role && slot.memberId === id);
      if (oldPlace < 0) newIds.push(id);
      else slots[oldPlace] = { role, memberId: id };
    }
    for (const memberId of newIds) {
      const freePlace = slots.findIndex((slot) => slot.role === role && slot.memberId === null);
      slots[freePlace] = { role, memberId };
    }
  }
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
