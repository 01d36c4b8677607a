import { changesText, type Replanned } from '../../formats/changes-text';
import { useApp } from '../../state/app-context';
import { useSharing } from '../../ui/use-sharing';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';

export function useShareChanges(replanned: Replanned): () => Promise<void> {
  const { device } = useApp();
  const t = useStrings();
  const names = useTableNames(replanned.table);
  const share = useSharing();
  return () => share(() => device.shareText(changesText(replanned, names, t)));
}
