import { hasPairs } from '../../domain/pairs';
import type { RotationTable } from '../../domain/table';
import { safeFileName } from '../../formats/file-name';
import { describeExportRefusal } from '../../formats/files/describe-refusal';
import { writeTableFile, type Audience } from '../../formats/files/write-file';
import { tableSheet, type SheetOptions } from '../../formats/pdf/table-sheet';
import { tableCsv } from '../../formats/table-csv';
import { memberText, tableText } from '../../formats/table-text';
import { useApp } from '../../state/app-context';
import { nextPaint } from '../../ui/next-paint';
import { useDialogs } from '../../ui/use-dialogs';
import { useSharing } from '../../ui/use-sharing';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';

/** Every way in which a table leaves the app. */
export function useTableSharing(table: RotationTable) {
  const { device } = useApp();
  const t = useStrings();
  const names = useTableNames(table);
  const share = useSharing();
  const { tell } = useDialogs();
  const name = safeFileName(table.title);

  function sharePdf(options: SheetOptions) {
    return share(async () => {
      device.announce(t.share.makingPdf);
      // Lets the spinner be drawn before a large table is laid out.
      await nextPaint();
      return device.sharePdf(tableSheet(table, names, t, options));
    }, t.share.pdfFailed);
  }

  async function shareTableFile() {
    const audience = hasPairs(table) ? await askAudience() : 'families';
    if (!audience) return;
    const file = writeTableFile(table, audience, device.now());
    if (file.ok) await share(() => device.shareFile({ kind: 'table', name, text: file.text }));
    else await tell(t.files.cannotExport, describeExportRefusal(file.refusal, t));
  }

  function askAudience() {
    const { title, message, families, organiser } = t.share.audience;
    return device.ask<Audience>({
      title,
      message,
      choices: [
        { value: 'families', label: families },
        { value: 'organiser', label: organiser },
      ],
      dismissLabel: t.common.cancel,
    });
  }

  return {
    sharePdf,
    shareTableFile,
    shareTableText: () => share(() => device.shareText(tableText(table, names, t))),
    shareMemberText: (memberId: string) =>
      share(() => device.shareText(memberText(table, memberId, names, t))),
    shareCsv: () =>
      share(() => device.shareFile({ kind: 'csv', name, text: tableCsv(table, names, t) })),
  };
}
