import { mayPlay, restReach } from '../../domain/rules';
import type { Board, Musician, Section, Step } from '../board';
import { isBetter } from '../cost';
import type { Work } from '../effort';
import { changesFor, checkpoint, enter, goTo, mayMove, stepAfter, type Checkpoint } from '../steps';

// A chain passes a vacancy along: A moves into it, B takes the place that A left, and so on, until
// someone takes a place without leaving one. Chains are tried shortest first. Each is played out
// on the board itself, so the rules and the cost judge the very table that it would leave.

/** An empty slot in `section`, in the table that `step` stands for, which has so many `changes`. */
type Vacancy = { section: Section; step: Step | null; changes: number };

/**
 * By index, the fewest changes with which a chain has reached each section and musician. Only a
 * chain with fewer may come again. A new table has no changes, so there each is reached once.
 */
type Reached = { sections: number[]; musicians: number[] };

/** The search for one chain. */
type Hunt = Readonly<{ board: Board; vacancies: Vacancy[]; reached: Reached }> & {
  best: Checkpoint;
};

export function nothingReached({ sections, musicians }: Board): Reached {
  return { sections: sections.map(() => Infinity), musicians: musicians.map(() => Infinity) };
}

function keepIfBest(hunt: Hunt): void {
  if (isBetter(hunt.board.cost, hunt.best.cost)) hunt.best = checkpoint(hunt.board);
}

function addVacancy({ vacancies, reached }: Hunt, vacancy: Vacancy): void {
  reached.sections[vacancy.section.index] = vacancy.changes;
  vacancies.push(vacancy);
}

function giveUpEachTurn(hunt: Hunt, musician: Musician): void {
  const { lastStep, cost } = hunt.board;
  const { sections, musicians } = hunt.reached;
  musicians[musician.index] = cost.changes;
  for (const section of musician.sectionIn) {
    if (!section) continue;
    const changes = cost.changes - changesFor(musician, section);
    if (changes >= (sections[section.index] ?? Infinity)) continue;
    addVacancy(hunt, { section, step: stepAfter(lastStep, musician, 'leaves', section), changes });
  }
}

/** Tries everyone who is free for the vacancy, or would be if they left one turn nearby. */
function offerVacancy(hunt: Hunt, { section, step, changes }: Vacancy): void {
  const { board } = hunt;
  const { sections, musicians } = hunt.reached;
  const { turn, role } = section;
  const firstNear = Math.max(turn - restReach(board.rest), 0);
  const lastNear = Math.min(turn + restReach(board.rest), board.sectionsIn.length - 1);
  goTo(board, step);
  keepIfBest(hunt);
  for (const musician of board.skilledIn[role]) {
    const onEntry = changes + changesFor(musician, section);
    const isNew = onEntry < (musicians[musician.index] ?? Infinity);
    if (isNew && mayPlay(musician, turn, role, board.rest)) {
      enter(board, musician, section);
      keepIfBest(hunt);
      giveUpEachTurn(hunt, musician);
      goTo(board, step);
      continue;
    }
    for (let near = firstNear; near <= lastNear; near++) {
      const from = musician.sectionIn[near];
      if (!from) continue;
      const onMoving = onEntry - changesFor(musician, from);
      if (onMoving >= (sections[from.index] ?? Infinity)) continue;
      if (!mayMove(board, musician, from, section)) continue;
      const left = stepAfter(step, musician, 'leaves', from);
      const moved = stepAfter(left, musician, 'enters', section);
      addVacancy(hunt, { section: from, step: moved, changes: onMoving });
    }
  }
  board.effort += board.skilledIn[role].length;
}

/**
 * Looks for a chain that betters the table, from a section with room or from a musician who gives
 * up a turn, and says whether it found one. If not, it adds all that it reached to `deadEnds`.
 */
export function* followChain(
  board: Board,
  start: Section | Musician,
  deadEnds: Reached,
): Work<boolean> {
  const { lastStep, cost } = board;
  const fillsGap = 'turn' in start;
  const failedWith = (fillsGap ? deadEnds.sections : deadEnds.musicians)[start.index] ?? Infinity;
  if (failedWith <= cost.changes) return false;

  const reached = { sections: deadEnds.sections.slice(), musicians: deadEnds.musicians.slice() };
  const hunt: Hunt = { board, vacancies: [], reached, best: checkpoint(board) };
  if (fillsGap) addVacancy(hunt, { section: start, step: lastStep, changes: cost.changes });
  else giveUpEachTurn(hunt, start);

  // The list grows while it is gone through.
  for (const vacancy of hunt.vacancies) {
    // Filling a gap is worth any number of changes, but no more than it takes.
    const spareChanges = hunt.best.cost.changes - vacancy.changes;
    const mayGain = hunt.best.step === lastStep ? fillsGap || spareChanges >= 0 : spareChanges > 0;
    const isOvertaken = vacancy.changes !== reached.sections[vacancy.section.index];
    if (!mayGain || isOvertaken) continue;
    offerVacancy(hunt, vacancy);
    yield;
  }

  goTo(board, hunt.best.step);
  const found = hunt.best.step !== lastStep;
  if (!found) Object.assign(deadEnds, reached);
  return found;
}
