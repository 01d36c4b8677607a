import type { RotationTable } from '../../domain/table';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';

export function TableFacts({ table }: { table: RotationTable }) {
  const t = useStrings();
  return (
    <Row wraps>
      {table.eventDate !== null && (
        <Text variant="detail" color="muted">
          {t.common.day(table.eventDate)}
        </Text>
      )}
      {table.source === 'imported' && <Badge tone="accent" text={t.common.imported} />}
      {table.state === 'edited' && <Badge text={t.table.edited} />}
    </Row>
  );
}
