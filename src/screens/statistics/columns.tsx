import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLES, type Role } from '../../domain/roles';
import { Row } from '../../ui/layout';
import { RoleIcon } from '../../ui/role-icon';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { SPACE } from '../../ui/theme';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';

/** At the usual text size. */
const WIDTH = { name: 104, role: 30, count: 42, deviation: 44 };

type Props = {
  name: ReactNode;
  renderRole(role: Role): ReactNode;
  total: ReactNode;
  rests: ReactNode;
  deviation: ReactNode;
};

/** Lines up the headings and every row. Where the name has no room, the numbers drop below it. */
export function Columns({ name, renderRole, total, rests, deviation }: Props) {
  const scale = useTextScale();
  const cell = (width: number) => [styles.cell, { width: width * scale }];
  return (
    <Row wraps gap="xxs">
      <View style={[styles.name, { flexBasis: WIDTH.name * scale }]}>{name}</View>
      <View style={styles.numbers}>
        {ROLES.map((role) => (
          <View key={role} style={cell(WIDTH.role)}>
            {renderRole(role)}
          </View>
        ))}
        <View style={cell(WIDTH.count)}>{total}</View>
        <View style={cell(WIDTH.count)}>{rests}</View>
        <View style={cell(WIDTH.deviation)}>{deviation}</View>
      </View>
    </Row>
  );
}

/** Screen readers and large text do without these: each row then says what its numbers are. */
export function ColumnHeadings() {
  const words = useStrings().statistics;
  const { colors } = useTheme();
  if (useLargeText()) return null;

  const heading = (text: string) => (
    <Text variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Text>
  );
  return (
    <View aria-hidden style={[styles.headings, { backgroundColor: colors.inset }]}>
      <Columns
        name={null}
        renderRole={(role) => <RoleIcon role={role} />}
        total={heading(words.total)}
        rests={heading(words.rests)}
        deviation={heading(words.deviationHeading)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // If it could shrink too, a phone would ignore its basis, and the row would never wrap.
  name: { flexGrow: 1 },
  numbers: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', maxWidth: '100%' },
  cell: { alignItems: 'center', flexShrink: 1 },
  headings: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
