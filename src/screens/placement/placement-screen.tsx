import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { talliesOf } from '../../domain/fair-share';
import type { RotationTable } from '../../domain/table';
import { Button } from '../../ui/button';
import { PersonPicker } from '../../ui/people-list';
import { Screen } from '../../ui/screen';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { MemberTurns } from './member-turns';

export function PlacementScreen({ table }: { table: RotationTable }) {
  const words = useStrings().statistics;
  const { member } = useLocalSearchParams<{ member?: string }>();
  const { people } = useTableNames(table);
  const played = useMemo(
    () => new Map(talliesOf(table).map((tally) => [tally.memberId, tally.played])),
    [table],
  );
  const chosen = people.find(({ id }) => id === member);

  if (!chosen) {
    return (
      <Screen title={words.placement} scrolls={false}>
        <PersonPicker
          people={people}
          detailOf={({ id }) => words.turnsPlayed(played.get(id) ?? 0)}
          onPick={({ id }) => router.setParams({ member: id })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={words.placement}
      footer={
        <Button
          icon="members"
          label={words.anotherMember}
          onPress={() => router.setParams({ member: undefined })}
        />
      }
    >
      <MemberTurns table={table} person={chosen} />
    </Screen>
  );
}
