import { useState } from 'react';
import type { Attendance } from '../../domain/attendance';
import { countChanges } from '../../domain/changes';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { SearchProgress } from '../generation/search-progress';
import type { Search } from '../generation/use-search';
import { ChangeList } from './change-list';
import { PeopleSheet } from './people-sheet';
import { ProposalNotices } from './proposal-notices';
import { TurnStepper } from './turn-stepper';
import type { Proposal } from './use-proposal';
import { useShareChanges } from './use-share-changes';

type Props = {
  proposal: Proposal;
  search: Search;
  onRevise(attendance: Attendance): void;
  onApprove(): void;
};

/** The second step: the changes, with the people and the turn still open to correction. */
export function ReviewChanges({ proposal, search, onRevise, onApprove }: Props) {
  const { before, table, attendance, changes } = proposal;
  const { kind, memberIds, fromTurn } = attendance;
  const { common, day } = useStrings();
  const { nameOf } = useTableNames(table);
  const share = useShareChanges({ table, fromTurn, changes, approved: false });
  const [choosingPeople, setChoosingPeople] = useState(false);
  const words = day.replan;
  const searching = search.progress !== null;
  useAnnouncement(
    common.list([words.proposedFrom(fromTurn), words.changeCount(countChanges(changes))]),
  );

  const changeTurn = (turn: number) => onRevise({ ...attendance, fromTurn: turn });

  function changePeople(ids: readonly string[]) {
    setChoosingPeople(false);
    onRevise({ ...attendance, memberIds: ids });
  }

  return (
    <Screen
      title={day[kind].title}
      headerRight={
        changes.length > 0 && <IconButton icon="share" label={words.shareChanges} onPress={share} />
      }
      scrolls={false}
      footer={
        <>
          <SearchProgress search={search} />
          <Button
            kind="main"
            icon="check"
            label={words.approve}
            disabled={searching}
            onPress={onApprove}
          />
        </>
      }
    >
      <ChangeList table={table} changes={changes}>
        <Card>
          <Text role="heading" variant="title">
            {day[kind].summary(common.list(memberIds.map(nameOf)))}
          </Text>
          <Button
            icon="members"
            label={words.changePeople}
            disabled={searching}
            onPress={() => setChoosingPeople(true)}
          />
          <Divider />
          <TurnStepper
            table={table}
            kind={kind}
            fromTurn={fromTurn}
            disabled={searching}
            onChange={changeTurn}
          />
        </Card>
        <ProposalNotices proposal={proposal} onChangeTurn={changeTurn} />
      </ChangeList>
      {choosingPeople && (
        <PeopleSheet
          table={before}
          attendance={attendance}
          onDone={changePeople}
          onClose={() => setChoosingPeople(false)}
        />
      )}
    </Screen>
  );
}
