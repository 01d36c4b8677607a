import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { countChanges, type Handover, type TurnChanges } from '../../domain/changes';
import { timeAndPlace } from '../../domain/line-up';
import type { RotationTable } from '../../domain/table';
import { handoverText } from '../../formats/changes-text';
import type { TableNames } from '../../i18n/table-names';
import { RoleBadge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';

type Props = {
  table: RotationTable;
  changes: readonly TurnChanges[];
  /** Goes above the changes, and scrolls with them. */
  children: ReactNode;
};

export function ChangeList({ table, changes, children }: Props) {
  const words = useStrings().day.replan;
  const names = useTableNames(table);
  return (
    <List
      data={changes}
      keyExtractor={({ turn }) => String(turn.index)}
      renderItem={({ item }) => <TurnCard table={table} names={names} {...item} />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="m">
          {children}
          <Text role="heading" variant="strong">
            {words.changeCount(countChanges(changes))}
          </Text>
        </Column>
      }
    />
  );
}

type CardProps = TurnChanges & { table: RotationTable; names: TableNames };

const TurnCard = memo(function TurnCard({ table, names, turn, handovers }: CardProps) {
  const { common } = useStrings();
  const when = timeAndPlace(table, turn);
  return (
    <Card style={styles.card}>
      <Row wraps accessible style={styles.words}>
        <Text variant="strong">{common.turn(turn.index)}</Text>
        {when ? <Text color="muted">{when}</Text> : null}
      </Row>
      {handovers.map((handover, position) => (
        <HandoverRow key={position} turn={turn.index} handover={handover} names={names} />
      ))}
    </Card>
  );
});

type RowProps = { turn: number; handover: Handover; names: TableNames };

function HandoverRow({ turn, handover, names }: RowProps) {
  const t = useStrings();
  const largeText = useLargeText();
  const { role, from, to } = handover;
  const nameOf = (id: string | null) => (id === null ? t.common.emptySlot : names.nameOf(id));
  const spoken = t.day.replan.spokenChange(
    turn,
    t.common.roles[role],
    handoverText(handover, names, t),
  );

  return (
    <Row accessible aria-label={spoken} style={largeText && styles.stacked}>
      <RoleBadge role={role} />
      <Row wraps fills={!largeText} style={styles.words}>
        <Text color="muted">{nameOf(from)}</Text>
        <Text variant="title" color={to === null ? 'problem' : 'text'}>
          → {nameOf(to)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
  card: { gap: SPACE.s, padding: SPACE.m },
  words: { maxWidth: '100%', rowGap: 0 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
