import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../domain/roles';
import { RoleIcon } from '../../ui/role-icon';
import { Text } from '../../ui/text';
import { BORDER, RADIUS, SIZE, SPACE } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';

/** A role's slots, with its mark beside them, or above them when large text needs the width. */
export function RoleCard({ role, children }: { role: Role; children: ReactNode }) {
  const { common } = useStrings();
  const { colors, roles } = useTheme();
  const stacked = useLargeText();

  return (
    <View style={[styles.card, !stacked && styles.row, { borderColor: colors.line }]}>
      {/* Every slot says its own role. */}
      <View
        aria-hidden
        style={[stacked ? styles.above : styles.beside, { backgroundColor: roles[role].soft }]}
      >
        <RoleIcon role={role} />
        <Text variant="caption" centered style={{ color: roles[role].ink }}>
          {common.roles[role]}
        </Text>
      </View>
      <View style={[styles.slots, !stacked && styles.fills, { backgroundColor: colors.line }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: BORDER.thin, borderRadius: RADIUS.card, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  beside: { width: SIZE.target + SPACE.l, alignItems: 'center', padding: SPACE.xs },
  above: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.s },
  slots: { gap: BORDER.thin },
  fills: { flex: 1 },
});
