import { useState } from 'react';
import { exceededLimit } from '../../domain/group-data';
import { isNewer, merge } from '../../domain/merge';
import { LIMITS, type Transfer } from '../../formats/files/app-file';
import { useApp } from '../../state/app-context';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { CheckRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useStrings } from '../../ui/use-strings';
import { FileSummary } from './file-summary';
import { ImportFrame } from './import-frame';
import { describeContents, useTransferImport, type Method } from './use-transfer-import';

export function TransferImport({ transfer }: { transfer: Transfer }) {
  const { store } = useApp();
  const t = useStrings();
  const words = t.files.transfer;
  const { importBy, busy } = useTransferImport(transfer);

  // On a new phone Replace loses nothing, and it brings the settings too.
  const isNewPhone = store.members.length === 0 && store.tables.length === 0;
  const [method, setMethod] = useState<Method>(isNewPhone ? 'replace' : 'merge');
  const [mergeLimit] = useState(() => exceededLimit(merge(store, transfer)));
  const limit = method === 'merge' ? mergeLimit : null;

  const choice = (value: Method, detail: string) => (
    <CheckRow
      role="radio"
      title={words[value]}
      detail={detail}
      checked={method === value}
      onPress={() => setMethod(value)}
    />
  );

  return (
    <ImportFrame
      busy={busy}
      actions={
        <Button
          kind="main"
          icon="importData"
          label={t.files.import}
          disabled={limit !== null}
          onPress={() => importBy(method)}
        />
      }
    >
      <TransferSummary transfer={transfer} />
      {limit && (
        <Notice
          tone="problem"
          title={words.noRoom}
          message={words.noRoomFor[limit](LIMITS[limit])}
        />
      )}
      <Section holdsRows title={words.how}>
        {choice('merge', words.mergeDetail)}
        <Divider />
        {choice('replace', words.replaceDetail)}
      </Section>
    </ImportFrame>
  );
}

/** The time of the last change tells this year's backup from last year's. */
function TransferSummary({ transfer }: { transfer: Transfer }) {
  const t = useStrings();
  const [first, ...others] = [...transfer.members, ...transfer.tables];
  const latest = first && others.reduce((a, b) => (isNewer(b, a) ? b : a), first);
  return (
    <FileSummary
      icon="file"
      kind={t.files.transfer.kind}
      title={describeContents(transfer, t)}
      details={latest ? [t.common.lastChanged(t.common.moment(latest.updatedAt))] : []}
    />
  );
}
