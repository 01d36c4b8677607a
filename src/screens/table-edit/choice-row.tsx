import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useLargeText } from '../../ui/use-large-text';
import { useTheme } from '../../ui/use-theme';

type Props = {
  spokenLabel: string;
  name: string;
  detail: string;
  /** A greyed row can still be chosen. `children` says what speaks against it. */
  greyed: boolean;
  badge: ReactNode;
  children: ReactNode;
  onPress(): void;
};

export function ChoiceRow({ spokenLabel, name, detail, greyed, badge, children, onPress }: Props) {
  const { colors } = useTheme();
  const stacked = useLargeText();
  return (
    <Touchable
      label={spokenLabel}
      accessibilityHint={detail}
      onPress={onPress}
      style={[
        styles.row,
        stacked ? styles.stacked : styles.sideBySide,
        { backgroundColor: greyed ? colors.inset : colors.surface },
      ]}
    >
      <Column gap="xxs" fills={!stacked} style={styles.words}>
        <Text variant="strong" color={greyed ? 'muted' : 'text'}>
          {name}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={2}>
          {detail}
        </Text>
        {children}
      </Column>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  words: { alignSelf: 'stretch' },
});
