import { calendarDayOf } from '../../domain/calendar';
import { describeExportRefusal } from '../../formats/files/describe-refusal';
import { writeTransferFile } from '../../formats/files/write-file';
import { useApp } from '../../state/app-context';
import { describeUnreadable } from '../../state/storage/describe-unreadable';
import type { Unreadable } from '../../state/storage/read';
import { useDialogs } from '../../ui/use-dialogs';
import { useLongWork } from '../../ui/use-long-work';
import { useSharing } from '../../ui/use-sharing';
import { useStrings } from '../../ui/use-strings';

/** "Export all data": writes the transfer file, says what it lacks, and opens the share sheet. */
export function useExportAll() {
  const { store, device } = useApp();
  const t = useStrings();
  const { confirm, tell } = useDialogs();
  const share = useSharing();
  const work = useLongWork();

  const acceptsLack = (lacking: readonly Unreadable[]) =>
    confirm({
      title: t.settings.exportLacks,
      message: t.settings.exportLacksDetail(describeUnreadable(lacking, t)),
      action: t.settings.exportAnyway,
    });

  async function exportAll() {
    // A Retry may load more meanwhile, which the file would still lack.
    const { unreadable } = store;
    const written = await work.run(writeTransferFile(store, device.now()));
    if (!written) return;
    if (!written.ok) return tell(t.files.cannotExport, describeExportRefusal(written.refusal, t));

    const leftOut = new Array<Unreadable>(written.tablesLeftOut).fill('table');
    const lacking = [...unreadable, ...leftOut];
    if (lacking.length > 0 && !(await acceptsLack(lacking))) return;

    const name = t.settings.transferFileName(calendarDayOf(device.now()));
    await share(() => device.shareFile({ kind: 'transfer', name, text: written.text }));
  }

  return { exportAll, work };
}
