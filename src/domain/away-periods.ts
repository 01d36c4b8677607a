import { gradesAmong, type Grade } from './grades';
import type { Person } from './member';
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
    const period = periods.get(key) ?? { memberIds: [], from, to };
    period.memberIds.push(memberId);
    periods.set(key, period);
  }
  return [...periods.values()]
    .filter(({ from }) => from < turnCount)
    .map((period) => withinTable(period, turnCount));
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

/** The nearest period that fits a table which has been made shorter. */
export function withinTable(period: AwayPeriod, turnCount: number): AwayPeriod {
  const lastTurn = turnCount - 1;
  const to = period.to !== null && period.to < lastTurn ? period.to : null;
  return { ...period, from: Math.min(period.from, lastTurn), to };
}

/** The grades in which every one of `people` is among `memberIds`. */
export function wholeGrades(people: readonly Person[], memberIds: readonly string[]): Grade[] {
  const chosen = new Set(memberIds);
  const incomplete = gradesAmong(people.filter(({ id }) => !chosen.has(id)));
  return gradesAmong(people).filter((grade) => !incomplete.includes(grade));
}
