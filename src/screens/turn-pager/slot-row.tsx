import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { slotAt } from '../../domain/edits';
import type { Person } from '../../domain/member';
import type { RuleName } from '../../domain/rules';
import type { RotationTable, Slot, SlotAddress } from '../../domain/table';
import { violationsInTurn } from '../../domain/violations';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ProblemLines } from '../../ui/problem-line';
import { Text } from '../../ui/text';
import { SIZE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';

type Props = {
  table: RotationTable;
  at: SlotAddress;
  /** The occupant, under the name to show. */
  person: Person | undefined;
  onPress?(at: SlotAddress): void;
};

/** A new empty list each time would redraw every `SlotView`. */
const NO_RULES: readonly RuleName[] = [];

export function SlotRow({ table, at, person, onPress }: Props) {
  const slot = slotAt(table, at);
  if (!slot) return null;
  const broken = violationsInTurn(table, at.turn)
    .filter((violation) => violation.slot === at.slot)
    .map(({ rule }) => rule);
  return (
    <SlotView
      slot={slot}
      turn={at.turn}
      position={at.slot}
      turnCount={table.turns.length}
      broken={broken.length > 0 ? broken : NO_RULES}
      person={person}
      onPress={onPress}
    />
  );
}

/** No table here: these stay the same when a page is turned or another slot is edited. */
type SlotViewProps = Pick<Props, 'person' | 'onPress'> & {
  slot: Slot;
  turn: number;
  position: number;
  turnCount: number;
  broken: readonly RuleName[];
};

const SlotView = memo(function SlotView(props: SlotViewProps) {
  const { slot, turn, position, turnCount, broken, person, onPress } = props;
  const { common, table: words } = useStrings();
  const { colors } = useTheme();

  const reasons = broken.map((rule) => common.rules[rule]);
  const label = common.list([
    words.pager.spokenPosition(turn, turnCount),
    common.roles[slot.role].toLowerCase(),
    person?.name ?? common.emptySlot,
    ...(slot.pinned ? [words.pinned] : []),
    ...reasons,
  ]);
  const style = [
    styles.row,
    { backgroundColor: reasons.length > 0 ? colors.problemSoft : colors.surface },
  ];
  const content = (
    <>
      <View style={styles.fills}>
        <Occupant person={person} />
        <ProblemLines texts={reasons} />
      </View>
      {slot.pinned && <Icon name="pin" color="accent" />}
    </>
  );

  return onPress ? (
    <Touchable
      label={label}
      accessibilityHint={words.edit.slotHint}
      onPress={() => onPress({ turn, slot: position })}
      style={style}
    >
      {content}
      <Icon name="next" color="outline" />
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
});

function Occupant({ person }: Pick<Props, 'person'>) {
  const { common } = useStrings();
  return person ? (
    <Row wraps style={styles.occupant}>
      <Text variant="name" style={styles.name}>
        {person.name}
      </Text>
      <Text variant="detail" color="muted">
        {common.grades[person.grade]}
      </Text>
    </Row>
  ) : (
    <Row>
      <Icon name="emptySlot" color="problem" />
      <Text variant="title" color="problem">
        {common.emptySlot}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.target,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
  },
  fills: { flex: 1 },
  occupant: { alignItems: 'baseline', rowGap: 0 },
  name: { maxWidth: '100%' },
});
