import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { RotationTable } from '../../domain/table';
import { useStore } from '../../state/app-context';
import { findTable } from '../../state/table-actions';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useStrings } from '../../ui/use-strings';

/** Makes a route of a screen that shows the table named by the route's `id`. */
export function withTable(TableScreen: ComponentType<{ table: RotationTable }>) {
  return function TableRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    const table = findTable(useStore(), id);
    return table ? <TableScreen key={id} table={table} /> : <TableGone />;
  };
}

function TableGone() {
  const { common } = useStrings();
  return (
    <Screen title={common.appName}>
      <EmptyState title={common.tableGone}>
        <Button label={common.backToTables} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
