import { StyleSheet, View } from 'react-native';
import { BORDER, RADIUS } from './theme';
import { useAnnouncement } from './use-announcement';
import { useTheme } from './use-theme';

/** `label` tells a screen reader what is being done. `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { colors } = useTheme();
  useAnnouncement(label);

  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.line, width: '100%' }]}
    >
      <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: BORDER.band, borderRadius: RADIUS.tag } });
