import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from './theme';

type Props = ViewProps & {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fills?: boolean;
};

export function Column({ gap = 's', fills, style, ...props }: Props) {
  return <View {...props} style={[{ gap: SPACE[gap] }, fills && styles.fills, style]} />;
}

export function Row({ gap = 's', fills, wraps, style, ...props }: Props & { wraps?: boolean }) {
  return (
    <View
      {...props}
      style={[styles.row, { gap: SPACE[gap] }, fills && styles.fills, wraps && styles.wraps, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fills: { flex: 1 },
  wraps: { flexWrap: 'wrap' },
});
