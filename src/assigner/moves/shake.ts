import { hasRoom, type Board } from '../board';
import type { Work } from '../effort';
import { pick } from '../random';
import { checkpoint, undoIfWorse } from '../steps';
import { exchange } from './exchange';
import { forceIn } from './force-in';
import { repair } from './repair';
import { repeatTeams } from './repeat-teams';

const CHANCE_OF_REPEATING_TEAMS = 1 / 3;

/** Puts anyone anywhere, by either of two moves. Half the time, that is into a gap. */
function intrude(board: Board): void {
  const { sections, random } = board;
  const gap = random() < 1 / 2 ? pick(sections.filter(hasRoom), random) : undefined;
  const section = gap ?? pick(sections, random);
  const musician = section && pick(board.skilledIn[section.role], random);
  const move = random() < 1 / 2 ? forceIn : exchange;
  if (section && musician) move(board, musician, section);
}

/** Upsets the table at random and repairs it, and keeps the result unless it is worse. */
export function* shake(board: Board): Work {
  const before = checkpoint(board);
  // Repeating teams only ever fills gaps, and would undo a re-plan's work on few changes.
  const mayRepeatTeams = before.cost.empty > 0 && before.cost.changes === 0;
  if (mayRepeatTeams && board.random() < CHANCE_OF_REPEATING_TEAMS) yield* repeatTeams(board);
  else intrude(board);
  yield* repair(board, before.cost);
  undoIfWorse(board, before);
}
