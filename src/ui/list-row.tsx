import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Column } from './layout';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable } from './touchable';
import { useOneAtATime } from './use-one-at-a-time';
import { useTheme } from './use-theme';

type Words = {
  title: string;
  detail?: string;
  /** Replaces the title and detail for screen readers. */
  spokenLabel?: string;
};

type Props = Words & {
  icon?: IconName;
  /** Defaults to an arrow. */
  trailing?: ReactNode;
  /** For a row that unfolds something. */
  expanded?: boolean;
  /** While a promise that it returns is pending, the row shows a spinner and ignores taps. */
  onPress(): unknown;
};

/** A row that leads somewhere or does something. */
export function ListRow({
  icon,
  trailing = <Icon name="next" color="outline" />,
  expanded,
  onPress,
  ...words
}: Props) {
  const { colors } = useTheme();
  const { run, busy } = useOneAtATime();
  return (
    <Touchable
      {...spoken(words)}
      aria-busy={busy}
      aria-expanded={expanded}
      onPress={() => run(onPress)}
      style={styles.row}
    >
      {icon && <Icon name={icon} color="accent" />}
      <RowWords {...words} />
      {busy ? <ActivityIndicator color={colors.accent} /> : trailing}
    </Touchable>
  );
}

const MARKS = {
  checkbox: { on: 'checkboxOn', off: 'checkboxOff' },
  radio: { on: 'radioOn', off: 'radioOff' },
} as const;

type CheckProps = Words & {
  role?: keyof typeof MARKS;
  checked: boolean;
  trailing?: ReactNode;
  onPress(): void;
};

export function CheckRow({ role = 'checkbox', checked, trailing, onPress, ...words }: CheckProps) {
  return (
    <Touchable
      {...spoken(words)}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={MARKS[role][checked ? 'on' : 'off']} color={checked ? 'accent' : 'outline'} />
      <RowWords {...words} />
      {trailing}
    </Touchable>
  );
}

function spoken({ title, detail, spokenLabel }: Words) {
  return spokenLabel ? { label: spokenLabel } : { label: title, accessibilityHint: detail };
}

export function RowWords({ title, detail }: Words) {
  return (
    <Column gap="xxs" fills>
      <Text variant="strong">{title}</Text>
      {detail ? (
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
});
