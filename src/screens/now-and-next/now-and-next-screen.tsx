import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { RotationTable } from '../../domain/table';
import { useApp, useStore } from '../../state/app-context';
import { bookmarkOf, changeBookmark } from '../../state/bookmark-actions';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { goToTurn } from '../navigation/go-to-turn';
import { FollowSheet } from './follow-sheet';
import { FollowedMember } from './followed-member';
import { spokenLineUp } from './line-up-words';
import { LineUps } from './line-ups';
import { TurnButtons } from './turn-buttons';

export function NowAndNextScreen({ table }: { table: RotationTable }) {
  const app = useApp();
  const t = useStrings();
  const names = useTableNames(table);
  const { turn, memberId } = bookmarkOf(useStore(), table);
  const [finished, setFinished] = useState(false);
  const [choosing, setChoosing] = useState(false);
  const followed = names.people.find(({ id }) => id === memberId);
  const isLastTurn = turn === table.turns.length - 1;
  const words = t.day;

  useFocusEffect(useCallback(() => app.device.keepAwake(), [app]));
  useAnnouncement(finished ? words.end.message : undefined);

  function show(index: number) {
    const target = table.turns[index];
    if (!target) return;
    setFinished(false);
    changeBookmark(app, table, { turn: index });
    app.device.announce(spokenLineUp(table, target, names, t));
  }

  function wayForward() {
    if (finished) return { label: t.common.close, onForward: () => goToTurn(table.id, turn) };
    if (isLastTurn) return { label: words.finish, onForward: () => setFinished(true) };
    return { label: words.next, onForward: () => show(turn + 1) };
  }

  const choose = () => setChoosing(true);

  return (
    <Screen
      title={words.title}
      headerRight={<IconButton icon="member" label={words.follow.title} onPress={choose} />}
      scrolls={finished}
      footer={
        <TurnButtons
          {...wayForward()}
          canGoBack={finished || turn > 0}
          onBack={() => show(finished ? turn : turn - 1)}
        />
      }
    >
      {finished ? (
        <EmptyState title={words.end.title} message={words.end.message}>
          <Button label={words.end.again} onPress={() => show(0)} />
        </EmptyState>
      ) : (
        <LineUps
          table={table}
          turn={turn}
          followedId={followed?.id}
          header={
            (followed || table.source === 'imported') && (
              <FollowedMember table={table} turn={turn} person={followed} onPress={choose} />
            )
          }
        />
      )}
      {choosing && (
        <FollowSheet
          table={table}
          isFollowing={followed !== undefined}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
