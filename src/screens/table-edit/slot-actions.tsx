import { clearSlot, isExtraSlot, pinSlot, removeSlot, slotAt, unpinSlot } from '../../domain/edits';
import type { RotationTable, SlotAddress } from '../../domain/table';
import { Row } from '../../ui/layout';
import { ToolButton } from '../../ui/tool-button';
import { useStrings } from '../../ui/use-strings';

type Props = {
  table: RotationTable;
  at: SlotAddress;
  onEdit(edited: RotationTable, announcement: string): void;
  onSwap(): void;
};

export function SlotActions({ table, at, onEdit, onSwap }: Props) {
  const { picker, done } = useStrings().table;
  const slot = slotAt(table, at);
  const filled = Boolean(slot?.memberId);
  const pinned = Boolean(slot?.pinned);

  const pin = () => onEdit(pinSlot(table, at), done.pinned);
  const unpin = () => onEdit(unpinSlot(table, at), done.unpinned);
  const clear = () => onEdit(clearSlot(table, at), done.cleared);
  const remove = () => onEdit(removeSlot(table, at), done.removed);

  return (
    <Row gap="xs">
      {filled && !pinned && <ToolButton icon="pin" label={picker.pin} onPress={pin} />}
      {pinned && <ToolButton icon="unpin" label={picker.unpin} onPress={unpin} />}
      {table.turns.length > 1 && <ToolButton icon="swap" label={picker.swap} onPress={onSwap} />}
      {filled && <ToolButton icon="emptySlot" label={picker.clear} onPress={clear} />}
      {isExtraSlot(table, at) && (
        <ToolButton icon="delete" label={picker.remove} onPress={remove} />
      )}
    </Row>
  );
}
