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
  const steps = [
    { name: 'undo', act: undo, target: past[past.length - 1], done: t.table.undone },
    { name: 'redo', act: redo, target: future[0], done: t.table.redone },
  ] as const;

  function take({ act, target, done }: (typeof steps)[number]) {
    act(app, table.id);
    if (target) paging.goTo(turnShowingChange(table, target, paging.turn));
    app.device.announce(done);
  }

  return (
    <Row gap="xxs">
      {steps.map((step) => (
        <IconButton
          key={step.name}
          icon={step.name}
          label={t.common[step.name]}
          disabled={!step.target}
          onPress={() => take(step)}
        />
      ))}
    </Row>
  );
}
