import { mayPlay } from '../domain/rules';
import {
  hasRoom,
  isSilent,
  rowOf,
  type Board,
  type Musician,
  type Section,
  type Step,
} from './board';
import { copyOf, isBetter, unevennessOf, type Cost } from './cost';

/** Adds a placement to the running cost, or takes it off. Call it while the musician is out. */
function account(board: Board, musician: Musician, section: Section, sign: 1 | -1): void {
  const { cost, totals } = board;
  totals.played += sign;
  // When a count goes from n to n + 1, its square grows by 2n + 1.
  totals.squares += sign * (2 * musician.played + 1);
  totals.products += sign * musician.present;

  if (isSilent(section)) cost.silent -= sign;
  cost.empty -= sign;
  if (musician.played < musician.due) cost.owed -= sign;
  cost.changes += sign * changesFor(musician, section);
  cost.unevenness = unevennessOf(totals);
  if (board.countsSameness) cost.sameness += sign * (2 * musician.timesOn[section.role] + 1);
  board.effort += 2;
}

function putIn(board: Board, musician: Musician, section: Section): void {
  const { turn, role, players } = section;
  account(board, musician, section, 1);
  players.push(musician);
  musician.sectionIn[turn] = section;
  musician.roleIn[turn] = role;
  musician.timesOn[role]++;
  musician.played++;
}

function takeOut(board: Board, musician: Musician, section: Section): void {
  const { turn, role, players } = section;
  // Their order doesn't matter, and this is much quicker than a splice on Hermes.
  const last = players.pop();
  if (last && last !== musician) players[players.indexOf(musician)] = last;
  musician.sectionIn[turn] = null;
  musician.roleIn[turn] = null;
  musician.timesOn[role]--;
  musician.played--;
  account(board, musician, section, -1);
}

/** 1 if a re-plan would count this placement as a change, otherwise 0. */
export function changesFor({ oldRoleIn }: Musician, section: Section): number {
  return oldRoleIn && oldRoleIn[section.turn] !== section.role ? 1 : 0;
}

/** Describes a step without taking it, which costs next to nothing. `goTo` can take it later. */
export function stepAfter(
  previous: Step | null,
  musician: Musician,
  action: Step['action'],
  section: Section,
): Step {
  return { previous, depth: previous ? previous.depth + 1 : 1, musician, action, section };
}

/** The caller has checked that there is room, and that the rules allow it. */
export function enter(board: Board, musician: Musician, section: Section): void {
  putIn(board, musician, section);
  board.lastStep = stepAfter(board.lastStep, musician, 'enters', section);
}

export function leave(board: Board, musician: Musician, section: Section): void {
  takeOut(board, musician, section);
  board.lastStep = stepAfter(board.lastStep, musician, 'leaves', section);
}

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

/** Sets up the table that `target` stands for: undoes back to the last shared step, then goes on. */
export function goTo(board: Board, target: Step | null): void {
  while (board.lastStep !== target) {
    const current = board.lastStep;
    if (current && (!target || current.depth >= target.depth)) {
      const undo = current.action === 'enters' ? takeOut : putIn;
      undo(board, current.musician, current.section);
      board.lastStep = current.previous;
    } else if (target) {
      goTo(board, target.previous);
      const redo = target.action === 'enters' ? putIn : takeOut;
      redo(board, target.musician, target.section);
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
  if (isBetter(before.cost, board.cost)) goTo(board, before.step);
}

export function clearBoard(board: Board): void {
  for (const musician of board.musicians) {
    for (const section of rowOf(musician)) leave(board, musician, section);
  }
}
