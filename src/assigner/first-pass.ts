import { finish } from '../domain/long-work';
import { mayPlay } from '../domain/rules';
import type { RotationTable } from '../domain/table';
import { createBoard, hasRoom, type Board, type Musician, type Section } from './board';
import type { Work } from './effort';
import { tryToEnter } from './steps';
import { toTable } from './to-table';

function lastTurnBefore({ roleIn }: Musician, turn: number): number {
  let last = turn - 1;
  while (last >= 0 && !roleIn[last]) last--;
  return last;
}

/** First who has played least for their time present, then least in this role, then longest ago. */
function rankCandidates(board: Board, { turn, role }: Section) {
  return board.skilledIn[role]
    .filter((musician) => mayPlay(musician, turn, role, board.rest))
    .map((musician) => ({
      musician,
      load: musician.played / musician.present,
      inRole: musician.timesOn[role],
      last: lastTurnBefore(musician, turn),
      lot: board.random(),
    }))
    .sort((a, b) => a.load - b.load || a.inRole - b.inRole || a.last - b.last || a.lot - b.lot);
}

/** Fills the table turn by turn, scarcest role first, and never looks back. */
export function* firstPass(board: Board): Work {
  for (const section of board.sections) {
    for (const { musician } of rankCandidates(board, section)) {
      if (!hasRoom(section)) break;
      tryToEnter(board, musician, section);
    }
    board.effort += 3 * board.musicians.length;
    yield;
  }
}

/** Fills the empty slots by this pass alone. It is what the search is measured against. */
export function firstTable(table: RotationTable, seed: number, fromTurn = 0): RotationTable {
  const board = createBoard(table, seed, fromTurn);
  finish(firstPass(board));
  return toTable(board);
}
