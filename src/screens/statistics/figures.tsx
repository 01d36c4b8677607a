import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';

export function Figures({ mean, spread }: { mean: number; spread: number }) {
  const words = useStrings().statistics;
  const largeText = useLargeText();
  return (
    <Row gap="m" style={[styles.figures, largeText && styles.stacked]}>
      <Figure name={words.spread} value={String(spread)} meaning={words.spreadMeaning} />
      <Figure name={words.mean} value={mean.toFixed(1)} meaning={words.meanMeaning} />
    </Row>
  );
}

function Figure({ name, value, meaning }: Record<'name' | 'value' | 'meaning', string>) {
  return (
    <Card
      accessible
      aria-label={`${name} ${value}`}
      accessibilityHint={meaning}
      style={styles.figure}
    >
      <Text variant="label" color="muted">
        {name}
      </Text>
      <Text variant="name">{value}</Text>
      <Text variant="detail" color="muted">
        {meaning}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  stacked: { flexDirection: 'column' },
  figure: { flexShrink: 1, width: '100%', gap: 0, padding: SPACE.m },
});
