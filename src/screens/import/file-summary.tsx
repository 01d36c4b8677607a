import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import type { IconName } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

type Props = { icon: IconName; kind: string; title: string; details: readonly string[] };

export function FileSummary({ icon, kind, title, details }: Props) {
  return (
    <Card>
      <Row>
        <Badge tone="accent" icon={icon} text={kind} />
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="title" numberOfLines={4}>
          {title}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="detail" color="muted">
            {detail}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
