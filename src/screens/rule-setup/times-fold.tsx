import { MINUTES_PER_TURN } from '../../domain/limits';
import { startTimeOf } from '../../domain/line-up';
import { DateField } from '../../ui/date-field';
import { Fold } from '../../ui/fold';
import { Stepper } from '../../ui/stepper';
import { useStrings } from '../../ui/use-strings';
import { toTiming, type TimeValues } from './form-values';

type Props = { times: TimeValues; turnCount: number; onChange(times: TimeValues): void };

export function TimesFold({ times, turnCount, onChange }: Props) {
  const { setup } = useStrings();
  const words = setup.times;
  const { start, minutesPerTurn } = times;
  const end = startTimeOf({ timing: toTiming(times) }, turnCount);
  const summary = start && end ? words.summary(start, end, minutesPerTurn) : setup.none;

  return (
    <Fold icon="time" title={words.title} summary={summary}>
      <DateField
        mode="time"
        label={words.start}
        hint={words.hint}
        value={start}
        onChange={(time) => onChange({ ...times, start: time })}
      />
      <Stepper
        label={words.minutesPerTurn}
        value={minutesPerTurn}
        range={MINUTES_PER_TURN}
        disabled={start === null}
        onChange={(minutes) => onChange({ ...times, minutesPerTurn: minutes })}
      />
    </Fold>
  );
}
