import type { Absence } from './table';

/**
 * Absences as an organiser plans them: several members away for the same turns. A `to` of null is
 * "until the end", which stays true when turns are added.
 */
export type AwayPeriod = Readonly<{
  memberIds: readonly string[];
  from: number;
  to: number | null;
}>;

export function toAwayPeriods(absences: readonly Absence[], turnCount: number): AwayPeriod[] {
  const periods = new Map<string, AwayPeriod & { memberIds: string[] }>();
  for (const { memberId, from, to } of absences) {
    const key = `${from}-${to}`;
    const period = periods.get(key) ?? { memberIds: [], from, to: to < turnCount - 1 ? to : null };
    period.memberIds.push(memberId);
    periods.set(key, period);
  }
  return [...periods.values()];
}

/** Leaves out whatever lies past the last turn. */
export function toAbsences(periods: readonly AwayPeriod[], turnCount: number): Absence[] {
  const lastTurn = turnCount - 1;
  return periods
    .filter(({ from }) => from <= lastTurn)
    .flatMap(({ memberIds, from, to }) =>
      memberIds.map((memberId) => ({ memberId, from, to: Math.min(to ?? lastTurn, lastTurn) })),
    );
}
