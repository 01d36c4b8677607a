import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTextScale } from './text-scale';
import { TYPE, type Colors } from './theme';
import { useTheme } from './use-theme';

type Props = TextProps & { variant?: keyof typeof TYPE; color?: keyof Colors; centered?: boolean };

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  maxFontSizeMultiplier,
  ...props
}: Props) {
  const { colors } = useTheme();
  // As in the system's own styles, large type gains no more points than body text does.
  const gain = (useTextScale() - 1) * TYPE.body.fontSize;
  const mostGrowth = 1 + gain / Math.max(TYPE[variant].fontSize, TYPE.body.fontSize);
  const growth = Math.min(mostGrowth, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = { ...TYPE[variant], ...StyleSheet.flatten(style) };
  return (
    <NativeText
      // The phone's text size is applied here: Android would limit the type, but not its line height.
      allowFontScaling={false}
      {...props}
      style={[
        styles.wraps,
        TYPE[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
        { fontSize: fontSize * growth, lineHeight: lineHeight * growth },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
