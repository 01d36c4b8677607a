import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTextScale } from './text-scale';
import { TYPE, type Colors } from './theme';
import { useTheme } from './use-theme';

type Props = TextProps & { variant?: keyof typeof TYPE; color?: keyof Colors; centered?: boolean };

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
  const { colors } = useTheme();
  // As in the system's own styles, large type gains no more points than body text does.
  const gain = (useTextScale() - 1) * TYPE.body.fontSize;
  const mostGrowth = 1 + gain / Math.max(TYPE[variant].fontSize, TYPE.body.fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth}
      {...props}
      style={[
        styles.wraps,
        TYPE[variant],
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  wraps: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
