import { hardestPace } from '../../domain/rules';
import type { Board } from '../board';
import { compareFullness } from '../cost';
import type { Work } from '../effort';
import { checkpoint, clearBoard, goTo, tryToEnter } from '../steps';
import { fillGaps } from './repair';

/**
 * The teams of one stint and its pause can always follow one another again. So this takes them from
 * a random place and repeats them all through, which spreads what went well there to every turn.
 */
export function* repeatTeams(board: Board): Work {
  const { sectionsIn, random } = board;
  const { stint, pause } = hardestPace(board.rest);
  const period = Math.min(stint + pause, sectionsIn.length);
  const from = Math.floor(random() * (sectionsIn.length - period + 1));
  const firstTeam = Math.floor(random() * period);
  const teams = sectionsIn
    .slice(from, from + period)
    .map((sections) => new Map(sections.map(({ role, players }) => [role, [...players]])));

  const before = checkpoint(board);
  clearBoard(board);
  for (const section of board.sections) {
    const team = teams[(firstTeam + section.turn) % period];
    for (const musician of team?.get(section.role) ?? []) tryToEnter(board, musician, section);
    yield;
  }
  yield* fillGaps(board);
  // Evening such a table out again is a lot of work, which only a fuller table is worth.
  if (compareFullness(board.cost, before.cost) >= 0) goTo(board, before.step);
}
