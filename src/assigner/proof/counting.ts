import { perRole } from '../../domain/roles';
import { surplusOf, type Board, type Section } from '../board';
import type { Figure } from '../cost';
import { shortfallsOf } from '../shortfalls';

function isUnavoidable(board: Board, gaps: number, slotsOf: (section: Section) => number): boolean {
  if (gaps === 0) return true;
  const slots = board.sectionsIn.map((sections) => {
    const byRole = perRole(() => 0);
    for (const section of sections) byRole[section.role] = slotsOf(section);
    return byRole;
  });
  board.effort += 30 * board.sections.length;
  return gaps <= shortfallsOf(board.musicians, slots, board.rest).leastEmpty;
}

/** No turn could be handed from anyone to anyone else to make the table fairer. */
function isWithinOneTurn(board: Board): boolean {
  const surpluses = board.musicians.map((musician) => surplusOf(board, musician));
  return Math.max(...surpluses) - Math.min(...surpluses) <= board.totals.present;
}

/** For each figure of the cost: does plain counting show that it can't be lower? */
export const IS_LEAST_BY_COUNTING: Record<Figure, (board: Board) => boolean> = {
  silent: (board) =>
    isUnavoidable(board, board.cost.silent, (section) => (section.hasFixedPlayer ? 0 : 1)),
  empty: (board) => isUnavoidable(board, board.cost.empty, (section) => section.size),
  owed: ({ cost }) => cost.owed === 0,
  changes: ({ cost }) => cost.changes === 0,
  unevenness: isWithinOneTurn,
};
