import { toAbsences, toAwayPeriods, type AwayPeriod } from '../../domain/away-periods';
import type { CalendarDay, TimeOfDay } from '../../domain/calendar';
import type { TableDetails } from '../../domain/drafts';
import type { BalancedTable, RotationTable, RuleSet, Timing } from '../../domain/table';

const USUAL_MINUTES_PER_TURN = 10;

export type RuleValues = Omit<RuleSet, 'absences' | 'balanceWith'> & {
  awayPeriods: readonly AwayPeriod[];
  balanceWith: readonly BalancedTable[];
};

export type TimeValues = { start: TimeOfDay | null; minutesPerTurn: number };

export type FormValues = {
  title: string;
  eventDate: CalendarDay | null;
  times: TimeValues;
  rules: RuleValues;
};

export function toFormValues({ title, eventDate, timing, rules }: RotationTable): FormValues {
  const { absences = [], balanceWith = [], ...others } = rules;
  return {
    title,
    eventDate,
    times: timing ?? { start: null, minutesPerTurn: USUAL_MINUTES_PER_TURN },
    rules: { ...others, balanceWith, awayPeriods: toAwayPeriods(absences, rules.turnCount) },
  };
}

export function toTiming({ start, minutesPerTurn }: TimeValues): Timing | undefined {
  return start === null ? undefined : { start, minutesPerTurn };
}

export function toDetails({ title, eventDate, times }: FormValues): TableDetails {
  return { title: title.trim(), eventDate, timing: toTiming(times) };
}

export function toRules({ awayPeriods, balanceWith, ...others }: RuleValues): RuleSet {
  const absences = toAbsences(awayPeriods, others.turnCount);
  return {
    ...others,
    ...(absences.length > 0 && { absences }),
    ...(balanceWith.length > 0 && { balanceWith }),
  };
}

export function sameDetails(a: FormValues, b: FormValues): boolean {
  return JSON.stringify(toDetails(a)) === JSON.stringify(toDetails(b));
}

/** Unticking a member and ticking them again changes their place in the list, but no rule. */
export function sameRules(a: RuleValues, b: RuleValues): boolean {
  const asText = (values: RuleValues) =>
    JSON.stringify({ ...toRules(values), memberIds: [...values.memberIds].sort() });
  return a === b || asText(a) === asText(b);
}
