import type { AwayPeriod } from '../../domain/away-periods';
import { startTimeOf } from '../../domain/line-up';
import type { Timing } from '../../domain/table';
import { Section } from '../../ui/card';
import { ChoiceChips } from '../../ui/chip';
import { Stepper } from '../../ui/stepper';
import { useStrings } from '../../ui/use-strings';

export type AwayRange = Pick<AwayPeriod, 'from' | 'to'>;

const KINDS = ['leavesEarly', 'arrivesLate', 'stepsOut'] as const;

type Kind = (typeof KINDS)[number];

/** A likely range of each kind, so that the steppers have little way to go. */
export function usualRange(kind: Kind, turnCount: number): AwayRange {
  const middle = Math.floor(turnCount / 2);
  if (kind === 'arrivesLate') return { from: 0, to: Math.floor(turnCount / 5) };
  return { from: middle, to: kind === 'leavesEarly' ? null : middle };
}

function kindOf({ from, to }: AwayRange): Kind {
  if (to === null) return 'leavesEarly';
  return from === 0 ? 'arrivesLate' : 'stepsOut';
}

type Props = {
  range: AwayRange;
  turnCount: number;
  timing?: Timing;
  onChange(range: AwayRange): void;
};

export function AwayTurns({ range, turnCount, timing, onChange }: Props) {
  const words = useStrings().setup.away;
  const lastTurn = turnCount - 1;
  const { from, to } = range;
  const leavesAt = startTimeOf({ timing }, from);
  const backAt = to === null ? null : startTimeOf({ timing }, to + 1);

  function change(first: number, last: number) {
    onChange({ from: first, to: last < lastTurn ? last : null });
  }

  return (
    <Section title={words.when}>
      <ChoiceChips
        label={words.when}
        options={KINDS}
        labelOf={(kind) => words.kinds[kind]}
        value={kindOf(range)}
        onChange={(kind) => kind !== kindOf(range) && onChange(usualRange(kind, turnCount))}
      />
      <Stepper
        label={words.from}
        hint={leavesAt ? words.leavesAt(leavesAt) : undefined}
        value={from}
        valueText={String(from + 1)}
        range={{ min: 0, max: lastTurn }}
        onChange={(first) => change(first, Math.max(first, to ?? lastTurn))}
      />
      <Stepper
        label={words.to}
        hint={backAt ? words.backAt(backAt) : undefined}
        value={to ?? lastTurn}
        valueText={to === null ? words.end : String(to + 1)}
        range={{ min: from, max: lastTurn }}
        onChange={(last) => change(from, last)}
      />
    </Section>
  );
}
