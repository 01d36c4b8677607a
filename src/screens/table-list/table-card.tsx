import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { countEmptySlots, type RotationTable } from '../../domain/table';
import { violationsOf } from '../../domain/violations';
import type { Strings } from '../../i18n/strings';
import { Badge, type BadgeProps } from '../../ui/badge';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Menu } from '../../ui/menu';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useStrings } from '../../ui/use-strings';
import { SwipeActions } from './swipe-actions';
import { useCardActions } from './use-card-actions';

export const TableCard = memo(function TableCard({ table }: { table: RotationTable }) {
  const t = useStrings();
  const actions = useCardActions(table);
  const [menuOpen, setMenuOpen] = useState(false);

  const date = table.eventDate ? t.common.day(table.eventDate) : t.tableList.noDate;
  const sizes = [
    t.common.turnCount(table.turns.length),
    t.common.memberCount(table.memberSnapshot.length),
  ];
  const badges = badgesOf(table, t);

  return (
    <>
      <SwipeActions actions={actions}>
        <Card style={styles.card}>
          <Touchable
            label={t.common.list([table.title, date, ...sizes, ...badges.map(({ text }) => text)])}
            onPress={() => router.navigate({ pathname: '/tables/[id]', params: { id: table.id } })}
            accessibilityActions={actions.map(({ icon, title }) => ({ name: icon, label: title }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ icon }) => icon === nativeEvent.actionName)?.onPress()
            }
            style={styles.summary}
          >
            <Text variant="label" color={table.eventDate ? 'accent' : 'muted'}>
              {date}
            </Text>
            <Text variant="title" numberOfLines={3}>
              {table.title}
            </Text>
            <Text variant="detail" color="muted">
              {sizes.join(' · ')}
            </Text>
            {badges.length > 0 && (
              <Row wraps gap="xs" style={styles.badges}>
                {badges.map((badge) => (
                  <Badge key={badge.text} {...badge} />
                ))}
              </Row>
            )}
          </Touchable>
          <IconButton
            icon="more"
            label={t.tableList.actionsFor(table.title)}
            onPress={() => setMenuOpen(true)}
          />
        </Card>
      </SwipeActions>
      {menuOpen && <Menu title={table.title} items={actions} onClose={() => setMenuOpen(false)} />}
    </>
  );
});

function badgesOf(table: RotationTable, { common }: Strings): BadgeProps[] {
  const emptySlots = countEmptySlots(table.turns);
  const violations = violationsOf(table);
  const badges: BadgeProps[] = [];
  if (emptySlots > 0) {
    badges.push({ tone: 'problem', icon: 'emptySlot', text: common.emptySlotCount(emptySlots) });
  }
  if (violations.length > 0) {
    badges.push({
      tone: 'problem',
      icon: 'problem',
      text: common.violationCount(violations.length),
    });
  }
  for (const rule of new Set(violations.map((violation) => violation.rule))) {
    badges.push({ tone: 'problem', text: common.rules[rule] });
  }
  if (table.source === 'imported') badges.push({ icon: 'importData', text: common.imported });
  return badges;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: SPACE.xs },
  summary: { flex: 1, gap: SPACE.xxs, padding: SPACE.m, paddingRight: 0 },
  badges: { marginTop: SPACE.xs },
});
