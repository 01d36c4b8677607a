import { router } from 'expo-router';
import { useState } from 'react';
import type { Attendance } from '../../domain/attendance';
import { nearestTurn } from '../../domain/current-turn';
import type { RotationTable } from '../../domain/table';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { PersonPicker } from '../../ui/people-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';
import { SearchProgress } from '../generation/search-progress';
import type { Search } from '../generation/use-search';
import { TurnStepper } from './turn-stepper';
import { useChoices } from './use-choices';

type Props = {
  table: RotationTable;
  kind: Attendance['kind'];
  suggestedTurn: number;
  search: Search;
  onChoose(attendance: Attendance): Promise<void>;
};

const addMember = () => router.navigate('/members/new');

/** The first step: one tap on a name leads to the changes. */
export function ChoosePerson({ table, kind, suggestedTurn, search, onChoose }: Props) {
  const { day } = useStrings();
  const [chosenTurn, setChosenTurn] = useState(suggestedTurn);
  const fromTurn = nearestTurn(table, chosenTurn);
  const choices = useChoices(table, { kind, fromTurn });
  const canAddMember = kind === 'arrived' && table.source === 'local';
  const newMember = { icon: 'add', label: day.replan.newMember, onPress: addMember } as const;
  const isEmpty = choices.people.length === 0;
  const searching = search.progress !== null;
  // In large text, the stepper would leave the list no room unless it scrolls away with it.
  const largeText = useLargeText();

  const stepper = (
    <TurnStepper
      table={table}
      kind={kind}
      fromTurn={fromTurn}
      disabled={searching}
      onChange={setChosenTurn}
    />
  );

  return (
    <Screen
      title={day[kind].title}
      headerRight={canAddMember && !isEmpty && <IconButton {...newMember} />}
      scrolls={isEmpty}
      footer={searching ? <SearchProgress search={search} /> : !largeText && stepper}
    >
      {isEmpty ? (
        <>
          {largeText && stepper}
          <EmptyState title={day[kind].nobody(fromTurn)} message={day.replan.tryAnotherTurn}>
            {canAddMember && <Button {...newMember} />}
          </EmptyState>
        </>
      ) : (
        <PersonPicker
          {...choices}
          intro={
            <>
              {largeText && stepper}
              <Text role="heading" variant="title">
                {day[kind].question}
              </Text>
            </>
          }
          onPick={({ id }) => onChoose({ kind, memberIds: [id], fromTurn })}
        />
      )}
    </Screen>
  );
}
