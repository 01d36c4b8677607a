import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Member } from '../../domain/member';
import { inRoleOrder } from '../../domain/roles';
import { Badge, RoleBadge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';

export const MemberRow = memo(function MemberRow({ member }: { member: Member }) {
  const { common, members: words } = useStrings();
  const largeText = useLargeText();
  const { id, name, reading, inactive } = member;
  const grade = common.grades[member.grade];
  const roles = inRoleOrder(member.roles);
  const facts = [name, grade, ...roles.map((role) => common.roles[role])];

  return (
    <Touchable
      label={common.list(inactive ? [...facts, words.inactive] : facts)}
      onPress={() => router.navigate({ pathname: '/members/[id]', params: { id } })}
      style={styles.row}
    >
      <Row fills wraps>
        <Column gap="xs" fills={!largeText} style={largeText && styles.fullWidth}>
          <Row wraps style={styles.names}>
            <Text variant="strong" color={inactive ? 'muted' : 'text'}>
              {name}
            </Text>
            {reading ? (
              <Text variant="detail" color="muted">
                {reading}
              </Text>
            ) : null}
          </Row>
          <Row gap="xs" wraps>
            {inactive && <Badge text={words.inactive} />}
            {roles.map((role) => (
              <RoleBadge key={role} role={role} />
            ))}
          </Row>
        </Column>
        <Text variant="strong" color="accent">
          {grade}
        </Text>
      </Row>
      <Icon name="next" color="outline" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, paddingVertical: SPACE.s },
  // With large text, the grade goes below rather than squeeze the name.
  fullWidth: { width: '100%' },
  names: { rowGap: 0 },
});
