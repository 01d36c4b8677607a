import { carryPins } from '../domain/pins';
import { ROLES } from '../domain/roles';
import type { RotationTable, Slot, Turn } from '../domain/table';
import { createBoard, type Board } from './board';
import { inSlices, type Work } from './effort';
import { firstPass } from './first-pass';
import type { Plan } from './plan';
import { search, type Goal } from './search';
import { toTable } from './to-table';
import { mixRoles } from './variety/mix-roles';
import { shortenWaits } from './variety/shorten-waits';

const GOAL: Goal = {
  figures: ['silent', 'empty', 'unevenness'],
  patience: { effort: 1_000_000, rounds: 20 },
  idleMoves: 6,
};

function emptyTurns({ rules, turns }: RotationTable): Turn[] {
  const slots = ROLES.flatMap((role) =>
    new Array<Slot>(rules.required[role]).fill({ role, memberId: null }),
  );
  return Array.from({ length: rules.turnCount }, (_, index) => {
    const label = turns[index]?.label;
    return label ? { index, slots, label } : { index, slots };
  });
}

function* solve(board: Board): Work<RotationTable> {
  yield* firstPass(board);
  const unproved = yield* search(board, GOAL);
  yield* mixRoles(board);
  yield* shortenWaits(board);
  return {
    ...toTable(board),
    proof: { fullest: !unproved.includes('empty'), fairest: unproved.length === 0 },
  };
}

/**
 * Makes new turns for the rules and people of `draft`, keeping the labels and pins of its old ones.
 * Yields its progress, from 0 to 1, after each slice of work.
 */
export function* generateTable(draft: RotationTable, seed: number): Generator<number, Plan> {
  const { turns, droppedPins } = carryPins(draft, emptyTurns(draft));
  const board = createBoard({ ...draft, turns }, seed);
  return { table: yield* inSlices(board, solve(board)), droppedPins };
}
