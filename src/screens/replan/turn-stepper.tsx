import type { Attendance } from '../../domain/attendance';
import { timeAndPlace } from '../../domain/line-up';
import type { RotationTable } from '../../domain/table';
import { useStore } from '../../state/app-context';
import { bookmarkOf } from '../../state/bookmark-actions';
import { Stepper } from '../../ui/stepper';
import { useStrings } from '../../ui/use-strings';

type Props = Pick<Attendance, 'kind' | 'fromTurn'> & {
  table: RotationTable;
  disabled: boolean;
  onChange(fromTurn: number): void;
};

/** Chooses the first turn to re-plan, and says how it stands to the one being played. */
export function TurnStepper({ table, kind, fromTurn, disabled, onChange }: Props) {
  const { day } = useStrings();
  const current = bookmarkOf(useStore(), table).turn;
  const turn = table.turns[fromTurn];

  function standing(): string {
    if (fromTurn < current) return day.replan.alreadyPlayed;
    if (fromTurn === 0) return day.replan.fromTheStart;
    return fromTurn === current ? day.replan.beingPlayed : day.replan.earlierStay;
  }

  return (
    <Stepper
      label={day[kind].fromTurn}
      hint={[turn && timeAndPlace(table, turn), standing()].filter(Boolean).join(' · ')}
      value={fromTurn}
      valueText={String(fromTurn + 1)}
      range={{ min: 0, max: table.turns.length - 1 }}
      disabled={disabled}
      onChange={onChange}
    />
  );
}
