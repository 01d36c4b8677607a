import { StyleSheet } from 'react-native';
import { ICONS, type IconName } from './icons';
import { SIZE, type Colors } from './theme';
import { useIconSize } from './use-icon-size';
import { useTheme } from './use-theme';

type Props = { name: IconName; color?: keyof Colors; size?: number };

/** Hidden from screen readers: the control or text beside it carries the meaning. */
export function Icon({ name, color = 'text', size = SIZE.icon }: Props) {
  const { colors } = useTheme();
  const side = useIconSize(size);
  const Drawing = ICONS[name];
  return <Drawing color={colors[color]} size={side} style={styles.icon} aria-hidden />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
