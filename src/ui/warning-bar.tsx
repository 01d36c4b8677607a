import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';
import { useTheme } from './use-theme';

type Props = {
  title: string;
  /** Large text leaves room for the title only. */
  details: readonly string[];
  /** Each detail is cut after this many lines. Screen readers get all of it. */
  maxLines: number;
  onPress(): void;
};

/** A problem in few enough lines to stay in view. A tap tells the rest. */
export function WarningBar({ title, details, maxLines, onPress }: Props) {
  const { colors } = useTheme();
  const shown = useLargeText() ? [] : details;
  return (
    <Touchable
      label={[title, ...details].join('\n')}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: colors.problemSoft }]}
    >
      <Icon name="problem" color="problem" />
      <Column gap="xxs" fills>
        <Text variant="label" color="problem">
          {title}
        </Text>
        {shown.map((detail) => (
          <Text key={detail} variant="detail" numberOfLines={maxLines}>
            {detail}
          </Text>
        ))}
      </Column>
      <Icon name="next" color="problem" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.card,
  },
});
