import { perRole } from '../../domain/roles';
import type { Board, Section } from '../board';
import type { Figure } from '../cost';
import { possibleGivers } from '../role-counts';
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

/** For each figure of the cost: does plain counting show that it can't be lower? */
export const IS_LEAST_BY_COUNTING: Record<Figure, (board: Board) => boolean> = {
  silent: (board) =>
    isUnavoidable(board, board.cost.silent, (section) => (section.hasFixedPlayer ? 0 : 1)),
  empty: (board) => isUnavoidable(board, board.cost.empty, (section) => section.size),
  owed: ({ cost }) => cost.owed === 0,
  changes: ({ cost }) => cost.changes === 0,
  unevenness: (board) => possibleGivers(board).length === 0,
};
