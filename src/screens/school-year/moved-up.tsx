import { router } from 'expo-router';
import type { Member } from '../../domain/member';
import { useApp } from '../../state/app-context';
import { undoSchoolYear } from '../../state/member-actions';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { Row } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { useDialogs } from '../../ui/use-dialogs';
import { useStrings } from '../../ui/use-strings';
import { MovedRow } from './rows';

type Props = { members: readonly Member[]; year: number; onAgain(): void };

/** Stands in for the preview for the rest of the year. `members` are those who moved up. */
export function MovedUp({ members, year, onAgain }: Props) {
  const app = useApp();
  const t = useStrings();
  const words = t.members.schoolYear;
  const { confirm } = useDialogs();
  const summary = words.moved(members.length, year);
  useAnnouncement(summary);

  async function undo() {
    const question = { title: words.undoTitle(members.length), action: t.common.undo };
    if (await confirm(question)) undoSchoolYear(app);
  }

  async function askToMoveAgain() {
    if (await confirm({ ...words.confirmAgain, action: words.again })) onAgain();
  }

  return (
    <Screen
      title={words.title}
      scrolls={false}
      footer={
        <Row wraps>
          <Button fills icon="undo" label={t.common.undo} onPress={undo} />
          <Button
            fills
            kind="main"
            label={t.common.done}
            onPress={() => router.dismissTo('/members')}
          />
        </Row>
      }
    >
      <List
        data={members}
        keyExtractor={(member) => member.id}
        initialNumToRender={14}
        ListHeaderComponent={
          <Notice tone="success" title={summary} message={words.onceAYear}>
            <Button kind="quiet" label={words.again} onPress={askToMoveAgain} />
          </Notice>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <MovedRow member={item} />}
      />
    </Screen>
  );
}
