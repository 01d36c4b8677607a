import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Role } from '../domain/roles';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './layout';
import { RoleIcon } from './role-icon';
import { Text } from './text';
import { RADIUS, SIZE, SPACE, type Tint } from './theme';
import { useStrings } from './use-strings';
import { useTheme } from './use-theme';

const TONES = {
  plain: { ink: 'muted', soft: 'inset' },
  accent: { ink: 'accent', soft: 'accentSoft' },
  problem: { ink: 'problem', soft: 'problemSoft' },
} as const;

export type BadgeProps = { text: string; tone?: keyof typeof TONES; icon?: IconName };

export function Badge({ text, tone = 'plain', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { ink, soft } = TONES[tone];
  return (
    <Tag text={text} tint={{ ink: colors[ink], soft: colors[soft] }}>
      {icon && <Icon name={icon} color={ink} size={SIZE.smallIcon} />}
    </Tag>
  );
}

/** A role's icon and word, in its colour, with a count after them if one is given. */
export function RoleBadge({ role, count }: { role: Role; count?: number }) {
  const { roles } = useTheme();
  const word = useStrings().common.roles[role];
  return (
    <Tag text={count === undefined ? word : `${word} ${count}`} tint={roles[role]}>
      <RoleIcon role={role} size={SIZE.smallIcon} />
    </Tag>
  );
}

function Tag({ text, tint, children }: { text: string; tint: Tint; children: ReactNode }) {
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tint.soft }]}>
      {children}
      <Text variant="label" style={{ color: tint.ink }}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
});
