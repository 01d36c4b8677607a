import { hasRoom, isSilent, rowOf, type Board, type Musician } from '../board';
import { leave, tryToEnter } from '../steps';

/**
 * Lifts the musician's whole row, and puts them in every gap that they can fill, silent roles
 * first. Starting from the earliest often fits in one more turn.
 */
export function repack(board: Board, musician: Musician): void {
  for (const section of rowOf(musician)) leave(board, musician, section);
  const gaps = board.sections.filter(hasRoom);
  for (const section of [...gaps.filter(isSilent), ...gaps]) tryToEnter(board, musician, section);
  board.effort += 2 * gaps.length;
}
