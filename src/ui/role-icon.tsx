import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import type { Role } from '../domain/roles';
import { ROLE_ICON_PATHS } from '../formats/role-icons';
import { SIZE } from './theme';
import { useIconSize } from './use-icon-size';
import { useTheme } from './use-theme';

export function RoleIcon({ role, size = SIZE.icon }: { role: Role; size?: number }) {
  const { roles } = useTheme();
  const side = useIconSize(size);
  return (
    <Svg width={side} height={side} viewBox="0 0 24 24" style={styles.icon} aria-hidden>
      <Path
        d={ROLE_ICON_PATHS[role]}
        fill="none"
        stroke={roles[role].ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
