import { ActivityIndicator } from 'react-native';
import { useStore } from '../../state/app-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { ImportFrame } from './import-frame';
import { RefusedFile } from './refused-file';
import { TableImport } from './table-import';
import { TransferImport } from './transfer-import';
import { useOpenFile } from './use-open-file';

export function ImportScreen() {
  const { openedFile } = useStore();
  if (!openedFile) return <NoFile />;

  const { id, result } = openedFile;
  if (!result) return <Reading />;
  if (!result.ok) return <RefusedFile refusal={result.refusal} />;
  if (result.file.kind === 'table') return <TableImport key={id} table={result.file.table} />;
  return <TransferImport key={id} transfer={result.file} />;
}

function Reading() {
  const { files } = useStrings();
  const { colors } = useTheme();
  return (
    <ImportFrame>
      <EmptyState title={files.reading}>
        <ActivityIndicator size="large" color={colors.accent} />
      </EmptyState>
    </ImportFrame>
  );
}

/** For a link that leads straight to this route. */
function NoFile() {
  const { files } = useStrings();
  const openFile = useOpenFile();
  return (
    <ImportFrame
      actions={<Button kind="main" icon="openFile" label={files.openFile} onPress={openFile} />}
    >
      <EmptyState title={files.chooseFile} />
    </ImportFrame>
  );
}
