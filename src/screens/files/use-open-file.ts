import { router } from 'expo-router';
import { useEffect } from 'react';
import type { IncomingFile } from '../../device/device';
import { useApp } from '../../state/app-context';
import { openFile } from '../../state/import-actions';
import type { App } from '../../state/store';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';

/** "Open a file": the system's picker, and then the Import sheet. */
export function useOpenFile(): () => Promise<void> {
  const app = useApp();
  const { files } = useStrings();
  const { tell } = useDialogs();

  return async () => {
    try {
      const file = await app.device.pickFile();
      if (file) showImportSheet(app, file);
    } catch {
      await tell(files.cannotRead, files.causes.unreachable);
    }
  };
}

/** Opens the Import sheet for each file that is tapped elsewhere. Files wait until `ready`. */
export function useTappedFiles(ready: boolean): void {
  const app = useApp();
  useEffect(() => {
    if (ready) return app.device.onFileOpened((file) => showImportSheet(app, file));
  }, [app, ready]);
}

function showImportSheet(app: App, file: IncomingFile): void {
  void openFile(app, file);
  router.navigate('/import');
}
