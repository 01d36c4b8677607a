import { addedBreaches, lostPins } from '../../domain/edit-warnings';
import type { RotationTable } from '../../domain/table';
import { useApp } from '../../state/app-context';
import { commitTable } from '../../state/table-actions';
import { useDialogs } from '../../ui/use-dialogs';
import { useOneAtATime } from '../../ui/use-one-at-a-time';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';

/** Saves `edited`, has the screen reader say `announcement`, and calls `onSaved`. */
export type Edit = (edited: RotationTable, announcement: string, onSaved: () => void) => void;

/** An edit that breaks a rule or moves a pinned member is made only after a warning is accepted. */
export function useEdit(table: RotationTable): Edit {
  const app = useApp();
  const t = useStrings();
  const { confirm } = useDialogs();
  const { nameOf } = useTableNames(table);
  const once = useOneAtATime();
  const words = t.table.warning;

  async function isAccepted(edited: RotationTable): Promise<boolean> {
    const breaches = addedBreaches(table, edited).map(({ memberId, rule, turns }) =>
      words.breach(nameOf(memberId), t.common.rules[rule], turns),
    );
    const pins = lostPins(table, edited).map(({ memberId, turn }) =>
      words.lostPin(nameOf(memberId), turn),
    );
    if (breaches.length + pins.length === 0) return true;
    return confirm({
      title: breaches.length > 0 ? words.breaksRule : words.removesPin,
      message: [...breaches, ...pins].join('\n'),
      action: words.override,
    });
  }

  return (edited, announcement, onSaved) =>
    once.run(async () => {
      if (!(await isAccepted(edited))) return;
      commitTable(app, edited);
      app.device.announce(announcement);
      onSaved();
    });
}
