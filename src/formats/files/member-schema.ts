import * as z from 'zod/mini';
import type { Member, Person } from '../../domain/member';
import type { Role } from '../../domain/roles';
import { memberFields } from './fields';
import { id, timestamp, type EveryField } from './schema-parts';

const personShape = {
  id,
  name: memberFields.name,
  reading: z.optional(memberFields.reading),
  grade: memberFields.grade,
  roles: memberFields.roles.check(z.overwrite<Role[]>((roles) => [...new Set(roles)])),
};

export const personSchema: z.ZodMiniType<Person> = z.object(personShape);

export const memberSchema: z.ZodMiniType<Member> = z.object({
  ...personShape,
  note: z._default(memberFields.note, ''),
  inactive: z.optional(z.boolean()),
  movedUpFor: z.optional(z.int()),
  createdAt: timestamp,
  updatedAt: timestamp,
} satisfies EveryField<Member>);
