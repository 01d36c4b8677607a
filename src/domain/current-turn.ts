import type { RotationTable } from './table';

/** The nearest turn that exists: a link can hold anything, and a table can shrink. */
export function nearestTurn({ turns }: RotationTable, turn: number): number {
  return Math.max(0, Math.min(Math.trunc(turn) || 0, turns.length - 1));
}

/**
 * Where a re-plan starts unless the organiser says otherwise: at the turn in view, but after the
 * one being played, since its players are already on the float. Every table starts out at its first
 * turn, so being there is no sign that the festival has begun.
 */
export function firstTurnToReplan(table: RotationTable, inView: number, current: number): number {
  const firstUnplayed = current > 0 ? current + 1 : 0;
  return nearestTurn(table, Math.max(inView, firstUnplayed));
}
