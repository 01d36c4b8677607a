import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Person } from '../../domain/member';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';

/** A usual group fits whole. A far larger one would slow every change of page. */
const NAMES_AT_FIRST = 48;

/** People who don't play in a turn. A screen reader says them all in one go. */
export function NameGroup({ title, people }: { title: string; people: readonly Person[] }) {
  const { common, table } = useStrings();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? people : people.slice(0, NAMES_AT_FIRST);
  const count = common.memberCount(people.length);
  if (people.length === 0) return null;

  return (
    <>
      <Column
        accessible
        aria-label={common.list([title, count, ...shown.map(({ name }) => name)])}
        style={styles.group}
      >
        <Row wraps>
          <Text variant="label">{title}</Text>
          <Text variant="detail" color="muted">
            {count}
          </Text>
        </Row>
        <Row wraps gap="xs">
          {shown.map(({ id, name }) => (
            <NameTag key={id} name={name} />
          ))}
        </Row>
      </Column>
      {shown.length < people.length && (
        <Button
          kind="quiet"
          label={table.showAll(people.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const NameTag = memo(function NameTag({ name }: { name: string }) {
  const { colors } = useTheme();
  return (
    <Text variant="detail" style={[styles.tag, { backgroundColor: colors.inset }]}>
      {name}
    </Text>
  );
});

const styles = StyleSheet.create({
  group: { marginTop: SPACE.s },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
});
