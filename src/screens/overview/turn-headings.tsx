import { StyleSheet, View } from 'react-native';
import { startTimeOf, timeAndPlace } from '../../domain/line-up';
import { countEmptySlots, type Turn } from '../../domain/table';
import { violationsInTurn } from '../../domain/violations';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BORDER, SIZE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { goToTurn } from '../navigation/go-to-turn';
import type { Grid } from './grid';
import { RowHeading } from './row-heading';

export function TurnHeadings({ grid }: { grid: Grid }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.outline }]}>
      <RowHeading grid={grid} text="" />
      {grid.table.turns.map((turn) => (
        <TurnHeading key={turn.index} grid={grid} turn={turn} />
      ))}
    </View>
  );
}

function TurnHeading({ grid: { table, geometry }, turn }: { grid: Grid; turn: Turn }) {
  const { common } = useStrings();
  const { colors } = useTheme();
  const emptySlots = countEmptySlots([turn]);
  const violations = violationsInTurn(table, turn.index).length;
  const problems = [
    ...(emptySlots > 0 ? [common.emptySlotCount(emptySlots)] : []),
    ...(violations > 0 ? [common.violationCount(violations)] : []),
  ];
  const details = geometry.compact
    ? []
    : [startTimeOf(table, turn.index), turn.label].filter(Boolean);

  return (
    <Touchable
      label={common.list(
        [common.turn(turn.index), timeAndPlace(table, turn), ...problems].filter(Boolean),
      )}
      onPress={() => goToTurn(table.id, turn.index)}
      style={[
        styles.turn,
        { width: geometry.turnWidth },
        problems.length > 0 && { backgroundColor: colors.problemSoft },
      ]}
    >
      <Row gap="xxs" wraps style={styles.number}>
        <Text
          variant={geometry.compact ? 'caption' : 'strong'}
          color={problems.length > 0 ? 'problem' : 'accent'}
        >
          {turn.index + 1}
        </Text>
        {violations > 0 && <Icon name="problem" color="problem" size={SIZE.smallIcon} />}
      </Row>
      {details.length > 0 && (
        <Text variant="caption" color="muted" centered numberOfLines={3}>
          {details.join('\n')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: BORDER.thin },
  number: { justifyContent: 'center' },
  turn: { minWidth: 0, alignItems: 'center', paddingTop: SPACE.m, paddingBottom: SPACE.xs },
});
