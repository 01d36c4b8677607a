import { finish } from '../domain/long-work';
import { isInTurn, mayPlay } from '../domain/rules';
import type { RotationTable } from '../domain/table';
import { createBoard, hasRoom, type Board, type Musician, type Section } from './board';
import type { Work } from './effort';
import { shuffled } from './random';
import { enter } from './steps';
import { toTable } from './to-table';

/** Whoever has played least for their time present, then least in this role, then comes first. */
function nextPlayer(board: Board, queue: readonly Musician[], { turn, role }: Section) {
  let next: Musician | undefined;
  let leastLoad = Infinity;
  let leastInRole = Infinity;
  for (const musician of queue) {
    const load = musician.played / musician.present;
    const isAhead = load === leastLoad ? musician.timesOn[role] < leastInRole : load < leastLoad;
    if (isAhead && mayPlay(musician, turn, role, board.rest)) {
      next = musician;
      leastLoad = load;
      leastInRole = musician.timesOn[role];
    }
  }
  return next;
}

function fillSection(board: Board, queue: readonly Musician[], section: Section): void {
  const skilled = queue.filter(({ canPlay }) => canPlay[section.role]);
  while (hasRoom(section)) {
    const musician = nextPlayer(board, skilled, section);
    if (!musician) break;
    enter(board, musician, section);
  }
  board.effort += queue.length;
}

/** Fills the table turn by turn, scarcest role first, and never looks back. */
export function* firstPass(board: Board): Work {
  // Who played longest ago stands first: each turn's players go to the back, in an order by lot.
  let queue = shuffled(board.musicians, board.random);
  for (const [turn, sections] of board.sectionsIn.entries()) {
    for (const section of sections) fillSection(board, queue, section);
    const playing = queue.filter((musician) => isInTurn(musician, turn));
    const waiting = queue.filter((musician) => !isInTurn(musician, turn));
    queue = waiting.concat(shuffled(playing, board.random));
    yield;
  }
}

/** Fills the empty slots by this pass alone. It is what the search is measured against. */
export function firstTable(table: RotationTable, seed: number, fromTurn = 0): RotationTable {
  const board = createBoard(table, seed, fromTurn);
  finish(firstPass(board));
  return toTable(board);
}
