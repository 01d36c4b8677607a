import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useApp, useStore } from '../../state/app-context';
import { closeFile } from '../../state/import-actions';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ProgressBar } from '../../ui/progress-bar';
import { useStrings } from '../../ui/use-strings';
import { useTheme } from '../../ui/use-theme';
import { useOpenFile } from '../files/use-open-file';
import { ImportFrame } from './import-frame';
import { RefusedFile } from './refused-file';
import { TableImport } from './table-import';
import { TransferImport } from './transfer-import';

export function ImportScreen() {
  const { openedFile } = useStore();
  useCloseWhenLeft();
  if (!openedFile) return <NoFile />;

  const { id, result, progress } = openedFile;
  if (!result) return <Reading progress={progress} />;
  if (!result.ok) return <RefusedFile refusal={result.refusal} />;
  if (result.file.kind === 'table') return <TableImport key={id} table={result.file.table} />;
  return <TransferImport key={id} transfer={result.file} />;
}

/** Lets go of the file however the sheet is left. */
function useCloseWhenLeft(): void {
  const app = useApp();
  const navigation = useNavigation();
  const [isLeaving, setLeaving] = useState(false);

  useEffect(() => {
    return navigation.addListener('beforeRemove', () => {
      closeFile(app);
      setLeaving(true);
    });
  }, [navigation, app]);

  // An import leaves by closing the screens beneath too, and a form among them can stop that to ask
  // about its changes. The sheet is then still in front, and has to close itself.
  useEffect(() => {
    if (isLeaving && navigation.isFocused()) navigation.goBack();
  }, [navigation, isLeaving]);
}

function Reading({ progress }: { progress: number | undefined }) {
  const { files } = useStrings();
  const { colors } = useTheme();
  return (
    <ImportFrame>
      <EmptyState title={files.reading}>
        {progress === undefined ? (
          <ActivityIndicator size="large" color={colors.accent} />
        ) : (
          <ProgressBar label={files.reading} fraction={progress} />
        )}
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
