import { MAX_TABLES } from '../../domain/limits';
import { pairsElsewhere, pairsNotIn } from '../../domain/pairs';
import type { RotationTable } from '../../domain/table';
import { useApp } from '../../state/app-context';
import { deleteTable, duplicateTable, hasRoomForTable } from '../../state/table-actions';
import type { MenuItem } from '../../ui/menu';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';

/** What a swipe, the card's menu and a screen reader's actions all offer. */
export function useCardActions(table: RotationTable): MenuItem[] {
  const app = useApp();
  const { common, tableList: words } = useStrings();
  const { confirm, tell } = useDialogs();

  async function duplicate() {
    if (!hasRoomForTable(app.store)) return tell(common.tableLimit(MAX_TABLES));
    const copy = duplicateTable(app, table, words.copySuffix);
    app.device.announce(words.duplicated(copy.title));
  }

  async function confirmAndDelete() {
    const lost = pairsNotIn(table.rules.forbiddenPairs, pairsElsewhere(app.store.tables, table.id));
    const warnings = lost.length > 0 ? [words.pairsGoToo(lost.length)] : [];
    const confirmed = await confirm({
      title: words.confirmDelete(table.title),
      message: [...warnings, words.deleteIsFinal].join('\n'),
      action: common.delete,
      destructive: true,
    });
    if (confirmed) deleteTable(app, table.id);
  }

  return [
    { icon: 'duplicate', title: words.duplicate, onPress: duplicate },
    { icon: 'delete', title: common.delete, onPress: confirmAndDelete },
  ];
}
