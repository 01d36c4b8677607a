import * as z from 'zod/mini';
import { exceededLimit } from '../../domain/group-data';
import { MAX_MEMBERS } from '../../domain/limits';
import type { RotationTable } from '../../domain/table';
import { refuse, type Refused } from './app-file';
import { memberSchema } from './member-schema';
import { listById } from './schema-parts';
import { exceedsBytes, MAX_VALUE_BYTES } from './sizes';
import { tableSchema } from './table-schema';

// Reading and writing make the same checks: a backup that can't be restored is worse than an error
// now. A checked value has only the format's fields, so nothing else can slip in or out.

export type Checked<Value> = { ok: true; value: Value } | Refused;

const lists = z.object({ members: z.array(z.unknown()), tables: z.array(z.unknown()) });

const outline = z.object({
  members: listById(memberSchema),
  tables: listById(z.looseObject({ id: z.string() })),
});

/** Checks a transfer's members and its list of tables. Each table is left to `checkTable`. */
export function checkOutline(json: unknown): Checked<z.infer<typeof outline>> {
  const counted = lists.safeParse(json).data;
  const limit = counted && exceededLimit(counted);
  if (limit) return refuse({ cause: 'tooLarge', limit });

  const checked = checkAgainst(outline, json);
  if (!checked.ok) return checked;
  return refuseIfUnstorable(checked.value.members) ?? checked;
}

/** `path` is where the table stands in its file. */
export function checkTable(json: unknown, path: readonly PropertyKey[]): Checked<RotationTable> {
  const checked = checkAgainst(tableSchema, json, path);
  if (!checked.ok) return checked;
  if (checked.value.memberSnapshot.length > MAX_MEMBERS) {
    return refuse({ cause: 'tooLarge', limit: 'members' });
  }
  return refuseIfUnstorable(checked.value) ?? checked;
}

export function checkAgainst<Value>(
  schema: z.ZodMiniType<Value>,
  json: unknown,
  path: readonly PropertyKey[] = [],
): Checked<Value> {
  const result = schema.safeParse(json);
  if (result.success) return { ok: true, value: result.data };
  const [first] = result.error.issues;
  const detail = first ? `${[...path, ...first.path].join('.')}: ${first.message}` : '';
  return refuse({ cause: 'damaged', detail });
}

function refuseIfUnstorable(value: unknown): Refused | null {
  const isTooLarge = exceedsBytes(JSON.stringify(value), MAX_VALUE_BYTES);
  return isTooLarge ? refuse({ cause: 'tooLarge', limit: 'valueMegabytes' }) : null;
}
