import { isInTurn, isTooTired, restReach } from '../../domain/rules';
import { hasRoom, type Board, type Musician, type Section } from '../board';
import { pick } from '../random';
import { leave, tryToEnter } from '../steps';

/** Takes the musician out of nearby turns until they are rested for `section`, and gives those. */
export function restFor(board: Board, musician: Musician, { turn, role }: Section): Section[] {
  const reach = restReach(board.rest);
  const left: Section[] = [];
  while (isTooTired(musician, turn, role, board.rest)) {
    const nearby = musician.sectionIn.slice(Math.max(0, turn - reach), turn + reach + 1);
    const section = pick(nearby.filter(Boolean), board.random);
    if (!section) break;
    leave(board, musician, section);
    left.push(section);
  }
  return left;
}

/** Takes whoever the musician is kept apart from out of the turn. */
export function oustKeptApart(board: Board, musician: Musician, turn: number): void {
  for (const other of musician.keptApartFrom) {
    if (!isInTurn(other, turn)) continue;
    for (const section of board.sectionsIn[turn] ?? []) {
      const ousted = section.players.find((player) => player === other);
      if (ousted) leave(board, ousted, section);
    }
  }
}

/** Puts the musician in, and takes out whatever is in the way, unless that is fixed. */
export function forceIn(board: Board, musician: Musician, section: Section): void {
  const { turn, players } = section;
  const held = musician.sectionIn[turn];
  if (musician.awayIn[turn] || held === section) return;

  if (held) leave(board, musician, held);
  oustKeptApart(board, musician, turn);
  restFor(board, musician, section);
  const ousted = hasRoom(section) ? undefined : pick(players, board.random);
  if (ousted) leave(board, ousted, section);
  tryToEnter(board, musician, section);
}
