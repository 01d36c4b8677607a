import { useState } from 'react';
import type { RotationTable } from '../../domain/table';
import { Section } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { CheckRow, ListRow } from '../../ui/list-row';
import { PersonPicker } from '../../ui/people-list';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { useTableSharing } from '../files/use-table-sharing';

export function ShareScreen({ table }: { table: RotationTable }) {
  const words = useStrings().share;
  const { people } = useTableNames(table);
  const sharing = useTableSharing(table);
  const [findYourName, setFindYourName] = useState(false);
  const [isPickingMember, setPickingMember] = useState(false);

  return (
    <Screen title={words.title}>
      <Section holdsRows title={words.onPaper}>
        <ListRow
          icon="print"
          title={words.pdf}
          detail={words.pdfDetail}
          onPress={() => sharing.sharePdf({ findYourName })}
        />
        <CheckRow
          title={words.withFindYourName}
          detail={words.withFindYourNameDetail}
          checked={findYourName}
          onPress={() => setFindYourName(!findYourName)}
        />
      </Section>

      <Section holdsRows title={words.inChat}>
        <ListRow
          icon="chat"
          title={words.tableText}
          detail={words.tableTextDetail}
          onPress={sharing.shareTableText}
        />
        <Divider />
        <ListRow icon="member" title={words.memberText} onPress={() => setPickingMember(true)} />
      </Section>

      <Section holdsRows title={words.asFile}>
        <ListRow
          icon="file"
          title={words.tableFile}
          detail={words.tableFileDetail}
          onPress={sharing.shareTableFile}
        />
        <Divider />
        <ListRow
          icon="spreadsheet"
          title={words.csv}
          detail={words.csvDetail}
          onPress={sharing.shareCsv}
        />
      </Section>

      {/* It stays open after a pick, to go from one family to the next. */}
      {isPickingMember && (
        <Sheet title={words.whoseTurns} scrolls={false} onClose={() => setPickingMember(false)}>
          <PersonPicker people={people} onPick={({ id }) => sharing.shareMemberText(id)} />
        </Sheet>
      )}
    </Screen>
  );
}
