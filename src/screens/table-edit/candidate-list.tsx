import { memo, useMemo, type ReactNode } from 'react';
import { deletedIds } from '../../domain/attendance';
import { candidatesForSlot, isEligible, type Candidate } from '../../domain/candidates';
import type { RotationTable, SlotAddress } from '../../domain/table';
import { useStore } from '../../state/app-context';
import { Badge } from '../../ui/badge';
import { PeopleList } from '../../ui/people-list';
import { ProblemLines } from '../../ui/problem-line';
import { Text } from '../../ui/text';
import { useStrings } from '../../ui/use-strings';
import { useTableNames } from '../../ui/use-table-names';
import { ChoiceRow } from './choice-row';

type Props = {
  table: RotationTable;
  at: SlotAddress;
  intro: ReactNode;
  onPick(memberId: string): void;
};

export function CandidateList({ table, at, intro, onPick }: Props) {
  const { nameOf } = useTableNames(table);
  const { members } = useStore();
  const candidates = useMemo(
    () =>
      candidatesForSlot(table, at, deletedIds(table, members)).map((person) => ({
        ...person,
        name: nameOf(person.id),
      })),
    [table, at, members, nameOf],
  );
  return (
    <PeopleList
      people={candidates}
      intro={intro}
      renderPerson={(candidate) => <CandidateRow candidate={candidate} onPick={onPick} />}
    />
  );
}

type RowProps = Pick<Props, 'onPick'> & { candidate: Candidate };

const CandidateRow = memo(function CandidateRow({ candidate, onPick }: RowProps) {
  const { common, table } = useStrings();
  const { id, name, grade, turns, inTurn, broken } = candidate;
  const eligible = isEligible(candidate);
  const count = table.picker.count(turns.length);
  const reasons = broken.map((rule) => common.rules[rule]);

  return (
    <ChoiceRow
      spokenLabel={common.list([name, count, ...(inTurn ? [table.picker.inTurn] : []), ...reasons])}
      name={name}
      detail={`${common.grades[grade]} · ${table.picker.plays(turns)}`}
      greyed={!eligible}
      badge={<Badge tone={eligible ? 'accent' : 'plain'} text={count} />}
      onPress={() => onPick(id)}
    >
      {inTurn && <Text variant="label">{table.picker.inTurn}</Text>}
      <ProblemLines texts={reasons} />
    </ChoiceRow>
  );
});
