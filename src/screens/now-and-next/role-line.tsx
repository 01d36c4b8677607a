import { StyleSheet, View, type TextStyle } from 'react-native';
import type { RoleGroup } from '../../domain/line-up';
import type { TableNames } from '../../i18n/table-names';
import { RoleIcon } from '../../ui/role-icon';
import { Text } from '../../ui/text';
import { BORDER, SIZE, SPACE } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';

export type NameLook = {
  names: TableNames;
  nameType: TextStyle;
  /** This member's name stands out. */
  followedId: string | undefined;
};

/** A role's mark and its players, two abreast where their names are short enough. */
export function RoleLine({ role, slots, ...look }: RoleGroup & NameLook) {
  const { common } = useStrings();
  const { colors, roles } = useTheme();
  const stacked = useLargeText();

  return (
    <View style={[styles.line, !stacked && styles.row, { borderColor: colors.line }]}>
      <View style={{ backgroundColor: roles[role].soft }}>
        <View style={stacked ? styles.above : styles.beside}>
          <RoleIcon role={role} size={SIZE.smallIcon} />
          <Text variant="caption" centered style={{ color: roles[role].ink }}>
            {common.roles[role]}
          </Text>
        </View>
      </View>
      <View style={[styles.players, !stacked && styles.fills]}>
        <View style={styles.tags}>
          {slots.map(({ position, memberId }) => (
            <NameTag key={position} memberId={memberId} {...look} />
          ))}
        </View>
      </View>
    </View>
  );
}

function NameTag({
  memberId,
  names,
  nameType,
  followedId,
}: NameLook & { memberId: string | null }) {
  const { common } = useStrings();
  const { colors } = useTheme();
  const followed = memberId === followedId;
  const fill = followed ? colors.accent : colors.surface;

  return (
    <View style={[styles.tag, { backgroundColor: fill, borderColor: colors.line }]}>
      {memberId === null ? (
        <Text variant="name" color="problem" style={nameType}>
          {common.emptySlot}
        </Text>
      ) : (
        <Text variant="name" color={followed ? 'onAccent' : 'text'} style={nameType}>
          {names.nameOf(memberId)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, borderTopWidth: BORDER.thin },
  row: { flexDirection: 'row' },
  beside: {
    width: SIZE.target + SPACE.xs,
    flexGrow: 1,
    // Beside a long list of names, the mark stays near the first one.
    maxHeight: 2.5 * SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xxs,
  },
  above: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingHorizontal: SPACE.s },
  players: { overflow: 'hidden' },
  fills: { flex: 1 },
  // Each name has a border above and to its left, so that one on two lines isn't read as two.
  // The negative margins hide the outermost borders.
  tags: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    marginLeft: -BORDER.thin,
    marginTop: -BORDER.thin,
  },
  tag: {
    flexGrow: 1,
    justifyContent: 'center',
    // Just under half, so that rounding never pushes the second name onto a line of its own.
    minWidth: '49.5%',
    maxWidth: '100%',
    paddingLeft: SPACE.s,
    paddingRight: SPACE.xs,
    borderLeftWidth: BORDER.thin,
    borderTopWidth: BORDER.thin,
  },
});
