import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { OPACITY, RADIUS } from './theme';
import { Touchable } from './touchable';
import { useOneAtATime } from './use-one-at-a-time';
import { useRepeatWhileHeld } from './use-repeat-while-held';
import { useTheme } from './use-theme';

type Props = {
  icon: IconName;
  label: string;
  /** While a promise that it returns is pending, the button ignores taps. */
  onPress(): unknown;
  disabled?: boolean;
  tinted?: boolean;
  /** Acts again and again while it is held down. */
  repeats?: boolean;
};

export function IconButton({ icon, label, onPress, disabled, tinted, repeats }: Props) {
  const { colors } = useTheme();
  const { run } = useOneAtATime();
  const hold = useRepeatWhileHeld(onPress, disabled);
  return (
    <Touchable
      label={label}
      onPress={() => run(onPress)}
      {...(repeats && hold)}
      disabled={disabled}
      style={[
        styles.button,
        tinted && { backgroundColor: colors.accentSoft },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  disabled: { opacity: OPACITY.disabled },
});
