import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { BORDER, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

type Props = {
  label: string;
  /** For screen readers, where the label alone doesn't say what is being chosen. */
  spokenLabel?: string;
  /** A radio is one of several, a checkbox any of several. */
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress(): void;
  /** Shares the width of a row. */
  fills?: boolean;
};

export function Chip({ label, spokenLabel, role, checked, onPress, fills }: Props) {
  const { colors } = useTheme();
  const look = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.chip, fills && styles.fills, look]}
    >
      <Text variant="label" color={checked ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

type ChoiceProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
};

/** One choice among a few, which share the whole width. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Row wraps role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          checked={option === value}
          onPress={() => onChange(option)}
          fills
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: BORDER.thin,
  },
  fills: { flexGrow: 1 },
});
