import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { awayIds, restingIds, roleGroups, timeAndPlace } from '../../domain/line-up';
import type { RotationTable, SlotAddress, Turn } from '../../domain/table';
import { violationsInTurn } from '../../domain/violations';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CONTENT_COLUMN, SIZE, SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { NameGroup } from './name-group';
import { RoleCard } from './role-card';
import { SlotRow } from './slot-row';

type Props = {
  table: RotationTable;
  turn: Turn;
  /** Makes every slot a button. */
  onPressSlot?(at: SlotAddress): void;
  /** Goes at the end of the heading. */
  headingAction?: ReactNode;
  /** Goes under the last slot. */
  slotsAction?: ReactNode;
  /** Goes last. For what large text leaves no room for above the pages. */
  footnote?: ReactNode;
};

export function TurnPage({
  table,
  turn,
  onPressSlot,
  headingAction,
  slotsAction,
  footnote,
}: Props) {
  const { common } = useStrings();
  const { people } = useTableNames(table);
  const resting = new Set(restingIds(table.rules, turn));
  const away = awayIds(table.rules, turn.index);

  return (
    <ScrollView contentContainerStyle={styles.page}>
      <TurnHeading table={table} turn={turn} headingAction={headingAction} />
      {roleGroups(turn).map(({ role, slots }) => (
        <RoleCard key={role} role={role}>
          {slots.map(({ position, memberId }) => (
            <SlotRow
              key={position}
              table={table}
              at={{ turn: turn.index, slot: position }}
              person={people.find(({ id }) => id === memberId)}
              onPress={onPressSlot}
            />
          ))}
        </RoleCard>
      ))}
      {slotsAction}
      <NameGroup title={common.resting} people={people.filter(({ id }) => resting.has(id))} />
      <NameGroup title={common.away} people={people.filter(({ id }) => away.has(id))} />
      {footnote}
    </ScrollView>
  );
}

function TurnHeading({
  table,
  turn,
  headingAction,
}: Pick<Props, 'table' | 'turn' | 'headingAction'>) {
  const { common } = useStrings();
  const when = timeAndPlace(table, turn);
  const violations = violationsInTurn(table, turn.index);
  const rules = [...new Set(violations.map(({ rule }) => rule))];

  return (
    <Row style={styles.heading}>
      <Row wraps fills style={styles.headingWords}>
        <Text role="heading" variant="title">
          {common.turn(turn.index)}
        </Text>
        {when ? <Text variant="strong">{when}</Text> : null}
        {rules.map((rule) => (
          <Badge key={rule} tone="problem" icon="problem" text={common.rules[rule]} />
        ))}
      </Row>
      {headingAction && <View style={styles.headingAction}>{headingAction}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  page: {
    ...CONTENT_COLUMN,
    gap: SPACE.s,
    padding: SPACE.l,
    paddingTop: SPACE.xs,
  },
  heading: { minHeight: SIZE.target },
  headingWords: { columnGap: SPACE.m, rowGap: SPACE.xs },
  headingAction: { marginRight: -SPACE.m },
});
