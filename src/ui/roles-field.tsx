import { StyleSheet, View } from 'react-native';
import { inRoleOrder, ROLES, type Role } from '../domain/roles';
import { CheckMark } from './check-mark';
import { Field, type FieldWords } from './field';
import { Row } from './layout';
import { RoleIcon } from './role-icon';
import { Text } from './text';
import { BORDER, RADIUS, SIZE, SPACE } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';
import { useStrings } from './use-strings';
import { useTheme } from './use-theme';

type Props = FieldWords & {
  value: readonly Role[];
  onChange(roles: Role[]): void;
};

export function RolesField({ value, onChange, ...words }: Props) {
  const largeText = useLargeText();

  function toggle(toggled: Role) {
    if (value.includes(toggled)) onChange(value.filter((role) => role !== toggled));
    else onChange(inRoleOrder([...value, toggled]));
  }

  return (
    <Field {...words}>
      <Row
        role="group"
        aria-label={words.label}
        style={[styles.tiles, largeText && styles.stacked]}
      >
        {ROLES.map((role) => (
          <RoleTile
            key={role}
            role={role}
            checked={value.includes(role)}
            onPress={() => toggle(role)}
          />
        ))}
      </Row>
    </Field>
  );
}

function RoleTile({ role, checked, onPress }: { role: Role; checked: boolean; onPress(): void }) {
  const { colors, roles } = useTheme();
  const word = useStrings().common.roles[role];
  const look = checked
    ? { backgroundColor: roles[role].soft, borderColor: roles[role].ink }
    : { backgroundColor: colors.surface, borderColor: colors.line };
  return (
    <Touchable
      label={word}
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.tile, look]}
    >
      <View style={styles.mark}>
        <CheckMark role="checkbox" checked={checked} size={SIZE.smallIcon} />
      </View>
      <RoleIcon role={role} size={SIZE.largeIcon} />
      <Text variant="label" centered style={{ color: roles[role].ink }}>
        {word}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  stacked: { flexDirection: 'column' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    width: '100%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: BORDER.thin,
  },
  mark: { position: 'absolute', top: SPACE.s, left: SPACE.s },
});
