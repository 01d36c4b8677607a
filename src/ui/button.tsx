import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { RADIUS, SIZE, SPACE, type Colors } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';
import { useOneAtATime } from './use-one-at-a-time';
import { useTheme } from './use-theme';

type Look = { ink: keyof Colors; fill?: keyof Colors };

const LOOKS = {
  main: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'accent', fill: 'accentSoft' },
  quiet: { ink: 'accent' },
  destructive: { ink: 'problem', fill: 'problemSoft' },
} satisfies Record<string, Look>;

const DISABLED: Look = { ink: 'muted', fill: 'inset' };

type Props = {
  label: string;
  /** For screen readers, where the label alone doesn't say what the button acts on. */
  spokenLabel?: string;
  /** While a promise that it returns is pending, the button shows a spinner and ignores taps. */
  onPress(): unknown;
  kind?: keyof typeof LOOKS;
  /** Left out when large text needs the width. */
  icon?: IconName;
  disabled?: boolean;
  /** Shares the width of a row. */
  fills?: boolean;
};

export function Button({
  label,
  spokenLabel,
  onPress,
  kind = 'secondary',
  icon,
  disabled,
  fills,
}: Props) {
  const { colors } = useTheme();
  const { run, busy } = useOneAtATime();
  const largeText = useLargeText();
  const { ink, fill }: Look = disabled ? DISABLED : LOOKS[kind];

  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => run(onPress)}
      disabled={disabled}
      aria-busy={busy}
      style={[
        styles.button,
        kind === 'main' && styles.main,
        fills && styles.fills,
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} />}
      {icon && !busy && !largeText && <Icon name={icon} color={ink} />}
      <Text variant="strong" color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
  main: { minHeight: SIZE.mainButton },
  fills: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch' },
});
