import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { RADIUS, SIZE, SPACE, TEXT_SCALE } from './theme';
import { Touchable } from './touchable';
import { useOneAtATime } from './use-one-at-a-time';
import { useTheme } from './use-theme';

type Props = {
  icon: IconName;
  label: string;
  /** For screen readers, where the label is cut short to fit. */
  spokenLabel?: string;
  /** While a promise that it returns is pending, the button shows a spinner and ignores taps. */
  onPress(): unknown;
};

/** An icon over a word, so that up to five actions share one `Row`. */
export function ToolButton({ icon, label, spokenLabel, onPress }: Props) {
  const { colors } = useTheme();
  const { run, busy } = useOneAtATime();
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={busy}
      onPress={() => run(onPress)}
      style={[styles.button, { backgroundColor: colors.accentSoft }]}
    >
      {busy ? <ActivityIndicator color={colors.accent} /> : <Icon name={icon} color="accent" />}
      <Text variant="caption" color="accent" centered maxFontSizeMultiplier={TEXT_SCALE.sideBySide}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xxs,
    minHeight: SIZE.mainButton,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
});
