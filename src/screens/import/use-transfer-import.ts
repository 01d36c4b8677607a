import { router } from 'expo-router';
import { useState } from 'react';
import type { GroupData } from '../../domain/group-data';
import { countMerged, merge } from '../../domain/merge';
import { pairsLost } from '../../domain/pairs';
import type { Transfer } from '../../formats/files/app-file';
import type { Strings } from '../../i18n/strings';
import { useApp } from '../../state/app-context';
import { mergeTransfer, replaceWithTransfer } from '../../state/import-actions';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { useLeaveOnce } from '../navigation/use-leave-once';

const METHODS = {
  merge: { question: mergeQuestion, carryOut: mergeTransfer },
  replace: { question: replaceQuestion, carryOut: replaceWithTransfer },
};

export type Method = keyof typeof METHODS;

/** `importBy` confirms, imports, says what there is to say, and goes to the member list. */
export function useTransferImport(transfer: Transfer) {
  const app = useApp();
  const t = useStrings();
  const words = t.files.transfer;
  const { confirm, tell } = useDialogs();
  const leave = useLeaveOnce();
  const [busy, setBusy] = useState(false);

  async function importBy(method: Method): Promise<void> {
    const { question, carryOut } = METHODS[method];
    if (!(await confirm(question(app.store, transfer, t)))) return;

    setBusy(true);
    const imported = await carryOut(app, transfer);
    setBusy(false);
    if (!imported) return tell(words.notReplaced, words.notReplacedAdvice);

    if (imported.saved) app.device.announce(t.files.imported);
    if (imported.markedNames.length > 0) {
      await tell(words.sameNames, words.sameNamesMarked(t.common.list(imported.markedNames)));
    }
    leave(() => router.dismissTo('/members'));
  }

  return { importBy, busy };
}

export function describeContents(
  { members, tables }: GroupData,
  { common, files }: Strings,
): string {
  return files.transfer.contents(
    common.memberCount(members.length),
    common.tableCount(tables.length),
  );
}

function mergeQuestion(own: GroupData, incoming: GroupData, t: Strings) {
  const words = t.files.transfer;
  const merged = merge(own, incoming);
  const lines = (['members', 'tables'] as const).map((list) => {
    const { added, updated } = countMerged(own[list], merged[list]);
    return words.mergeCounts(t.common.tabs[list], added, updated);
  });
  const dropped = pairsLost(own.tables, merged.tables).length;
  if (dropped > 0) lines.push(words.mergeDropsPairs(dropped));
  return {
    title: words.confirmMerge,
    message: lines.join('\n'),
    action: words.merge,
    destructive: dropped > 0,
  };
}

function replaceQuestion(own: GroupData, incoming: GroupData, t: Strings) {
  const words = t.files.transfer;
  return {
    title: words.confirmReplace,
    message: words.replaceCounts(describeContents(own, t), describeContents(incoming, t)),
    action: words.replace,
    destructive: true,
  };
}
