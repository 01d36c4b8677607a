import { isInTurn, mayPlay } from '../../domain/rules';
import type { Board, Musician, Section } from '../board';
import { pick } from '../random';
import { enter, leave, mayMove, tryToEnter } from '../steps';
import { oustKeptApart, restFor } from './force-in';

/** Fills the vacancy with the musician, or with someone in its turn whose role they can take. */
function joinTurn(board: Board, musician: Musician, vacant: Section): void {
  oustKeptApart(board, musician, vacant.turn);
  if (tryToEnter(board, musician, vacant)) return;
  for (const section of board.sectionsIn[vacant.turn] ?? []) {
    if (!mayPlay(musician, section.turn, section.role, board.rest)) continue;
    const mover = section.players.find((player) => mayMove(board, player, section, vacant));
    if (!mover) continue;
    leave(board, mover, section);
    enter(board, mover, vacant);
    enter(board, musician, section);
    return;
  }
}

/**
 * The musician takes someone's place in `section`, and hands them any turns too near it. They hand
 * back any too near those, and so on: the two exchange the shortest stretch that leaves both rested.
 */
export function exchange(board: Board, musician: Musician, section: Section): void {
  const partner = pick(section.players, board.random);
  if (!partner || isInTurn(musician, section.turn) || musician.awayIn[section.turn]) return;

  leave(board, partner, section);
  const handOvers = [{ place: section, giver: partner, taker: musician }];
  for (const { place, giver, taker } of handOvers) {
    for (const left of restFor(board, taker, place)) {
      handOvers.push({ place: left, giver: taker, taker: giver });
    }
  }
  for (const { place, taker } of handOvers) joinTurn(board, taker, place);
  board.effort += 14 * handOvers.length;
}
