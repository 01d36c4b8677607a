import * as z from 'zod/mini';
import type { Grade } from '../../domain/grades';
import type { Member } from '../../domain/member';
import { isNameTaken } from '../../domain/member-details';
import { memberFields, typedFields } from '../../formats/files/fields';

/** The rules that files are read by, and one more: no two members share a name. */
export function memberFormSchema(members: readonly Member[], ownId?: string) {
  return z.object({
    name: memberFields.name.check(z.refine((name) => !isNameTaken(members, name, ownId), 'taken')),
    reading: typedFields.reading,
    // No grade is chosen at first: a default would be saved unnoticed.
    grade: z.pipe(z.custom<Grade | null>(), memberFields.grade),
    roles: memberFields.roles,
    note: typedFields.note,
    inactive: z.boolean(),
  });
}

export type MemberFormValues = z.input<ReturnType<typeof memberFormSchema>>;

export function toFormValues(member: Partial<Member>): MemberFormValues {
  const { name = '', reading = '', grade = null, roles = [], note = '', inactive = false } = member;
  return { name, reading, grade, roles: [...roles], note, inactive };
}
