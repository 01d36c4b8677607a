import { router } from 'expo-router';
import { useState } from 'react';
import { MAX_TABLES } from '../../domain/limits';
import { isNewer, pairsDroppedBy } from '../../domain/merge';
import type { RotationTable } from '../../domain/table';
import { useApp } from '../../state/app-context';
import { importTable } from '../../state/import-actions';
import { findTable, hasRoomForTable } from '../../state/table-actions';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { useOneAtATime } from '../../ui/use-one-at-a-time';
import { useStrings } from '../../ui/use-strings';
import { useLeaveOnce } from '../navigation/use-leave-once';
import { FileSummary } from './file-summary';
import { ImportFrame } from './import-frame';
import { TwoCopies } from './two-copies';

export function TableImport({ table }: { table: RotationTable }) {
  const app = useApp();
  const { common, files } = useStrings();
  const leave = useLeaveOnce();
  const { run, busy } = useOneAtATime();
  // Read once, or the sheet would call the table a duplicate of itself while it is being saved.
  const [existing] = useState(() => findTable(app.store, table.id));
  const [isFull] = useState(() => !hasRoomForTable(app.store));

  const importAs = (id: string) =>
    run(async () => {
      if (await importTable(app, { ...table, id })) app.device.announce(files.imported);
      leave(() => router.dismissTo({ pathname: '/tables/[id]', params: { id } }));
    });

  const replacingLosesWork =
    existing && (isNewer(existing, table) || pairsDroppedBy(table, existing).length > 0);
  const actions = existing ? (
    <Row wraps>
      <Button
        fills
        kind={replacingLosesWork ? 'main' : 'secondary'}
        label={files.table.keepBoth}
        disabled={isFull}
        onPress={() => importAs(app.device.newId())}
      />
      <Button
        fills
        kind={replacingLosesWork ? 'destructive' : 'main'}
        label={files.table.replace}
        onPress={() => importAs(table.id)}
      />
    </Row>
  ) : (
    <Button
      kind="main"
      icon="importData"
      label={files.import}
      disabled={isFull}
      onPress={() => importAs(table.id)}
    />
  );

  return (
    <ImportFrame actions={actions} busy={busy}>
      <TableSummary table={table} />
      {existing && <TwoCopies onPhone={existing} inFile={table} />}
      {isFull && (
        <Notice tone={existing ? 'info' : 'problem'} title={common.tableLimit(MAX_TABLES)} />
      )}
    </ImportFrame>
  );
}

function TableSummary({ table }: { table: RotationTable }) {
  const { common, files } = useStrings();
  const { title, eventDate, turns, memberSnapshot } = table;
  const size = common.list([
    common.turnCount(turns.length),
    common.memberCount(memberSnapshot.length),
  ]);
  const details = eventDate ? [common.day(eventDate), size] : [size];
  return <FileSummary icon="tables" kind={files.table.kind} title={title} details={details} />;
}
