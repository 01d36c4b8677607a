import { useState } from 'react';
import { labelTurn } from '../../domain/edits';
import { MAX_LENGTH } from '../../domain/limits';
import type { RotationTable, Turn } from '../../domain/table';
import { typedFields } from '../../formats/files/fields';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import type { Edit } from './use-edit';

type Props = { table: RotationTable; turn: Turn; edit: Edit; onClose(): void };

export function LabelSheet({ table, turn, edit, onClose }: Props) {
  const { common, table: words } = useStrings();
  const { confirmDiscard } = useDialogs();
  const [text, setText] = useState(turn.label ?? '');
  const fits = typedFields.turnLabel.safeParse(text).success;
  const labelled = labelTurn(table, turn.index, text);

  function save() {
    if (fits) edit(labelled, words.done.labelled, onClose);
  }

  async function close() {
    if (labelled === table || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={common.turn(turn.index)}
      onClose={close}
      footer={<Button kind="main" label={common.save} disabled={!fits} onPress={save} />}
    >
      <TextField
        autoFocus
        label={words.label.field}
        placeholder={words.label.example}
        hint={words.label.hint}
        error={fits ? undefined : common.tooLong(MAX_LENGTH.turnLabel)}
        defaultValue={text}
        onChangeText={setText}
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
