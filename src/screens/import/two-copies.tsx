import { isNewer, pairsDroppedBy } from '../../domain/merge';
import { hasPairs } from '../../domain/pairs';
import type { RotationTable } from '../../domain/table';
import { Badge } from '../../ui/badge';
import { Section } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';

/** What it takes to choose between Replace and Keep both. */
export function TwoCopies({ onPhone, inFile }: Record<'onPhone' | 'inFile', RotationTable>) {
  const words = useStrings().files.table;
  const keepsPairs = hasPairs(onPhone) && !hasPairs(inFile);
  const dropped = pairsDroppedBy(inFile, onPhone);
  return (
    <Section title={words.alreadyHere} hint={keepsPairs ? words.keepsPairs : undefined}>
      <Copy where={words.onPhone} table={onPhone} newer={isNewer(onPhone, inFile)} />
      <Divider />
      <Copy where={words.inFile} table={inFile} newer={isNewer(inFile, onPhone)} />
      {dropped.length > 0 && <Notice tone="problem" title={words.dropsPairs(dropped.length)} />}
    </Section>
  );
}

function Copy({ where, table, newer }: { where: string; table: RotationTable; newer: boolean }) {
  const { common, files } = useStrings();
  return (
    <Column accessible gap="xxs">
      <Row wraps>
        <Text variant="strong">{where}</Text>
        {newer && <Badge tone="accent" text={files.table.newer} />}
      </Row>
      <Text variant="detail" color="muted">
        {common.lastChanged(common.moment(table.updatedAt))}
      </Text>
    </Column>
  );
}
