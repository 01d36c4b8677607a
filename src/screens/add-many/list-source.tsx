import { useState } from 'react';
import type { RosterRefusal } from '../../domain/roster/refusal';
import { readRosterText, type Roster, type RosterResult } from '../../formats/roster/read-roster';
import { useApp } from '../../state/app-context';
import { pickRoster } from '../../state/roster-actions';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { waitOutDoubleTap } from '../../ui/double-tap';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useStrings } from '../../ui/use-strings';

type Props = { text: string; onChangeText(text: string): void; onRead(roster: Roster): void };

/** The first step: choose a file, or paste. */
export function ListSource({ text, onChangeText, onRead }: Props) {
  const app = useApp();
  const { title, source, refusals } = useStrings().roster;
  const [refusal, setRefusal] = useState<RosterRefusal | null>(null);

  function show(result: RosterResult | null) {
    if (result?.ok) onRead(result.roster);
    else setRefusal(result?.cause ?? null);
  }

  async function readText() {
    // Confirm takes this button's place, and a second tap would land on it.
    await waitOutDoubleTap();
    show(readRosterText(text));
  }

  return (
    <Screen
      title={title}
      footer={
        <Button kind="main" label={source.check} disabled={text.trim() === ''} onPress={readText} />
      }
    >
      {refusal ? (
        <Notice tone="problem" title={source.refused} message={refusals[refusal]} />
      ) : (
        <Text>{source.intro}</Text>
      )}
      <Card holdsRows>
        <ListRow
          icon="spreadsheet"
          title={source.chooseFile}
          detail={source.fileKinds}
          onPress={async () => show(await pickRoster(app))}
        />
      </Card>
      <TextField
        label={source.paste}
        hint={source.pasteHint}
        placeholder={source.example}
        defaultValue={text}
        onChangeText={onChangeText}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
