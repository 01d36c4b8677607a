import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { SIZE } from './theme';

/** An error, a question or a broken rule, beside a warning sign. */
export function ProblemLine({ text }: { text: string }) {
  return (
    <Row gap="xs">
      <Icon name="problem" color="problem" size={SIZE.smallIcon} />
      <Text variant="label" color="problem">
        {text}
      </Text>
    </Row>
  );
}

export function ProblemLines({ texts }: { texts: readonly string[] }) {
  return texts.map((text, line) => <ProblemLine key={line} text={text} />);
}
