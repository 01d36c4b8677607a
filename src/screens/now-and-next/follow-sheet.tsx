import type { RotationTable } from '../../domain/table';
import { useApp } from '../../state/app-context';
import { changeBookmark } from '../../state/bookmark-actions';
import { Button } from '../../ui/button';
import { PersonPicker } from '../../ui/people-list';
import { Sheet } from '../../ui/sheet';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';

type Props = { table: RotationTable; isFollowing: boolean; onClose(): void };

export function FollowSheet({ table, isFollowing, onClose }: Props) {
  const app = useApp();
  const words = useStrings().day.follow;
  const { people } = useTableNames(table);

  function follow(memberId: string | undefined) {
    changeBookmark(app, table, { memberId });
    onClose();
  }

  return (
    <Sheet
      title={words.title}
      onClose={onClose}
      scrolls={false}
      footer={isFollowing && <Button label={words.stop} onPress={() => follow(undefined)} />}
    >
      <PersonPicker people={people} onPick={({ id }) => follow(id)} />
    </Sheet>
  );
}
