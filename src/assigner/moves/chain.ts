import { mayPlay, restReach } from '../../domain/rules';
import type { Board, Marked, Musician, Section, Step } from '../board';
import { isBetter } from '../cost';
import type { Work } from '../effort';
import { changesFor, checkpoint, enter, leave, mayMove, returnTo, type Checkpoint } from '../steps';

// A chain passes a vacancy along: A moves into it, B takes the place that A left, and so on, until
// someone takes a place without leaving one. Chains are tried shortest first. Each is played out
// on the board itself, so the rules and the cost judge the very table that it would leave.

/** An empty slot in `section`, in the table that `step` stands for. */
type Vacancy = { section: Section; step: Step | null; changes: number };

type Hunt = {
  readonly board: Board;
  readonly vacancies: Vacancy[];
  readonly marked: Marked[];
  best: Checkpoint;
};

function arriveAt(hunt: Hunt, place: Marked): void {
  const { cost } = hunt.board;
  place.reachedWith = cost.changes;
  hunt.marked.push(place);
  if (isBetter(cost, hunt.best.cost)) hunt.best = checkpoint(hunt.board);
}

function noteVacancy(hunt: Hunt, section: Section): void {
  arriveAt(hunt, section);
  hunt.vacancies.push({ section, step: hunt.board.lastStep, changes: hunt.board.cost.changes });
}

function giveUpEachTurn(hunt: Hunt, musician: Musician): void {
  const { board } = hunt;
  const { lastStep, cost } = board;
  arriveAt(hunt, musician);
  for (const section of musician.sectionIn) {
    if (!section || section.reachedWith <= cost.changes - changesFor(musician, section)) continue;
    leave(board, musician, section);
    noteVacancy(hunt, section);
    returnTo(board, lastStep);
  }
}

/** Tries everyone who is free for the vacancy, or would be if they left one turn nearby. */
function offerVacancy(hunt: Hunt, { section, step, changes }: Vacancy): void {
  const { board } = hunt;
  const { turn, role } = section;
  const firstNear = Math.max(turn - restReach(board.rest), 0);
  const lastNear = Math.min(turn + restReach(board.rest), board.sectionsIn.length - 1);
  returnTo(board, step);
  for (const musician of board.skilledIn[role]) {
    board.effort++;
    const onEntry = changes + changesFor(musician, section);
    if (onEntry < musician.reachedWith && mayPlay(musician, turn, role, board.rest)) {
      enter(board, musician, section);
      giveUpEachTurn(hunt, musician);
      returnTo(board, step);
      continue;
    }
    for (let near = firstNear; near <= lastNear; near++) {
      const from = musician.sectionIn[near];
      if (!from || from.reachedWith <= onEntry - changesFor(musician, from)) continue;
      if (!mayMove(board, musician, from, section)) continue;
      leave(board, musician, from);
      enter(board, musician, section);
      noteVacancy(hunt, from);
      returnTo(board, step);
    }
  }
}

/**
 * Looks for a chain that betters the table, from a section with room or from a musician who gives
 * up a turn. A failure leaves its marks, which spare the next hunts the same dead ends.
 */
export function* followChain(board: Board, start: Section | Musician): Work<boolean> {
  const { lastStep, cost } = board;
  if (start.reachedWith <= cost.changes) return false;
  const hunt: Hunt = { board, vacancies: [], marked: [], best: checkpoint(board) };
  const fillsGap = 'turn' in start;
  if (fillsGap) noteVacancy(hunt, start);
  else giveUpEachTurn(hunt, start);

  for (const vacancy of hunt.vacancies) {
    // Filling a gap is worth any number of changes, but no more than it takes.
    const spareChanges = hunt.best.cost.changes - vacancy.changes;
    const mayGain = hunt.best.step === lastStep ? fillsGap || spareChanges >= 0 : spareChanges > 0;
    if (!mayGain || vacancy.changes > vacancy.section.reachedWith) continue;
    offerVacancy(hunt, vacancy);
    yield;
  }

  returnTo(board, hunt.best.step);
  const succeeded = hunt.best.step !== lastStep;
  if (succeeded) clearMarks(hunt.marked);
  return succeeded;
}

export function clearMarks(places: readonly Marked[]): void {
  for (const place of places) place.reachedWith = Infinity;
}
