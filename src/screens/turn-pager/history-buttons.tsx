import { turnShowingChange } from '../../domain/edits';
import type { RotationTable } from '../../domain/table';
import { useApp, useStore } from '../../state/app-context';
import { historyOf, redo, undo } from '../../state/table-actions';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { useStrings } from '../../ui/use-strings';
import type { Paging } from './use-paging';

/** Undo and Redo. Each brings a changed turn into view, so that neither acts unseen. */
export function HistoryButtons({ table, paging }: { table: RotationTable; paging: Paging }) {
  const app = useApp();
  const t = useStrings();
  const { past, future } = historyOf(useStore(), table.id);
  const previous = past[past.length - 1];
  const next = future[0];

  function undoAndShow() {
    undo(app, table.id);
    if (previous) paging.goTo(turnShowingChange(table, previous, paging.turn));
    app.device.announce(t.table.undone);
  }

  function redoAndShow() {
    redo(app, table.id);
    if (next) paging.goTo(turnShowingChange(table, next, paging.turn));
    app.device.announce(t.table.redone);
  }

  return (
    <Row gap="xxs">
      <IconButton icon="undo" label={t.common.undo} disabled={!previous} onPress={undoAndShow} />
      <IconButton icon="redo" label={t.common.redo} disabled={!next} onPress={redoAndShow} />
    </Row>
  );
}
