import type { Entry } from '../../domain/roster/entry';
import { countSteps, type Step } from '../../domain/roster/plan';
import { useApp } from '../../state/app-context';
import { importRoster } from '../../state/roster-actions';
import { Button } from '../../ui/button';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';

type Props = {
  entries: readonly Entry[];
  steps: readonly Step[];
  /** Called just before the members change. */
  onConfirmed(): void;
  onDone(): void;
};

export function ConfirmButton({ entries, steps, onConfirmed, onDone }: Props) {
  const app = useApp();
  const { confirm } = useDialogs();
  const { roster, common } = useStrings();
  const added = countSteps(steps, 'add');
  const updated = countSteps(steps, 'update');
  const unanswered = countSteps(steps, 'ask');

  async function importEntries() {
    const { title, message, goOn, stay } = roster.unanswered;
    const question = { title: title(unanswered), message, action: goOn, dismissLabel: stay };
    if (unanswered > 0 && !(await confirm(question))) return;
    onConfirmed();
    // If the save fails, the storage banner says so and offers Retry.
    const saved = await importRoster(app, entries);
    if (saved) app.device.announce(roster.imported(added, updated));
    onDone();
  }

  if (added + updated + unanswered === 0) {
    return <Button kind="main" label={common.close} onPress={onDone} />;
  }
  return (
    <Button
      kind="main"
      label={roster.confirm}
      disabled={added + updated === 0}
      onPress={importEntries}
    />
  );
}
