import { Button } from './button';
import { EmptyState } from './empty-state';
import { useAnnouncement } from './use-announcement';
import { useStrings } from './use-strings';

/** For a list whose filters hide everything. */
export function NoMatches({ onClear }: { onClear(): void }) {
  const { common } = useStrings();
  useAnnouncement(common.noMatches);
  return (
    <EmptyState title={common.noMatches}>
      <Button label={common.clearFilters} onPress={onClear} />
    </EmptyState>
  );
}
