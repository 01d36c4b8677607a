import { answerNameColumn, asks } from '../../domain/roster/answers';
import type { Step } from '../../domain/roster/plan';
import { Button } from '../../ui/button';
import { waitOutDoubleTap } from '../../ui/double-tap';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useStrings } from '../../ui/use-strings';
import type { ChangeEntries } from './use-draft';

type Props = { steps: readonly Step[]; onChange: ChangeEntries };

/** Asks once for the whole list which column has the names, with one row as the example. */
export function NameChoice({ steps, onChange }: Props) {
  const { question, hint } = useStrings().roster.nameColumn;
  const asked = steps.filter((step) => asks(step, 'whichName'));
  const example = asked
    .map(({ entry }) => entry.doubts.whichName)
    .find((namings) => namings?.every(({ name }) => name !== ''));
  if (!example || asked.length < 2) return null;

  async function choose(position: number) {
    // Other answers take these buttons' place, and a second tap would land on one.
    await waitOutDoubleTap();
    onChange(answerNameColumn(asked, position));
  }

  return (
    <Notice tone="info" title={question} message={hint}>
      <Row wraps>
        {example.map(({ name }, position) => (
          <Button
            key={position}
            label={name}
            spokenLabel={`${question} ${name}`}
            onPress={() => choose(position)}
            fills
          />
        ))}
      </Row>
    </Notice>
  );
}
