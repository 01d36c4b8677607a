import { StyleSheet, View } from 'react-native';
import type { RoleGaps } from '../../domain/gaps';
import { Icon } from '../../ui/icon';
import { RoleIcon } from '../../ui/role-icon';
import { BORDER, SIZE, SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { overTurns } from './geometry';
import type { Grid } from './grid';
import { RowHeading } from './row-heading';
import { TurnStrip } from './turn-strip';

/** Hidden from screen readers, since each turn's heading says how many of its slots are empty. */
export function GapRow({ grid, role, turns }: RoleGaps & { grid: Grid }) {
  const { common } = useStrings();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.row, { borderColor: colors.line }]}>
      <RowHeading
        grid={grid}
        text={common.emptySlot}
        color="problem"
        leading={<RoleIcon role={role} size={SIZE.smallIcon} />}
      />
      {turns.map((turn) => (
        <View
          key={turn}
          style={[overTurns(grid.geometry, turn), { backgroundColor: colors.problemSoft }]}
        >
          <Icon name="emptySlot" color="problem" size={SIZE.smallIcon} />
        </View>
      ))}
      <TurnStrip grid={grid} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: SIZE.smallIcon + SPACE.m,
    borderBottomWidth: BORDER.thin,
  },
});
