import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITY, SIZE } from './theme';

type Props = Omit<PressableProps, 'style'> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of everything that can be tapped: labelled, thumb-sized, and dimmed while pressed. */
export function Touchable({ label, style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, minWidth: SIZE.target },
  pressed: { opacity: OPACITY.pressed },
});
