import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useLargeText } from '../../ui/use-large-text';
import { useTheme } from '../../ui/use-theme';

type Props = {
  title: string;
  details: readonly string[];
  /** Each detail is cut after this many lines. Screen readers get all of it. */
  maxLines?: number;
  /** For a bar that unfolds in place, rather than leading somewhere. */
  expanded?: boolean;
  onPress(): void;
  children?: ReactNode;
};

/** A problem in few enough lines to stay in view. A tap tells more. */
export function WarningBar({ title, details, maxLines, expanded, onPress, children }: Props) {
  const { colors } = useTheme();
  const isCramped = useLargeText() && !expanded;
  const shown = isCramped ? details.slice(0, 1) : details;
  const foldIcon = expanded ? 'fold' : 'unfold';
  return (
    <View style={[styles.bar, { backgroundColor: colors.problemSoft }]}>
      <Touchable
        label={[title, ...details].join('\n')}
        aria-expanded={expanded}
        onPress={onPress}
        style={styles.row}
      >
        <Icon name="problem" color="problem" />
        <Column gap="xxs" fills>
          <Text variant="label" color="problem">
            {title}
          </Text>
          {shown.map((detail) => (
            <Text key={detail} variant="detail" numberOfLines={isCramped ? 1 : maxLines}>
              {detail}
            </Text>
          ))}
        </Column>
        <Icon name={expanded === undefined ? 'next' : foldIcon} color="problem" />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.m, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.s },
});
