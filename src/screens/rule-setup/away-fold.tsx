import { useState } from 'react';
import { wholeGrades, withinTable, type AwayPeriod } from '../../domain/away-periods';
import { startTimeOf } from '../../domain/line-up';
import { peopleAmong, type Person } from '../../domain/member';
import type { Timing } from '../../domain/table';
import type { Strings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Fold } from '../../ui/fold';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { AwaySheet } from './away-sheet';
import { usualRange } from './away-turns';
import { namesText } from './names';
import { RemovableRow } from './removable-row';

type Day = { turnCount: number; timing?: Timing };

type Props = Day & {
  /** Those who take part. */
  people: readonly Person[];
  periods: readonly AwayPeriod[];
  onChange(periods: readonly AwayPeriod[]): void;
};

export function AwayFold({ people, periods, onChange, ...day }: Props) {
  const t = useStrings();
  const words = t.setup.away;
  const [edited, setEdited] = useState<AwayPeriod | null>(null);
  const takingPart = new Set(people.map(({ id }) => id));
  const shown = periods.filter(({ memberIds }) => memberIds.some((id) => takingPart.has(id)));
  const awayIds = shown.flatMap(({ memberIds }) => memberIds);
  const awayCount = peopleAmong(people, awayIds).length;

  function add() {
    setEdited({ memberIds: [], ...usualRange('leavesEarly', day.turnCount) });
  }

  function keep(period: AwayPeriod) {
    const isNew = periods.every((other) => other !== edited);
    if (isNew) onChange([...periods, period]);
    else onChange(periods.map((other) => (other === edited ? period : other)));
    setEdited(null);
  }

  return (
    <Fold
      icon="left"
      title={words.title}
      summary={awayCount > 0 ? words.summary(awayCount) : t.setup.none}
    >
      <Text variant="detail" color="muted">
        {words.hint}
      </Text>
      {shown.map((period, index) => (
        <RemovableRow
          key={index}
          title={whoText(period, people, t)}
          detail={whenText(period, day, t)}
          onEdit={() => setEdited(period)}
          onRemove={() => onChange(periods.filter((other) => other !== period))}
        />
      ))}
      <Button icon="add" label={words.add} onPress={add} />
      {edited && (
        <AwaySheet
          {...day}
          period={withinTable(edited, day.turnCount)}
          people={people}
          onDone={keep}
          onClose={() => setEdited(null)}
        />
      )}
    </Fold>
  );
}

/** A whole grade goes by the grade's name, unless it is only one person. */
function whoText({ memberIds }: AwayPeriod, people: readonly Person[], t: Strings): string {
  const away = peopleAmong(people, memberIds);
  const grades = wholeGrades(people, memberIds).filter(
    (grade) => away.filter((person) => person.grade === grade).length > 1,
  );
  const others = away.filter(({ grade }) => !grades.includes(grade));
  const parts = [...grades.map((grade) => t.common.grades[grade]), namesText(others, t)];
  return t.common.list(parts.filter(Boolean));
}

function whenText(period: AwayPeriod, day: Day, t: Strings): string {
  const words = t.setup.away;
  if (period.from >= day.turnCount) return words.afterLastTurn;
  const { from, to } = withinTable(period, day.turnCount);
  const turns = to === null ? words.untilTheEnd(from) : words.turns(from, to);
  const start = startTimeOf(day, from);
  const end = startTimeOf(day, to === null ? day.turnCount : to + 1);
  return start && end ? words.withTimes(turns, start, end) : turns;
}
