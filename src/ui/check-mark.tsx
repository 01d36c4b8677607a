import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { BORDER, RADIUS, SIZE, SPACE } from './theme';
import { useIconSize } from './use-icon-size';
import { useTheme } from './use-theme';

type Props = { role: 'checkbox' | 'radio'; checked: boolean; size?: number };

/** Solid when checked, so that it can be told from an empty one in the sun. */
export function CheckMark({ role, checked, size = SIZE.icon }: Props) {
  const { colors } = useTheme();
  const side = useIconSize(size);
  const shape = {
    width: side,
    height: side,
    borderRadius: role === 'radio' ? side / 2 : RADIUS.tag,
  };
  const look = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.mark, shape, look]}>
      {checked && <Icon name="check" color="onAccent" size={size - SPACE.xs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderWidth: BORDER.thick },
});
