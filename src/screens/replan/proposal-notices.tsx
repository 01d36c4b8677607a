import { leaversStillOn } from '../../domain/attendance';
import { turnsWithNewGaps } from '../../domain/changes';
import { droppedPinLines } from '../../i18n/dropped-pins';
import { useStore } from '../../state/app-context';
import { bookmarkOf } from '../../state/bookmark-actions';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import type { Proposal } from './use-proposal';

type Props = { proposal: Proposal; onChangeTurn(fromTurn: number): void };

/** What the organiser should know before approving, beyond who takes over from whom. */
export function ProposalNotices({ proposal, onChangeTurn }: Props) {
  const { table, attendance, newcomerIds, changes, droppedPins } = proposal;
  const { kind, memberIds, fromTurn } = attendance;
  const t = useStrings();
  const { nameOf } = useTableNames(table);
  const current = bookmarkOf(useStore(), table).turn;
  const words = t.day.replan;
  const listOf = (ids: readonly string[]) => t.common.list(ids.map(nameOf));

  const stillOn = leaversStillOn(table, attendance, current);
  const notAway = kind === 'arrived' ? memberIds.filter((id) => !newcomerIds.includes(id)) : [];
  const gaps = turnsWithNewGaps(changes);

  return (
    <>
      {stillOn.length > 0 && (
        <Notice tone="info" title={words.stillOn(listOf(stillOn), current)}>
          <Button label={words.includeTurn(current)} onPress={() => onChangeTurn(current)} />
        </Notice>
      )}
      {notAway.length > 0 && (
        <Notice
          tone="info"
          title={words.notAway(listOf(notAway), fromTurn)}
          message={words.notAwayAdvice}
        />
      )}
      {gaps.length > 0 && (
        <Notice tone="problem" title={words.newGaps(gaps)} message={words.newGapsAdvice} />
      )}
      {droppedPins.length > 0 && (
        <Notice
          tone="problem"
          title={t.generation.droppedPins.title(droppedPins.length)}
          message={droppedPinLines(droppedPins, nameOf, t)}
        />
      )}
      {table.source === 'imported' && <Notice tone="info" title={words.onlyThisPhone} />}
    </>
  );
}
