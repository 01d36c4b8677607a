import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CheckMark } from './check-mark';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';
import { useOneAtATime } from './use-one-at-a-time';
import { useTheme } from './use-theme';

type Words = {
  title: string;
  detail?: string;
  /** A badge or a few words beside the title, or under it when large text needs the width. */
  aside?: ReactNode;
  /** Replaces the title and detail for screen readers. */
  spokenLabel?: string;
};

type Props = Words & {
  /** Left out when large text needs the width. */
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
  const largeText = useLargeText();
  return (
    <Touchable
      {...spoken(words)}
      aria-busy={busy}
      aria-expanded={expanded}
      onPress={() => run(onPress)}
      style={styles.row}
    >
      {icon && !largeText && <Icon name={icon} color="accent" />}
      <RowWords {...words} />
      {busy ? <ActivityIndicator color={colors.accent} /> : trailing}
    </Touchable>
  );
}

type CheckProps = Words & {
  role?: 'checkbox' | 'radio';
  checked: boolean;
  onPress(): void;
};

export function CheckRow({ role = 'checkbox', checked, onPress, ...words }: CheckProps) {
  return (
    <Touchable
      {...spoken(words)}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <CheckMark role={role} checked={checked} />
      <RowWords {...words} />
    </Touchable>
  );
}

/** The detail is the row's value, since a screen reader's hints can be switched off. */
function spoken({ title, detail, spokenLabel }: Words) {
  return spokenLabel ? { label: spokenLabel } : { label: title, 'aria-valuetext': detail };
}

export function RowWords({ title, detail, aside }: Words) {
  const largeText = useLargeText();
  return (
    <>
      <Column gap="xxs" fills>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
        {largeText && aside ? <Row>{aside}</Row> : null}
      </Column>
      {!largeText && aside}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
});
