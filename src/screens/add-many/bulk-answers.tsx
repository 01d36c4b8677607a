import { answerSchool, lacksSchool } from '../../domain/roster/answers';
import type { Step } from '../../domain/roster/plan';
import { SCHOOLS } from '../../domain/roster/schools';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useStrings } from '../../ui/use-strings';
import type { ChangeEntries } from './use-draft';

type Props = { gaps: readonly Step[]; onChange: ChangeEntries; onFill(): void };

/** The ways to answer many rows at once. A single row is answered on its own card. */
export function BulkAnswers({ gaps, onChange, onFill }: Props) {
  const { school: words, fill } = useStrings().roster;
  const years = gaps.filter(lacksSchool);

  return (
    <>
      {years.length > 1 && (
        <Notice tone="info" title={words.question(years.length)} message={words.hint}>
          <Row wraps>
            {SCHOOLS.map((school) => (
              <Button
                key={school}
                label={words.names[school]}
                onPress={() => onChange(years.map((step) => answerSchool(step, school)))}
                fills
              />
            ))}
          </Row>
        </Notice>
      )}
      {gaps.length > 1 && <Button icon="members" label={fill.title} onPress={onFill} />}
    </>
  );
}
