import type { Step } from '../../domain/roster/plan';
import { Badge } from '../../ui/badge';
import { useStrings } from '../../ui/use-strings';

const LOOKS = {
  ask: { tone: 'problem', icon: 'problem' },
  update: { tone: 'accent', icon: 'edit' },
  add: { tone: 'accent', icon: 'add' },
  unchanged: { tone: 'plain', icon: 'check' },
  leftOut: { tone: 'plain', icon: 'subtract' },
} as const;

/** What happens to a row, or with a count, to how many rows. */
export function StepBadge({ kind, count }: { kind: Step['kind']; count?: number }) {
  const { steps, tally } = useStrings().roster;
  const text = count === undefined ? steps[kind] : tally(steps[kind], count);
  return <Badge {...LOOKS[kind]} text={text} />;
}
