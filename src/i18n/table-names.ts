import { peopleOf } from '../domain/line-up';
import type { Member, Person } from '../domain/member';
import type { RotationTable } from '../domain/table';
import type { Strings } from './strings';

export type TableNames = {
  /** The table's people in list order, each under the name to show. */
  people: readonly Person[];
  nameOf(memberId: string): string;
};

/**
 * Marks those who have left the member list as "(removed)". An imported table's people were never
 * in the list, so they keep their plain names.
 */
export function tableNames(
  table: RotationTable,
  members: readonly Member[],
  t: Strings,
): TableNames {
  const listed = new Set(members.map((member) => member.id));
  const people = peopleOf(table).map((person) =>
    table.source === 'local' && !listed.has(person.id)
      ? { ...person, name: t.common.removed(person.name) }
      : person,
  );
  const names = new Map(people.map(({ id, name }) => [id, name]));
  return { people, nameOf: (memberId) => names.get(memberId) ?? '' };
}
