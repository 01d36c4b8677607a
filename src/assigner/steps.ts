import { mayPlay } from '../domain/rules';
import { hasRoom, rowOf, type Board, type Musician, type Section, type Step } from './board';
import { copyOf, isBetter, unevennessOf, type Cost } from './cost';

/** Puts the musician in if they are out and out if they are in, so that it is its own undo. */
function toggle(board: Board, musician: Musician, section: Section): void {
  const { cost, totals } = board;
  const { turn, role, players } = section;
  const enters = musician.sectionIn[turn] !== section;
  const change = enters ? 1 : -1;
  const others = enters ? players.length : players.length - 1;
  const otherTurns = enters ? musician.played : musician.played - 1;

  if (enters) players[others] = musician;
  else {
    const last = players.pop();
    if (last && last !== musician) players[players.indexOf(musician)] = last;
  }
  musician.sectionIn[turn] = enters ? section : null;
  musician.roleIn[turn] = enters ? role : null;
  musician.timesOn[role] += change;
  musician.played += change;

  totals.played += change;
  totals.squares += change * (2 * otherTurns + 1);
  totals.products += change * musician.present;
  if (others === 0 && !section.hasFixedPlayer) cost.silent -= change;
  cost.empty -= change;
  if (otherTurns < musician.due) cost.owed -= change;
  cost.changes += change * changesFor(musician, section);
  cost.unevenness = unevennessOf(totals);
  if (board.countsSameness) cost.sameness += 2 * change * musician.timesOn[role] - 1;
  board.effort += 2;
}

/** 1 if a re-plan would count this placement as a change, otherwise 0. */
export function changesFor({ oldRoleIn }: Musician, section: Section): number {
  return oldRoleIn && oldRoleIn[section.turn] !== section.role ? 1 : 0;
}

function takeStep(board: Board, musician: Musician, section: Section): void {
  const previous = board.lastStep;
  toggle(board, musician, section);
  board.lastStep = { previous, depth: previous ? previous.depth + 1 : 1, musician, section };
}

/** The caller has checked that there is room, and that the rules allow it. */
export const enter = takeStep;

export const leave = takeStep;

/** Enters if there is room and the rules allow it, and says whether it did. */
export function tryToEnter(board: Board, musician: Musician, section: Section): boolean {
  const allowed = hasRoom(section) && mayPlay(musician, section.turn, section.role, board.rest);
  if (allowed) enter(board, musician, section);
  return allowed;
}

/** Would the rules allow `to`, if the musician gave up `from`? */
export function mayMove(board: Board, musician: Musician, from: Section, to: Section): boolean {
  musician.roleIn[from.turn] = null;
  const allowed = mayPlay(musician, to.turn, to.role, board.rest);
  musician.roleIn[from.turn] = from.role;
  return allowed;
}

/** Brings back the table as it was after `target`: undoes up to the fork, then redoes from there. */
export function returnTo(board: Board, target: Step | null): void {
  while (board.lastStep !== target) {
    const current = board.lastStep;
    if (current && (!target || current.depth >= target.depth)) {
      toggle(board, current.musician, current.section);
      board.lastStep = current.previous;
    } else if (target) {
      returnTo(board, target.previous);
      toggle(board, target.musician, target.section);
      board.lastStep = target;
    }
  }
}

export type Checkpoint = Readonly<{ step: Step | null; cost: Cost }>;

export function checkpoint({ lastStep, cost }: Board): Checkpoint {
  return { step: lastStep, cost: copyOf(cost) };
}

/** An equal table is kept: wandering among equals is how the search finds a way down. */
export function undoIfWorse(board: Board, before: Checkpoint): void {
  if (isBetter(before.cost, board.cost)) returnTo(board, before.step);
}

export function clearBoard(board: Board): void {
  for (const musician of board.musicians) {
    for (const section of rowOf(musician)) leave(board, musician, section);
  }
}
