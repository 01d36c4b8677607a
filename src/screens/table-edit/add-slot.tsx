import { StyleSheet } from 'react-native';
import { ROLES, type Role } from '../../domain/roles';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { ToolButton } from '../../ui/tool-button';
import { useStrings } from '../../ui/use-strings';

export function AddSlot({ onAdd }: { onAdd(role: Role): void }) {
  const { common, table } = useStrings();
  return (
    <Column style={styles.section}>
      <Text role="heading" variant="label">
        {table.edit.addSlot}
      </Text>
      <Row gap="xs">
        {ROLES.map((role) => (
          <ToolButton
            key={role}
            icon="add"
            label={common.roles[role]}
            spokenLabel={table.edit.addSlotOf(common.roles[role])}
            onPress={() => onAdd(role)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.s } });
