import { possiblePlayers } from '../domain/drafts';
import { peopleOf } from '../domain/line-up';
import type { Member, Person } from '../domain/member';
import { remembered } from '../domain/remember';
import type { RotationTable } from '../domain/table';
import type { Strings } from './strings';

type People = readonly Person[];

export type TableNames = {
  /** The table's people in list order, each under the name to show. */
  people: People;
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
  const listed = possiblePlayers(table, members);
  return rememberedNames(t)(listed)(peopleOf(table));
}

/**
 * `namesOf`, remembered by each of its three arguments in turn. An edit changes none of them, so it
 * gives the same object again, and memoised rows that take it aren't redrawn.
 */
const rememberedNames = remembered((t: Strings) =>
  remembered((listed: People) => remembered((people: People) => namesOf(people, listed, t))),
);

function namesOf(people: People, listed: People, t: Strings): TableNames {
  const listedIds = new Set(listed.map(({ id }) => id));
  const marked = people.map((person) =>
    listedIds.has(person.id) ? person : { ...person, name: t.common.removed(person.name) },
  );
  const names = new Map(marked.map(({ id, name }) => [id, name]));
  return { people: marked, nameOf: (memberId) => names.get(memberId) ?? '' };
}
