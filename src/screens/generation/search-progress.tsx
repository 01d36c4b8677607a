import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BORDER, RADIUS } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import type { Search } from './use-search';

/** A bar and Cancel while a search is taking long enough to notice, and otherwise nothing. */
export function SearchProgress({ search: { progress, cancel } }: { search: Search }) {
  const { common, generation } = useStrings();
  const { colors } = useTheme();
  useAnnouncement(progress === null ? undefined : generation.searching);
  if (progress === null) return null;

  const percent = Math.round(progress * 100);
  return (
    <Row gap="m">
      <Column
        fills
        accessible
        role="progressbar"
        aria-label={generation.searching}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Text variant="label">{generation.searching}</Text>
        <View style={[styles.bar, { backgroundColor: colors.line }]}>
          <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percent}%` }]} />
        </View>
      </Column>
      <Button label={common.cancel} onPress={cancel} />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: BORDER.band, borderRadius: RADIUS.tag } });
