import { useMemo, useState } from 'react';
import { toBalancedTable } from '../../domain/fair-share';
import { MAX_BALANCED_TABLES } from '../../domain/limits';
import type { BalancedTable, RotationTable } from '../../domain/table';
import { NO_FILTER, searchTables, tablesWithAnyOf } from '../../domain/table-search';
import { useStore } from '../../state/app-context';
import { findTable } from '../../state/table-actions';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { Fold } from '../../ui/fold';
import { List } from '../../ui/list';
import { CheckRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { RemovableRow } from './removable-row';

type Props = {
  /** The table that is being set up. */
  tableId: string;
  memberIds: readonly string[];
  balanced: readonly BalancedTable[];
  onChange(balanced: readonly BalancedTable[]): void;
};

export function BalanceFold(props: Props) {
  const { balanced, onChange } = props;
  const store = useStore();
  const { common, setup } = useStrings();
  const words = setup.balance;
  const [choosing, setChoosing] = useState(false);
  const summary = common.list(balanced.map(({ title }) => title)) || setup.none;

  return (
    <Fold icon="statistics" title={words.title} summary={summary}>
      <Text variant="detail" color="muted">
        {words.hint}
      </Text>
      {balanced.map((table) => (
        <RemovableRow
          key={table.tableId}
          title={table.title}
          detail={findTable(store, table.tableId) ? undefined : words.notOnPhone}
          onRemove={() => onChange(balanced.filter((other) => other !== table))}
        />
      ))}
      <Button icon="tables" label={words.choose} onPress={() => setChoosing(true)} />
      {choosing && <BalanceSheet {...props} onClose={() => setChoosing(false)} />}
    </Fold>
  );
}

function BalanceSheet({
  tableId,
  memberIds,
  balanced,
  onChange,
  onClose,
}: Props & { onClose(): void }) {
  const { tables } = useStore();
  const { common, setup } = useStrings();
  const { tell } = useDialogs();
  const words = setup.balance;

  const others = useMemo(() => {
    const related = tablesWithAnyOf(tables, memberIds).filter(({ id }) => id !== tableId);
    return searchTables(related, NO_FILTER, 'updated');
  }, [tables, tableId, memberIds]);

  function toggle(table: RotationTable) {
    const rest = balanced.filter((other) => other.tableId !== table.id);
    if (rest.length < balanced.length) onChange(rest);
    else if (rest.length < MAX_BALANCED_TABLES) onChange([...rest, toBalancedTable(table)]);
    else void tell(words.limit);
  }

  const done = <Button kind="main" label={common.done} onPress={onClose} />;
  return (
    <Sheet title={words.choose} scrolls={false} footer={done} onClose={onClose}>
      <List
        data={others}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState title={words.noOthers} />}
        renderItem={({ item }) => (
          <CheckRow
            title={item.title}
            detail={item.eventDate ? common.day(item.eventDate) : undefined}
            checked={balanced.some((table) => table.tableId === item.id)}
            onPress={() => toggle(item)}
          />
        )}
      />
    </Sheet>
  );
}
