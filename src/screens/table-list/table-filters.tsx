import { useState } from 'react';
import { LIST_SORTS } from '../../domain/settings';
import type { TableFilter } from '../../domain/table-search';
import { useApp, useStore } from '../../state/app-context';
import { changeSettings } from '../../state/settings-actions';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { DateField } from '../../ui/date-field';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { CheckRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SearchField } from '../../ui/text-field';
import { useStrings } from '../../ui/use-strings';

type Props = { filter: TableFilter; onChange(filter: TableFilter): void };

export function TableFilters({ filter, onChange }: Props) {
  const { common, tableList: words } = useStrings();
  const [sheetOpen, setSheetOpen] = useState(false);
  const { query, from, to } = filter;

  return (
    <Column>
      <Row>
        <Column fills>
          <SearchField
            label={words.search}
            query={query}
            onChange={(typed) => onChange({ ...filter, query: typed })}
          />
        </Column>
        <IconButton
          tinted
          icon="filter"
          label={words.sortAndFilter}
          onPress={() => setSheetOpen(true)}
        />
      </Row>
      {(from !== null || to !== null) && (
        <Row>
          <Icon name="date" color="accent" />
          <Column fills>
            <Text variant="label" color="accent">
              {words.dateRange(from ? common.day(from) : '', to ? common.day(to) : '')}
            </Text>
          </Column>
          <IconButton
            icon="close"
            label={common.clear(words.eventDate)}
            onPress={() => onChange({ query, from: null, to: null })}
          />
        </Row>
      )}
      {sheetOpen && (
        <SortAndFilterSheet
          filter={filter}
          onChange={onChange}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Column>
  );
}

function SortAndFilterSheet({ filter, onChange, onClose }: Props & { onClose(): void }) {
  const app = useApp();
  const { common, tableList: words } = useStrings();
  const { listSort } = useStore().settings;
  const isBackwards = filter.from !== null && filter.to !== null && filter.to < filter.from;

  return (
    <Sheet
      title={words.sortAndFilter}
      onClose={onClose}
      footer={<Button kind="main" label={common.done} onPress={onClose} />}
    >
      <Section holdsRows title={words.sort}>
        <Column gap="xxs" role="radiogroup" aria-label={words.sort}>
          {LIST_SORTS.map((sort) => (
            <CheckRow
              key={sort}
              role="radio"
              title={words.sorts[sort]}
              checked={sort === listSort}
              onPress={() => changeSettings(app, { listSort: sort })}
            />
          ))}
        </Column>
      </Section>
      <Section title={words.eventDate} hint={words.undatedHidden}>
        <DateField
          mode="date"
          label={words.from}
          value={filter.from}
          onChange={(from) => onChange({ ...filter, from })}
        />
        <DateField
          mode="date"
          label={words.to}
          value={filter.to}
          error={isBackwards ? words.rangeBackwards : undefined}
          onChange={(to) => onChange({ ...filter, to })}
        />
      </Section>
    </Sheet>
  );
}
