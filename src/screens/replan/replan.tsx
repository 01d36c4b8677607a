import { useLocalSearchParams } from 'expo-router';
import type { Attendance } from '../../domain/attendance';
import { firstTurnToReplan } from '../../domain/current-turn';
import type { RotationTable } from '../../domain/table';
import { useStore } from '../../state/app-context';
import { bookmarkOf } from '../../state/bookmark-actions';
import { ApprovedChanges } from './approved-changes';
import { ChoosePerson } from './choose-person';
import { ReviewChanges } from './review-changes';
import { useProposal } from './use-proposal';

/** Who, then the changes, then approval. */
export function Replan({ table, kind }: { table: RotationTable; kind: Attendance['kind'] }) {
  const params = useLocalSearchParams<{ turn?: string }>();
  const bookmark = bookmarkOf(useStore(), table);
  const { proposal, search, propose, approve, takeBack } = useProposal(table);

  if (proposal?.approved) return <ApprovedChanges proposal={proposal} onUndo={takeBack} />;
  if (proposal) {
    return (
      <ReviewChanges proposal={proposal} search={search} onRevise={propose} onApprove={approve} />
    );
  }
  return (
    <ChoosePerson
      table={table}
      kind={kind}
      suggestedTurn={firstTurnToReplan(table, Number(params.turn) || 0, bookmark.turn)}
      search={search}
      onChoose={propose}
    />
  );
}
