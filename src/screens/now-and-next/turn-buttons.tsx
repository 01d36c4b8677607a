import { StyleSheet } from 'react-native';
import { waitOutDoubleTap } from '../../ui/double-tap';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SIZE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOneAtATime } from '../../ui/use-one-at-a-time';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';

type Props = { label: string; onForward(): void; canGoBack: boolean; onBack(): void };

/** The one big button, and a small way back beside it. */
export function TurnButtons({ label, onForward, canGoBack, onBack }: Props) {
  const { day } = useStrings();
  const { colors } = useTheme();
  const { run } = useOneAtATime();

  function goForwardThenPause() {
    onForward();
    // A slip of the thumb would skip a turn.
    return waitOutDoubleTap();
  }

  return (
    <Row style={styles.row}>
      <IconButton tinted icon="previous" label={day.back} disabled={!canGoBack} onPress={onBack} />
      <Touchable
        label={label}
        onPress={() => run(goForwardThenPause)}
        style={[styles.forward, { backgroundColor: colors.accent }]}
      >
        <Text variant="name" color="onAccent" centered>
          {label}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  forward: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZE.mainButton + SPACE.s,
    borderRadius: RADIUS.control,
  },
});
