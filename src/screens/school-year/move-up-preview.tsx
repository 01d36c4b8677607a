import { useCallback, useState } from 'react';
import type { Member } from '../../domain/member';
import { mustBeAskedAbout } from '../../domain/school-year';
import { Button } from '../../ui/button';
import { Divider } from '../../ui/divider';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useStrings } from '../../ui/use-strings';
import { PreschoolerRow, PupilRow } from './rows';

type Props = {
  members: readonly Member[];
  year: number;
  onMoveUp(stayingIds: ReadonlySet<string>): void;
};

/** `members` are those who can move up. Nothing changes until the button is pressed. */
export function MoveUpPreview({ members, year, onMoveUp }: Props) {
  const words = useStrings().members.schoolYear;
  const [movesUp, setMovesUp] = useState<ReadonlyMap<string, boolean>>(new Map());
  const answer = useCallback(
    (id: string, moves: boolean) => setMovesUp((answers) => new Map(answers).set(id, moves)),
    [],
  );

  const unanswered = members.filter(
    (member) => mustBeAskedAbout(member) && !movesUp.has(member.id),
  ).length;
  const stayingIds = members.map(({ id }) => id).filter((id) => movesUp.get(id) === false);
  const moving = members.length - stayingIds.length;

  return (
    <Screen
      title={words.title}
      scrolls={false}
      footer={
        <Button
          kind="main"
          label={unanswered > 0 ? words.unanswered(unanswered) : words.moveUp(moving)}
          disabled={unanswered > 0 || moving === 0}
          onPress={() => onMoveUp(new Set(stayingIds))}
        />
      }
    >
      <List
        data={members}
        keyExtractor={(member) => member.id}
        initialNumToRender={14}
        ListHeaderComponent={
          <Notice tone="info" title={words.heading(year)} message={words.intro} />
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => {
          const MemberRow = mustBeAskedAbout(item) ? PreschoolerRow : PupilRow;
          return <MemberRow member={item} movesUp={movesUp.get(item.id)} onAnswer={answer} />;
        }}
      />
    </Screen>
  );
}
