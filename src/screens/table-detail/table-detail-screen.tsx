import type { RotationTable } from '../../domain/table';
import { useStore } from '../../state/app-context';
import { historyOf } from '../../state/table-actions';
import { Screen } from '../../ui/screen';
import { useLargeText } from '../../ui/use-large-text';
import { HistoryButtons } from '../turn-pager/history-buttons';
import { PagerControls } from '../turn-pager/pager-controls';
import { TableProblems } from '../turn-pager/table-problems';
import { TurnPage } from '../turn-pager/turn-page';
import { TurnPager } from '../turn-pager/turn-pager';
import { usePaging } from '../turn-pager/use-paging';
import { TableActions } from './table-actions';
import { TableFacts } from './table-facts';

export function TableDetailScreen({ table }: { table: RotationTable }) {
  const paging = usePaging(table);
  const { past, future } = historyOf(useStore(), table.id);
  const hasHistory = past.length + future.length > 0;
  const largeText = useLargeText();
  const facts = <TableFacts table={table} />;

  return (
    <Screen
      title={table.title}
      headerRight={hasHistory && <HistoryButtons table={table} paging={paging} />}
      scrolls={false}
      footer={
        <>
          <PagerControls count={table.turns.length} paging={paging} />
          <TableActions table={table} turn={paging.turn} />
        </>
      }
    >
      <TurnPager
        turns={table.turns}
        paging={paging}
        header={
          <>
            <TableProblems table={table} />
            {!largeText && facts}
          </>
        }
        renderPage={(turn) => <TurnPage table={table} turn={turn} footnote={largeText && facts} />}
      />
    </Screen>
  );
}
