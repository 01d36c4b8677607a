import * as z from 'zod/mini';

/** Fields that a schema doesn't name are dropped, so the compiler checks that it names them all. */
export type EveryField<T> = Record<keyof T, z.ZodMiniType>;

export const id = z.string().check(z.minLength(1));

export const timestamp = z.union(
  [z.iso.datetime({ offset: true, local: true }), z.iso.date()],
  'Not an ISO 8601 time',
);

export function hasNoRepeats(ids: readonly string[]): boolean {
  return new Set(ids).size === ids.length;
}

export function listById<Item extends z.ZodMiniType<{ id: string }>>(item: Item) {
  return z
    .array(item)
    .check(z.refine((items) => hasNoRepeats(items.map((one) => one.id)), 'An id is repeated'));
}
