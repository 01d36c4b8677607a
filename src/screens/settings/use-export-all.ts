import { calendarDayOf } from '../../domain/calendar';
import type { RotationTable } from '../../domain/table';
import { describeExportRefusal } from '../../formats/files/describe-refusal';
import { isSoundTable } from '../../formats/files/table-schema';
import { writeTransferFile } from '../../formats/files/write-file';
import { useApp } from '../../state/app-context';
import { describeUnreadable } from '../../state/storage/describe-unreadable';
import type { Unreadable } from '../../state/storage/read';
import type { App } from '../../state/store';
import { useDialogs } from '../../ui/use-dialogs';
import { useSharing } from '../../ui/use-sharing';
import { useStrings } from '../../ui/use-strings';

/** "Export all data": writes the transfer file, says what it lacks, and opens the share sheet. */
export function useExportAll(): () => Promise<void> {
  const app = useApp();
  const t = useStrings();
  const { confirm, tell } = useDialogs();
  const share = useSharing();

  const acceptsLack = (lacking: readonly Unreadable[]) =>
    confirm({
      title: t.data.exportLacks,
      message: t.data.exportLacksDetail(describeUnreadable(lacking, t)),
      action: t.data.exportAnyway,
    });

  return async () => {
    // A large file takes seconds, so let the spinner be drawn first.
    await new Promise((resume) => setTimeout(resume, 0));

    const { written, lacking } = writeBackup(app);
    if (!written.ok) return tell(t.files.cannotExport, describeExportRefusal(written.refusal, t));
    if (lacking.length > 0 && !(await acceptsLack(lacking))) return;

    const name = t.data.transferFileName(calendarDayOf(app.device.now()));
    await share(() => app.device.shareFile({ kind: 'transfer', name, text: written.text }));
  };
}

/** A damaged table is left out, so that it doesn't cost the organiser the rest of her backup. */
function writeBackup({ store, device }: App) {
  const { members, settings, unreadable } = store;
  const write = (tables: readonly RotationTable[]) =>
    writeTransferFile({ members, tables, settings }, device.now());

  const written = write(store.tables);
  if (written.ok || written.refusal.cause !== 'damaged') return { written, lacking: unreadable };

  const sound = store.tables.filter(isSoundTable);
  const leftOut = new Array<Unreadable>(store.tables.length - sound.length).fill('table');
  return { written: write(sound), lacking: [...unreadable, ...leftOut] };
}
