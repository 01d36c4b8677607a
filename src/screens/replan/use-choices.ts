import { hasLeft, turnsAway, whoCanArrive, type Attendance } from '../../domain/attendance';
import { placementsOf } from '../../domain/line-up';
import type { Person } from '../../domain/member';
import type { RotationTable } from '../../domain/table';
import { useStore } from '../../state/app-context';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';

type Choices = { people: readonly Person[]; detailOf(person: Person): string };

/** Who can leave or arrive at a turn, each with a line that helps to pick the right one. */
export function useChoices(
  table: RotationTable,
  { kind, fromTurn }: Pick<Attendance, 'kind' | 'fromTurn'>,
): Choices {
  const words = useStrings().day.replan;
  const { members } = useStore();
  const { people } = useTableNames(table);

  function turnsToPlay({ id }: Person): string {
    const turns = placementsOf(table, id).map(({ turn }) => turn.index);
    return words.stillToPlay(turns.filter((turn) => turn >= fromTurn));
  }

  function absence({ id }: Person): string {
    return table.rules.memberIds.includes(id)
      ? words.awayIn(turnsAway(table, id))
      : words.notInTable;
  }

  return kind === 'left'
    ? { people: people.filter(({ id }) => !hasLeft(table, id, fromTurn)), detailOf: turnsToPlay }
    : { people: whoCanArrive(table, members, fromTurn), detailOf: absence };
}
