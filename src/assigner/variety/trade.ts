import { mayPlay } from '../../domain/rules';
import type { Board, Musician, Section } from '../board';
import { enter, leave } from '../steps';

/** Both step out before either is asked, so that two who are kept apart can trade. */
function mayTrade({ rest }: Board, a: Musician, ofA: Section, b: Musician, ofB: Section): boolean {
  a.roleIn[ofA.turn] = null;
  b.roleIn[ofB.turn] = null;
  const allowed = mayPlay(a, ofB.turn, ofB.role, rest) && mayPlay(b, ofA.turn, ofA.role, rest);
  a.roleIn[ofA.turn] = ofA.role;
  b.roleIn[ofB.turn] = ofB.role;
  return allowed;
}

/** Each takes the other's place, if the rules allow it. Nobody's count of turns changes. */
export function tryToTrade(
  board: Board,
  a: Musician,
  ofA: Section,
  b: Musician,
  ofB: Section,
): boolean {
  board.effort++;
  if (a === b || !mayTrade(board, a, ofA, b, ofB)) return false;
  leave(board, a, ofA);
  leave(board, b, ofB);
  enter(board, a, ofB);
  enter(board, b, ofA);
  return true;
}
