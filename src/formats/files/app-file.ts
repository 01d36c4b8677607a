import type { GroupData } from '../../domain/group-data';
import { MAX_FILE_MEGABYTES, MAX_MEMBERS, MAX_TABLES } from '../../domain/limits';
import type { Settings } from '../../domain/settings';
import type { RotationTable } from '../../domain/table';
import { MAX_VALUE_MEGABYTES } from './sizes';

export const SCHEMA_VERSION = 1;

export type Transfer = GroupData & Readonly<{ settings: Settings }>;

/** What a table file or a transfer file brings. */
export type AppFile = { kind: 'table'; table: RotationTable } | ({ kind: 'transfer' } & Transfer);

/** `valueMegabytes` is the most for one table, and for the member list. */
export const LIMITS = {
  members: MAX_MEMBERS,
  tables: MAX_TABLES,
  fileMegabytes: MAX_FILE_MEGABYTES,
  valueMegabytes: MAX_VALUE_MEGABYTES,
} as const;

type Limit = keyof typeof LIMITS;

/** Why a file can't be read. `detail` is for developers, and is in English. */
export type Refusal =
  | { cause: 'unreachable' }
  | { cause: 'foreign' }
  | { cause: 'damaged'; detail: string }
  | { cause: 'newerVersion' }
  | { cause: 'tooLarge'; limit: Limit };

export type Refused = { ok: false; refusal: Refusal };

export function refuse(refusal: Refusal): Refused {
  return { ok: false, refusal };
}
