import { memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { timeAndPlace } from '../../domain/line-up';
import { searchPeople } from '../../domain/names';
import { swapPartnersFor, type SwapPartner } from '../../domain/swap-partners';
import type { RotationTable, SlotAddress } from '../../domain/table';
import { RoleBadge } from '../../ui/badge';
import { Divider } from '../../ui/divider';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { List } from '../../ui/list';
import { NoMatches } from '../../ui/no-matches';
import { ProblemLines } from '../../ui/problem-line';
import { Text } from '../../ui/text';
import { SearchField } from '../../ui/text-field';
import { SPACE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { ChoiceRow } from './choice-row';

type Props = {
  table: RotationTable;
  at: SlotAddress;
  intro: ReactNode;
  onPick(other: SlotAddress): void;
};

export function SwapList({ table, at, intro, onPick }: Props) {
  const t = useStrings();
  const { people, nameOf } = useTableNames(table);
  const [query, setQuery] = useState('');
  const partners = useMemo(() => swapPartnersFor(table, at), [table, at]);
  const found = new Set<string | null>(searchPeople(people, query).map(({ id }) => id));
  useAnnouncement(t.table.swap.hint);

  return (
    <List
      data={query === '' ? partners : partners.filter(({ memberId }) => found.has(memberId))}
      keyExtractor={(partner) => `${partner.at.turn} ${partner.at.slot}`}
      renderItem={({ item }) => (
        <PartnerRow table={table} partner={item} nameOf={nameOf} onPick={onPick} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Column gap="m" style={styles.header}>
          {intro}
          <Text variant="detail">{t.table.swap.hint}</Text>
          <SearchField label={t.common.searchByName} query={query} onChange={setQuery} />
        </Column>
      }
      ListEmptyComponent={
        partners.length > 0 ? (
          <NoMatches onClear={() => setQuery('')} />
        ) : (
          <EmptyState title={t.table.swap.nobody} />
        )
      }
    />
  );
}

type RowProps = Pick<Props, 'table' | 'onPick'> & {
  partner: SwapPartner;
  nameOf(memberId: string): string;
};

const PartnerRow = memo(function PartnerRow({ table, partner, nameOf, onPick }: RowProps) {
  const { common, table: words } = useStrings();
  const { at, role, memberId, pinned, objections } = partner;
  const turn = table.turns[at.turn];
  const name = memberId === null ? common.emptySlot : nameOf(memberId);
  const reasons = objections.map((objection) =>
    common.labelled(nameOf(objection.memberId), common.rules[objection.rule]),
  );
  const details = [common.turn(at.turn), turn && timeAndPlace(table, turn), pinned && words.pinned];

  return (
    <ChoiceRow
      spokenLabel={common.list([name, common.turn(at.turn), common.roles[role], ...reasons])}
      name={name}
      detail={details.filter(Boolean).join(' · ')}
      greyed={reasons.length > 0}
      badge={<RoleBadge role={role} />}
      onPress={() => onPick(at)}
    >
      <ProblemLines texts={reasons} />
    </ChoiceRow>
  );
});

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.m } });
