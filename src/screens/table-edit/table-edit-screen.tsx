import { useState } from 'react';
import { addSlot, hasRoomForSlot, newSlotPosition } from '../../domain/edits';
import type { Role } from '../../domain/roles';
import type { RotationTable, SlotAddress, Turn } from '../../domain/table';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useLargeText } from '../../ui/use-large-text';
import { useStrings } from '../../ui/use-strings';
import { goToTurn } from '../navigation/go-to-turn';
import { HistoryButtons } from '../turn-pager/history-buttons';
import { PagerControls } from '../turn-pager/pager-controls';
import { TableProblems } from '../turn-pager/table-problems';
import { TurnPage } from '../turn-pager/turn-page';
import { TurnPager } from '../turn-pager/turn-pager';
import { usePaging, type Paging } from '../turn-pager/use-paging';
import { AddSlot } from './add-slot';
import { LabelSheet } from './label-sheet';
import { SlotSheet } from './slot-sheet';
import { useEdit } from './use-edit';

export function TableEditScreen({ table }: { table: RotationTable }) {
  const words = useStrings().table;
  const paging = usePaging(table);
  const edit = useEdit(table);
  const largeText = useLargeText();
  const [openSlot, setOpenSlot] = useState<SlotAddress | null>(null);
  const [turnToLabel, setTurnToLabel] = useState<Turn | null>(null);

  function addAndOpen(turn: Turn, role: Role) {
    edit(addSlot(table, turn.index, role), words.done.added, () =>
      setOpenSlot({ turn: turn.index, slot: newSlotPosition(turn, role) }),
    );
  }

  const hint = (
    <Text variant="detail" color="muted">
      {words.edit.hint}
    </Text>
  );

  const renderPage = (turn: Turn) => (
    <TurnPage
      table={table}
      turn={turn}
      onPressSlot={setOpenSlot}
      headingAction={<PlaceButton turn={turn} onPress={() => setTurnToLabel(turn)} />}
      slotsAction={hasRoomForSlot(turn) && <AddSlot onAdd={(role) => addAndOpen(turn, role)} />}
      footnote={largeText && hint}
    />
  );

  const header = (
    <>
      <TableProblems table={table} />
      {!largeText && hint}
    </>
  );

  return (
    <Screen
      title={words.edit.title}
      scrolls={false}
      footer={<Footer table={table} paging={paging} />}
    >
      <TurnPager turns={table.turns} paging={paging} header={header} renderPage={renderPage} />
      {openSlot && (
        <SlotSheet table={table} at={openSlot} edit={edit} onClose={() => setOpenSlot(null)} />
      )}
      {turnToLabel && (
        <LabelSheet
          table={table}
          turn={turnToLabel}
          edit={edit}
          onClose={() => setTurnToLabel(null)}
        />
      )}
    </Screen>
  );
}

function PlaceButton({ turn, onPress }: { turn: Turn; onPress(): void }) {
  const words = useStrings().table.label;
  const spoken = turn.label ? words.change : words.add;
  if (useLargeText()) return <IconButton icon="place" label={spoken} onPress={onPress} />;
  return (
    <Button kind="quiet" icon="place" label={words.button} spokenLabel={spoken} onPress={onPress} />
  );
}

function Footer({ table, paging }: { table: RotationTable; paging: Paging }) {
  const { common } = useStrings();
  return (
    <>
      <PagerControls count={table.turns.length} paging={paging} />
      <Row>
        <HistoryButtons table={table} paging={paging} />
        <Button
          fills
          kind="main"
          label={common.done}
          onPress={() => goToTurn(table.id, paging.turn)}
        />
      </Row>
    </>
  );
}
