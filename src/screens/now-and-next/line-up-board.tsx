import { StyleSheet, View } from 'react-native';
import { roleGroups, timeAndPlace } from '../../domain/line-up';
import type { RotationTable, Turn } from '../../domain/table';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { BORDER, RADIUS, SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { spokenLineUp } from './line-up-words';
import { RoleLine, type NameLook } from './role-line';

const LOOKS = {
  now: { band: 'accent', edge: 'accent', color: 'onAccent', variant: 'name' },
  upNext: { band: 'inset', edge: 'line', color: 'text', variant: 'title' },
} as const;

type Props = NameLook & { which: keyof typeof LOOKS; table: RotationTable; turn: Turn };

/** Anyone in the street can read this, so it shows no broken rules: one could give a pair away. */
export function LineUpBoard({ which, table, turn, ...look }: Props) {
  const t = useStrings();
  const { colors } = useTheme();
  const { band, edge, ...heading } = LOOKS[which];
  const when = timeAndPlace(table, turn);

  return (
    <View
      accessible
      aria-label={t.common.list([t.day[which], spokenLineUp(table, turn, look.names, t)])}
      style={[styles.board, { backgroundColor: colors.surface, borderColor: colors[edge] }]}
    >
      <Row wraps style={[styles.heading, { backgroundColor: colors[band] }]}>
        <View style={[styles.which, { backgroundColor: colors.surface }]}>
          <Text variant="strong" color="accent">
            {t.day[which]}
          </Text>
        </View>
        <Text {...heading} style={styles.turn}>
          {t.common.turn(turn.index)}
        </Text>
        {when ? <Text {...heading}>{when}</Text> : null}
      </Row>
      {roleGroups(turn).map((group) => (
        <RoleLine key={group.role} {...group} {...look} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, borderWidth: BORDER.thick, borderRadius: RADIUS.card, overflow: 'hidden' },
  heading: { rowGap: 0, paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs },
  which: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xxs, borderRadius: RADIUS.tag },
  turn: { flexGrow: 1 },
});
