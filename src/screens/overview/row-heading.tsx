import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { BORDER, SPACE, type Colors } from '../../ui/theme';
import { useTheme } from '../../ui/use-theme';
import type { Grid } from './grid';

type Props = { grid: Grid; text: string; color?: keyof Colors; leading?: ReactNode };

/** Moves right as far as the grid scrolls left, so it stays in view. */
export function RowHeading({ grid: { geometry, scrollX }, text, color, leading }: Props) {
  const { colors } = useTheme();
  return (
    <Animated.View
      style={[
        styles.heading,
        { backgroundColor: colors.background, borderColor: colors.line },
        { width: geometry.nameWidth, transform: [{ translateX: scrollX }] },
      ]}
    >
      {leading}
      <Text
        variant={geometry.compact ? 'caption' : 'label'}
        color={color}
        numberOfLines={geometry.compact ? 1 : 2}
      >
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  heading: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRightWidth: BORDER.thin,
  },
});
