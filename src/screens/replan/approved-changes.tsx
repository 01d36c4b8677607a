import { router } from 'expo-router';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { useLeaveOnce } from '../navigation/use-leave-once';
import { ChangeList } from './change-list';
import type { Proposal } from './use-proposal';
import { useShareChanges } from './use-share-changes';

type Props = { proposal: Proposal; onUndo(): void };

/** The last step: the changes stay in view, to read out or to send to the families. */
export function ApprovedChanges({ proposal: { table, attendance, changes }, onUndo }: Props) {
  const { common, day } = useStrings();
  const leave = useLeaveOnce();
  const share = useShareChanges({ table, fromTurn: attendance.fromTurn, changes, approved: true });
  const words = day.replan;
  useAnnouncement(words.approved);

  return (
    <Screen
      title={day[attendance.kind].title}
      scrolls={false}
      footer={
        <>
          <Button label={common.done} onPress={() => leave(router.back)} />
          {changes.length > 0 && (
            <Button kind="main" icon="share" label={words.shareChanges} onPress={share} />
          )}
        </>
      }
    >
      <ChangeList table={table} changes={changes}>
        <Notice tone="success" title={words.approved}>
          <Button icon="undo" label={common.undo} onPress={onUndo} />
        </Notice>
      </ChangeList>
    </Screen>
  );
}
