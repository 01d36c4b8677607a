import { generateTable } from '../../assigner/generate';
import { toDraft, turnsLosingLabels } from '../../domain/drafts';
import type { DroppedPin } from '../../domain/pins';
import type { RotationTable } from '../../domain/table';
import { droppedPinLines } from '../../i18n/dropped-pins';
import type { Strings } from '../../i18n/strings';
import { useApp } from '../../state/app-context';
import { commitTable } from '../../state/table-actions';
import { useDialogs } from '../../ui/use-dialogs';
import { useOneAtATime } from '../../ui/use-one-at-a-time';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { useSearch } from './use-search';

/** Makes a table's turns anew, after asking, as one step that can be undone. */
export function useRegenerate(table: RotationTable) {
  const app = useApp();
  const t = useStrings();
  const { confirm, tell } = useDialogs();
  const { nameOf } = useTableNames(table);
  const search = useSearch();
  const once = useOneAtATime();
  const words = t.generation;

  /** `changed` is the table with other rules or details. False when it is left as it was. */
  async function regenerateAs(changed: RotationTable): Promise<boolean> {
    const draft = toDraft(changed, app.store);
    if (draft.memberSnapshot.length === 0) {
      await tell(words.nobodyLeft.title, words.nobodyLeft.message);
      return false;
    }
    if (!(await confirm(regenerateQuestion(draft, t)))) return false;
    const plan = await search.run((seed) => generateTable(draft, seed));
    if (!plan) return false;

    commitTable(app, plan.table);
    report(plan.droppedPins);
    return true;
  }

  function report(dropped: readonly DroppedPin[]) {
    if (dropped.length === 0) app.device.announce(words.regenerated);
    else void tell(words.droppedPins.title(dropped.length), droppedPinLines(dropped, nameOf, t));
  }

  return { regenerate: () => once.run(() => regenerateAs(table)), regenerateAs, search };
}

function regenerateQuestion(draft: RotationTable, { generation: words }: Strings) {
  const { title, message, dropsPlaces } = words.confirm;
  const turns = turnsLosingLabels(draft);
  const lines = turns.length > 0 ? [message, dropsPlaces(turns)] : [message];
  return { title, message: lines.join('\n'), action: words.regenerate, destructive: true };
}
