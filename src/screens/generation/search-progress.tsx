import { useStrings } from '../../ui/use-strings';
import { WorkProgress } from '../../ui/work-progress';
import type { Search } from './use-search';

export function SearchProgress({ search }: { search: Search }) {
  return <WorkProgress label={useStrings().generation.searching} work={search} />;
}
