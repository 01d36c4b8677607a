import { useState } from 'react';
import type { Attendance } from '../../domain/attendance';
import { peopleAmong } from '../../domain/member';
import type { RotationTable } from '../../domain/table';
import { Button } from '../../ui/button';
import { PeopleChecklist } from '../../ui/people-checklist';
import { Sheet } from '../../ui/sheet';
import { useStrings } from '../../ui/use-strings';
import { useChoices } from './use-choices';

type Props = {
  table: RotationTable;
  attendance: Attendance;
  onDone(memberIds: readonly string[]): void;
  onClose(): void;
};

/** For siblings who go home together, and for a tap on the wrong name. */
export function PeopleSheet({ table, attendance, onDone, onClose }: Props) {
  const { day } = useStrings();
  const { people } = useChoices(table, attendance);
  const [tickedIds, setTickedIds] = useState(attendance.memberIds);
  const memberIds = peopleAmong(people, tickedIds).map(({ id }) => id);

  return (
    <Sheet
      title={day[attendance.kind].question}
      onClose={onClose}
      scrolls={false}
      footer={
        <Button
          kind="main"
          label={day.replan.seeChanges}
          disabled={memberIds.length === 0}
          onPress={() => onDone(memberIds)}
        />
      }
    >
      <PeopleChecklist people={people} tickedIds={tickedIds} onChange={setTickedIds} />
    </Sheet>
  );
}
