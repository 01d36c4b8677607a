import { fairShare } from '../domain/fair-share';
import { keepPinsFrom } from '../domain/pins';
import { toPlayers } from '../domain/players';
import { sumOf } from '../domain/sum';
import { countEmptySlots, type RotationTable } from '../domain/table';
import { createBoard, type Board, type Musician } from './board';
import { inSlices } from './effort';
import type { Plan } from './plan';
import { search, type Goal } from './search';
import { tryToEnter } from './steps';
import { toTable } from './to-table';

export type ReplanRequest = Readonly<{ fromTurn: number; newcomerIds?: readonly string[] }>;

const GOAL: Goal = {
  figures: ['silent', 'empty', 'owed', 'changes'],
  patience: { effort: 500_000, rounds: 20 },
  // Longer than for a new table, since no proof tells when the fairest has been found.
  idleMoves: 16,
};

/** Puts everyone back where they were, as far as the rules allow. Any other place is a change. */
function restoreOldTable(board: Board, { memberSnapshot, rules, turns }: RotationTable): void {
  const oldRows = toPlayers(memberSnapshot, rules, turns);
  for (const musician of board.musicians) {
    const oldRoleIn = oldRows.get(musician.id)?.roleIn ?? [];
    musician.oldRoleIn = oldRoleIn;
    for (const section of board.sections) {
      if (oldRoleIn[section.turn] === section.role) tryToEnter(board, musician, section);
    }
  }
}

/** A newcomer is due their fair share of the remaining turns, rounded, and at least one. */
function promiseShares(
  board: Board,
  draft: RotationTable,
  { fromTurn, newcomerIds = [] }: ReplanRequest,
): void {
  const remaining = draft.turns.slice(fromTurn);
  const filled = sumOf(remaining, ({ slots }) => slots.length) - countEmptySlots(remaining);
  const presenceOf = ({ awayIn }: Musician) =>
    awayIn.slice(fromTurn).filter((away) => !away).length;
  const everyonePresent = sumOf(board.musicians, presenceOf);
  for (const newcomer of board.musicians.filter(({ id }) => newcomerIds.includes(id))) {
    const share = Math.max(1, Math.round(fairShare(filled, presenceOf(newcomer), everyonePresent)));
    const pinned = newcomer.roleIn.slice(fromTurn).filter(Boolean).length;
    const owed = Math.max(0, share - pinned);
    newcomer.due = newcomer.played + owed;
    board.cost.owed += owed;
  }
}

/**
 * Mends `draft`, whose absences and people are already up to date, from one turn on. What the
 * search proves holds only beside the turns already played, so the table doesn't carry it.
 */
export function* replanTable(
  draft: RotationTable,
  request: ReplanRequest,
  seed: number,
): Generator<number, Plan> {
  const { turns, droppedPins } = keepPinsFrom(draft, request.fromTurn);
  const board = createBoard({ ...draft, turns }, seed, request.fromTurn);
  promiseShares(board, draft, request);
  restoreOldTable(board, draft);
  yield* inSlices(board, search(board, GOAL));

  const table = toTable(board, draft.turns);
  const staysEdited = draft.state === 'edited' && table.state !== 'partial';
  return { table: staysEdited ? { ...table, state: 'edited' } : table, droppedPins };
}
