import { hasRoom, type Board } from '../board';
import type { Work } from '../effort';
import { pick } from '../random';
import { changesFor, checkpoint, undoIfWorse } from '../steps';
import { exchange } from './exchange';
import { forceIn } from './force-in';
import { repair } from './repair';
import { repeatTeams } from './repeat-teams';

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
  const gap = random() < 1 / 2 ? pick(sections.filter(hasRoom), random) : undefined;
  const section = gap ?? pick(sections, random);
  const musician = section && pick(board.skilledIn[section.role], random);
  const move = random() < 1 / 2 ? forceIn : exchange;
  if (section && musician) move(board, musician, section);
}

function* upset(board: Board): Work {
  const { cost, random } = board;
  if (cost.changes > 0 && random() < 1 / 2) {
    yield* restoreStretch(board);
    if (random() < 1 / 2) intrude(board);
  } else if (cost.changes === 0 && cost.empty > 0 && random() < 1 / 3) {
    yield* repeatTeams(board);
  } else {
    intrude(board);
  }
}

/** Upsets the table at random and repairs it, and keeps the result unless it is worse. */
export function* shake(board: Board): Work {
  const before = checkpoint(board);
  yield* upset(board);
  yield* repair(board, before.cost);
  undoIfWorse(board, before);
}
