import { Button } from './button';
import { Column, Row } from './layout';
import { ProgressBar } from './progress-bar';
import { Text } from './text';
import type { LongWork } from './use-long-work';
import { useStrings } from './use-strings';

type Props = { label: string; work: Pick<LongWork, 'progress' | 'cancel'> };

/** A bar and Cancel while work is taking long enough to notice, and otherwise nothing. */
export function WorkProgress({ label, work: { progress, cancel } }: Props) {
  const { common } = useStrings();
  if (progress === null) return null;
  return (
    <Row gap="m">
      <Column fills>
        <Text variant="label" aria-hidden>
          {label}
        </Text>
        <ProgressBar label={label} fraction={progress} />
      </Column>
      <Button label={common.cancel} onPress={cancel} />
    </Row>
  );
}
