import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StandOutReason } from '../../assigner/advice/stand-outs';
import type { Person } from '../../domain/member';
import { ROLES } from '../../domain/roles';
import { standsOut, type MemberStatistics } from '../../domain/statistics';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { Columns } from './columns';
import { countsInWords, notesOn, signed } from './row-words';

type Props = {
  tableId: string;
  person: Person;
  counts: MemberStatistics;
  reason: StandOutReason | undefined;
  /** The highest total of anyone, which fills the bar. */
  most: number;
};

export const MemberRow = memo(function MemberRow({ tableId, person, counts, reason, most }: Props) {
  const t = useStrings();
  const { colors } = useTheme();
  const highlighted = standsOut(counts);
  const largeText = useLargeText();
  const inWords = countsInWords(counts, t);
  const notes = notesOn(counts, reason, t);

  return (
    <Touchable
      label={t.common.list([person.name, ...inWords, ...notes])}
      onPress={() =>
        router.navigate({
          pathname: '/tables/[id]/placement',
          params: { id: tableId, member: person.id },
        })
      }
      style={[styles.row, { backgroundColor: highlighted ? colors.accentSoft : colors.surface }]}
    >
      {largeText ? (
        <>
          <Text variant="strong">{person.name}</Text>
          <Row wraps gap="xs">
            {inWords.map((count) => (
              <Badge key={count} text={count} />
            ))}
          </Row>
        </>
      ) : (
        <CountColumns person={person} counts={counts} />
      )}
      <Bar counts={counts} most={most} />
      {notes.map((note) => (
        <Text key={note} variant="detail" color="muted">
          {note}
        </Text>
      ))}
    </Touchable>
  );
});

function CountColumns({ person, counts }: Pick<Props, 'person' | 'counts'>) {
  const highlighted = standsOut(counts);
  return (
    <Columns
      name={<Text variant="strong">{person.name}</Text>}
      renderRole={(role) => <Text variant="detail">{counts.byRole[role]}</Text>}
      total={<Text variant="strong">{counts.total}</Text>}
      rests={
        <Text variant="detail" color="muted">
          {counts.rests}
        </Text>
      }
      deviation={
        <Text
          variant={highlighted ? 'label' : 'detail'}
          color={highlighted ? 'accent' : 'muted'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {signed(counts.deviation)}
        </Text>
      }
    />
  );
}

function Bar({ counts, most }: Pick<Props, 'counts' | 'most'>) {
  const { colors, roles } = useTheme();
  const parts = [
    ...ROLES.map((role) => ({ turns: counts.byRole[role], color: roles[role].solid })),
    { turns: counts.playedElsewhere, color: colors.outline },
    { turns: most - counts.total, color: 'transparent' },
  ];
  return (
    <View style={styles.bar}>
      {parts
        .filter(({ turns }) => turns > 0)
        .map(({ turns, color }) => (
          <View key={color} style={[styles.part, { flex: turns, backgroundColor: color }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  bar: { flexDirection: 'row', gap: SPACE.xxs, height: SPACE.s },
  part: { borderRadius: RADIUS.tag },
});
