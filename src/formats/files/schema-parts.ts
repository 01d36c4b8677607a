import * as z from 'zod/mini';

/** Fields that a schema doesn't name are dropped, so the compiler checks that it names them all. */
export type EveryField<T> = Record<keyof T, z.ZodMiniType>;

export const id = z.string().check(z.minLength(1));

export const timestamp = z.pipe(
  z.string().check(z.overwrite(inFullForm)),
  z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()], 'Not an ISO 8601 time'),
);

/** ISO 8601 also allows 09:00+0900. This makes it 09:00:00+09:00, which every engine parses. */
function inFullForm(time: string): string {
  return time.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

export function hasNoRepeats(ids: readonly string[]): boolean {
  return new Set(ids).size === ids.length;
}

export function listById<Item extends z.ZodMiniType<{ id: string }>>(item: Item) {
  return z
    .array(item)
    .check(z.refine((items) => hasNoRepeats(items.map((one) => one.id)), 'An id is repeated'));
}
