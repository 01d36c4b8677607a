import { reasonToLeave, type DroppedPin } from '../domain/pins';
import type { RotationTable } from '../domain/table';
import { firstPass } from './first-pass';
import type { Plan } from './plan';

export type ReplanRequest = Readonly<{ fromTurn: number; newcomerIds?: readonly string[] }>;

/** Mends `draft`, whose absences and people are already up to date, from one turn on. */
export function* replanTable(
  draft: RotationTable,
  { fromTurn }: ReplanRequest,
  seed: number,
): Generator<number, Plan> {
  const droppedPins: DroppedPin[] = [];
  const turns = draft.turns.map((turn) => ({
    ...turn,
    slots: turn.slots.map((slot) => {
      const { role, memberId } = slot;
      if (turn.index < fromTurn || memberId === null) return slot;
      const reason = reasonToLeave(draft, turn.index, memberId);
      if (reason && slot.pinned) droppedPins.push({ turn: turn.index, role, memberId, reason });
      return reason ? { role, memberId: null } : slot;
    }),
  }));
  const table = yield* firstPass({ ...draft, turns }, fromTurn, seed);
  return { table, droppedPins };
}
