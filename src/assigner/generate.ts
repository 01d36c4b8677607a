import { carryPins } from '../domain/pins';
import { ROLES } from '../domain/roles';
import type { RotationTable, Slot, Turn } from '../domain/table';
import { firstPass } from './first-pass';
import type { Plan } from './plan';

function emptyTurns({ rules, turns }: RotationTable): Turn[] {
  const slots = ROLES.flatMap((role) =>
    new Array<Slot>(rules.required[role]).fill({ role, memberId: null }),
  );
  return Array.from({ length: rules.turnCount }, (_, index) => {
    const label = turns[index]?.label;
    return label ? { index, slots, label } : { index, slots };
  });
}

/**
 * Makes new turns for the rules and people of `draft`, keeping the labels and pins of its old ones.
 * Yields its progress, from 0 to 1, after each slice of work.
 */
export function* generateTable(draft: RotationTable, seed: number): Generator<number, Plan> {
  const { turns, droppedPins } = carryPins(draft, emptyTurns(draft));
  const table = yield* firstPass({ ...draft, turns }, 0, seed);
  return { table, droppedPins };
}
