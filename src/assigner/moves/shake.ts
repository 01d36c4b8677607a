import { hasRoom, type Board } from '../board';
import type { Work } from '../effort';
import { pick } from '../random';
import { changesFor, checkpoint, undoIfWorse } from '../steps';
import { exchange } from './exchange';
import { forceIn } from './force-in';
import { repair } from './repair';

/** In a re-plan, brings back the old table's placements over a random stretch of turns. */
function* restoreStretch(board: Board): Work {
  const anyTurn = () => pick(board.sections, board.random)?.turn ?? 0;
  const ends = [anyTurn(), anyTurn()];
  for (const section of board.sectionsIn.slice(Math.min(...ends), Math.max(...ends) + 1).flat()) {
    for (const musician of board.skilledIn[section.role]) {
      if (changesFor(musician, section) === 0) forceIn(board, musician, section);
    }
    board.effort += board.musicians.length / 4;
    yield;
  }
}

/** Puts anyone anywhere. Half the time, that is into a gap. */
function intrude(board: Board): void {
  const { sections, random } = board;
  const gap = random() < 0.5 ? pick(sections.filter(hasRoom), random) : undefined;
  const section = gap ?? pick(sections, random);
  const musician = section && pick(board.skilledIn[section.role], random);
  const move = random() < 0.5 ? forceIn : exchange;
  if (section && musician) move(board, musician, section);
}

/** Upsets the table at random and repairs it, and keeps the result unless it is worse. */
export function* shake(board: Board): Work {
  const before = checkpoint(board);
  const restores = board.cost.changes > 0 && board.random() < 0.5;
  if (restores) yield* restoreStretch(board);
  if (!restores || board.random() < 0.5) intrude(board);
  yield* repair(board, before.cost);
  undoIfWorse(board, before);
}
