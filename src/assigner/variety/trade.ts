import type { Role } from '../../domain/roles';
import type { Board, Musician, Section } from '../board';
import { enter, leave, mayMove } from '../steps';

/** Each takes the other's place, if the rules allow it. Nobody's count of turns changes. */
export function tryToTrade(
  board: Board,
  a: Musician,
  ofA: Section,
  b: Musician,
  ofB: Section,
): boolean {
  board.effort++;
  if (a === b || !mayMove(board, a, ofA, ofB) || !mayMove(board, b, ofB, ofA)) return false;
  leave(board, a, ofA);
  leave(board, b, ofB);
  enter(board, a, ofB);
  enter(board, b, ofA);
  return true;
}

/** Half of what sameness falls by when someone switches role in one turn. */
export function mixGain({ timesOn }: Musician, from: Role, to: Role): number {
  if (from === to) return 0;
  const times = timesOn[from];
  return times > 0 ? times - timesOn[to] - 1 : -Infinity;
}
