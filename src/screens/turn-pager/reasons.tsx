import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SIZE } from '../../ui/theme';

/** Broken rules in words, one a line. */
export function Reasons({ reasons }: { reasons: readonly string[] }) {
  return reasons.map((reason, line) => (
    <Row key={line} gap="xs">
      <Icon name="problem" color="problem" size={SIZE.smallIcon} />
      <Text variant="label" color="problem">
        {reason}
      </Text>
    </Row>
  ));
}
