import { useState } from 'react';
import { placeMember, slotAt, swapSlots } from '../../domain/edits';
import { timeAndPlace } from '../../domain/line-up';
import type { RotationTable, SlotAddress } from '../../domain/table';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { RoleCard } from '../turn-pager/role-card';
import { SlotRow } from '../turn-pager/slot-row';
import { CandidateList } from './candidate-list';
import { SlotActions } from './slot-actions';
import { SwapList } from './swap-list';
import type { Edit } from './use-edit';

type Props = { table: RotationTable; at: SlotAddress; edit: Edit; onClose(): void };

/** All that can be done to one slot. Any edit closes it. */
export function SlotSheet({ table, at, edit, onClose }: Props) {
  const { common, table: words } = useStrings();
  const { people, nameOf } = useTableNames(table);
  const [swapping, setSwapping] = useState(false);
  const turn = table.turns[at.turn];
  const slot = slotAt(table, at);
  if (!turn || !slot) return null;

  const current = (
    <RoleCard role={slot.role}>
      <SlotRow table={table} at={at} person={people.find(({ id }) => id === slot.memberId)} />
    </RoleCard>
  );

  return (
    <Sheet
      title={`${common.turn(at.turn)}  ${timeAndPlace(table, turn)}`.trim()}
      onClose={onClose}
      scrolls={false}
      footer={swapping && <Button label={words.swap.back} onPress={() => setSwapping(false)} />}
    >
      {swapping ? (
        <SwapList
          table={table}
          at={at}
          intro={current}
          onPick={(other) => edit(swapSlots(table, at, other), words.done.swapped, onClose)}
        />
      ) : (
        <CandidateList
          table={table}
          at={at}
          intro={
            <Column>
              {current}
              <SlotActions
                table={table}
                at={at}
                onEdit={(edited, announcement) => edit(edited, announcement, onClose)}
                onSwap={() => setSwapping(true)}
              />
            </Column>
          }
          onPick={(id) => edit(placeMember(table, at, id), words.done.placed(nameOf(id)), onClose)}
        />
      )}
    </Sheet>
  );
}
