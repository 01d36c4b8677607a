import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, type Colors } from './theme';
import { useTheme } from './use-theme';

type Props = TextProps & { variant?: keyof typeof TYPE; color?: keyof Colors; centered?: boolean };

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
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
