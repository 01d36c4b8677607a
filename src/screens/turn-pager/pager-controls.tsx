import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';
import { adjustable } from '../../ui/adjustable';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SIZE, SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import type { Paging } from './use-paging';

type Props = { count: number; paging: Paging };

export function PagerControls({ count, paging: { turn, goTo } }: Props) {
  const words = useStrings().table.pager;
  const { colors } = useTheme();
  const step = (by: number) => goTo(turn + by);
  if (count === 1) return null;

  return (
    <Row>
      <IconButton
        tinted
        icon="previous"
        label={words.previous}
        disabled={turn === 0}
        onPress={() => step(-1)}
      />
      <Column fills {...adjustable(words.slider, words.spokenPosition(turn, count), step)}>
        <Text variant="label" centered style={styles.position}>
          {words.position(turn, count)}
        </Text>
        {/* The system's slider speaks in percent, so screen readers get the view around it. */}
        <View aria-hidden style={styles.overlaps}>
          <Slider
            tapToSeek
            minimumValue={1}
            maximumValue={count}
            step={1}
            value={turn + 1}
            onValueChange={(value) => goTo(Math.round(value) - 1)}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
      </Column>
      <IconButton
        tinted
        icon="next"
        label={words.next}
        disabled={turn === count - 1}
        onPress={() => step(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  position: { fontVariant: ['tabular-nums'] },
  // The track is thin, so the slider's thumb-sized box can reach under its neighbours.
  overlaps: { marginTop: -SPACE.l, marginBottom: -SPACE.xs },
  // This styles a wrapper. In a row, Android's thin control stretches to its height.
  slider: { height: SIZE.target, ...(Platform.OS === 'android' && { flexDirection: 'row' }) },
});
