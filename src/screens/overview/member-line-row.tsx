import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Person } from '../../domain/member';
import type { Mark, MemberLine } from '../../domain/member-lines';
import { Icon } from '../../ui/icon';
import { RoleIcon } from '../../ui/role-icon';
import { Text } from '../../ui/text';
import { BORDER, RADIUS, SIZE, SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { overTurns, type Geometry } from './geometry';
import type { Grid } from './grid';
import { RowHeading } from './row-heading';
import { TurnStrip } from './turn-strip';

type Props = { grid: Grid; person: Person; lineOf(memberId: string): MemberLine };

export const MemberLineRow = memo(function MemberLineRow({ grid, person, lineOf }: Props) {
  const { common, setup } = useStrings();
  const { colors } = useTheme();
  const { geometry } = grid;
  const { marks, away } = lineOf(person.id);
  const spokenMarks = marks.map(({ turn, role, broken }) =>
    [common.turn(turn), common.roles[role], ...broken.map((rule) => common.rules[rule])].join(' '),
  );
  const spokenAway = away.map(({ from, to }) =>
    common.labelled(common.away, setup.away.turns(from, to)),
  );

  return (
    <View
      accessible
      aria-label={common.list([person.name, ...spokenMarks, ...spokenAway])}
      style={[styles.row, { height: geometry.rowHeight, borderColor: colors.line }]}
    >
      <RowHeading grid={grid} text={person.name} />
      {away.map(({ from, to }) => (
        <View
          key={from}
          style={[overTurns(geometry, from, to), styles.away, { backgroundColor: colors.inset }]}
        >
          <Text variant="caption" color="muted" numberOfLines={1}>
            {common.away}
          </Text>
          {/* The word may be scrolled out of view. */}
          <View style={[styles.awayLine, { backgroundColor: colors.outline }]} />
        </View>
      ))}
      {marks.map((mark) => (
        <RoleMark key={mark.turn} {...mark} geometry={geometry} />
      ))}
      <TurnStrip grid={grid} />
    </View>
  );
});

function RoleMark({ turn, role, broken, geometry }: Mark & { geometry: Geometry }) {
  const { colors, roles } = useTheme();
  const side = geometry.turnWidth - (geometry.compact ? SPACE.xxs : SPACE.s);
  const look =
    broken.length > 0
      ? {
          backgroundColor: colors.problemSoft,
          borderColor: colors.problem,
          borderWidth: BORDER.thick,
        }
      : { backgroundColor: roles[role].soft };
  return (
    <View style={overTurns(geometry, turn)}>
      <View style={[styles.mark, { width: side, height: side }, look]}>
        <RoleIcon role={role} size={geometry.compact ? SIZE.smallIcon : SIZE.icon} />
      </View>
      {broken.length > 0 && (
        <View style={[styles.flag, { backgroundColor: colors.problem }]}>
          <Icon name="problem" color="surface" size={geometry.compact ? SPACE.s : SPACE.m} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: BORDER.thin },
  away: { flexDirection: 'row', gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  awayLine: { flex: 1, height: BORDER.thin },
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tag },
  flag: { position: 'absolute', top: 0, right: 0, padding: SPACE.xxs, borderRadius: RADIUS.tag },
});
