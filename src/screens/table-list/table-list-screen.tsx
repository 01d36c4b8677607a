import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { NO_FILTER, searchTables } from '../../domain/table-search';
import { useStore } from '../../state/app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { List } from '../../ui/list';
import { NoMatches } from '../../ui/no-matches';
import { Screen } from '../../ui/screen';
import { SPACE } from '../../ui/theme';
import { useStrings } from '../../ui/use-strings';
import { useOpenFile } from '../files/use-open-file';
import { TableCard } from './table-card';
import { TableFilters } from './table-filters';

export function TableListScreen() {
  const { common, files, tableList: words } = useStrings();
  const { tables, members } = useStore();
  const openFile = useOpenFile();
  const isEmpty = tables.length === 0;

  return (
    <Screen
      title={common.tabs.tables}
      scrolls={isEmpty}
      headerRight={
        !isEmpty && <IconButton icon="openFile" label={files.openFile} onPress={openFile} />
      }
      footer={
        <Button
          kind="main"
          icon="add"
          label={words.newTable}
          onPress={() => router.navigate('/tables/new')}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          title={words.empty}
          message={members.length > 0 ? words.emptyWithMembers : words.emptyWithoutMembers}
        >
          <Button icon="openFile" label={files.openFile} onPress={openFile} />
        </EmptyState>
      ) : (
        <Tables />
      )}
    </Screen>
  );
}

function Tables() {
  const { tables, settings } = useStore();
  const [filter, setFilter] = useState(NO_FILTER);
  const shown = useMemo(
    () => searchTables(tables, filter, settings.listSort),
    [tables, filter, settings.listSort],
  );

  return (
    <List
      data={shown}
      keyExtractor={(table) => table.id}
      renderItem={({ item }) => <TableCard table={item} />}
      initialNumToRender={7}
      ListHeaderComponent={<TableFilters filter={filter} onChange={setFilter} />}
      ListHeaderComponentStyle={styles.filters}
      ListEmptyComponent={<NoMatches onClear={() => setFilter(NO_FILTER)} />}
    />
  );
}

const styles = StyleSheet.create({ filters: { marginBottom: SPACE.l } });
