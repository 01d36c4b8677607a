import type { Grade } from './grades';
import type { Role } from './roles';

/** What a table remembers of someone, so that later changes to the member list leave it alone. */
export type Person = Readonly<{
  id: string;
  name: string;
  /** The name in kana (ふりがな). */
  reading?: string;
  grade: Grade;
  roles: readonly Role[];
}>;

export type Member = Person &
  Readonly<{
    note: string;
    /** Kept in the list, but left out of new tables. */
    inactive?: boolean;
    /** The school year for which "New school year" last moved this member up. */
    movedUpFor?: number;
    createdAt: string;
    updatedAt: string;
  }>;

/** A member, or one of an imported table's people. */
export type PossiblePlayer = Person & Pick<Member, 'inactive'>;

/** Leaves out the note, which is private, and everything else that a table has no use for. */
export function toPerson({ id, name, reading, grade, roles }: Person): Person {
  return reading ? { id, name, reading, grade, roles } : { id, name, grade, roles };
}

/** Those of `people` whose id is in `ids`, in the order of `people`. */
export function peopleAmong<T extends Person>(people: readonly T[], ids: readonly string[]): T[] {
  const wanted = new Set(ids);
  return people.filter(({ id }) => wanted.has(id));
}
