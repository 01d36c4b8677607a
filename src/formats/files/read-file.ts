import * as z from 'zod/mini';
import { MAX_MEMBERS } from '../../domain/limits';
import { exceededLimit } from '../../domain/merge';
import { LANGUAGES, LIST_SORTS, THEMES, type Settings } from '../../domain/settings';
import { refuse, SCHEMA_VERSION, type AppFile, type Limit, type Refused } from './app-file';
import { memberSchema } from './member-schema';
import { listById } from './schema-parts';
import { bytesOf, MAX_FILE_BYTES, MAX_VALUE_BYTES } from './sizes';
import { tableSchema } from './table-schema';

export type ReadResult = { ok: true; file: AppFile } | Refused;

/** Enough of a file's start to tell a JSON object from a photo, without decoding the photo. */
const PEEKED_BYTES = 256;

const envelope = z.looseObject({ kind: z.enum(['table', 'transfer']) });
const fromNewerVersion = z.object({ schemaVersion: z.number().check(z.gt(SCHEMA_VERSION)) });
const lists = z.object({ members: z.array(z.unknown()), tables: z.array(z.unknown()) });

const content = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('table'),
    schemaVersion: z.literal(SCHEMA_VERSION),
    table: tableSchema,
  }),
  z.object({
    kind: z.literal('transfer'),
    schemaVersion: z.literal(SCHEMA_VERSION),
    members: listById(memberSchema),
    tables: listById(tableSchema),
  }),
]);

/** Reads either kind of file. `defaults` stand in for settings that are missing or unknown. */
export function readAppFile(bytes: Uint8Array, defaults: Settings): ReadResult {
  if (bytes.length > MAX_FILE_BYTES) return refuse({ cause: 'tooLarge', limit: 'fileMegabytes' });
  if (!looksLikeJsonObject(bytes)) return refuse({ cause: 'foreign' });

  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return refuse({ cause: 'damaged', detail: 'It is not complete JSON in UTF-8' });
  }
  const result = readJson(json, defaults);
  const limit = result.ok && exceededSize(result.file, bytes.length);
  return limit ? refuse({ cause: 'tooLarge', limit }) : result;
}

/** The part of reading that follows parsing. The writers put their files through it too. */
export function readJson(json: unknown, defaults: Settings): ReadResult {
  const outside = envelope.safeParse(json).data;
  if (!outside) return refuse({ cause: 'foreign' });
  if (fromNewerVersion.safeParse(json).success) return refuse({ cause: 'newerVersion' });

  const counted = lists.safeParse(json).data;
  const countLimit = counted && exceededLimit(counted);
  if (countLimit) return refuse({ cause: 'tooLarge', limit: countLimit });

  const { data, error } = content.safeParse(json);
  if (error) return refuse({ cause: 'damaged', detail: describeFirstIssue(error) });

  if (data.kind === 'table') return { ok: true, file: { kind: 'table', table: data.table } };
  const { kind, members, tables } = data;
  const settings = readSettings(outside.settings, defaults);
  return { ok: true, file: { kind, members, tables, settings } };
}

/** The limit on size that a well-formed file of `byteCount` bytes is over, if there is one. */
export function exceededSize(file: AppFile, byteCount: number): Limit | null {
  const { members, tables } = file.kind === 'table' ? { members: [], tables: [file.table] } : file;
  if (tables.some((table) => table.memberSnapshot.length > MAX_MEMBERS)) return 'members';
  if (byteCount > MAX_FILE_BYTES) return 'fileMegabytes';
  if (byteCount <= MAX_VALUE_BYTES) return null;
  const sizes = [members, ...tables].map((value) => bytesOf(JSON.stringify(value)).length);
  return Math.max(...sizes) > MAX_VALUE_BYTES ? 'valueMegabytes' : null;
}

/** A piece of one counts too: a file whose start was lost or written over is damaged, not foreign. */
function looksLikeJsonObject(bytes: Uint8Array): boolean {
  const start = new TextDecoder().decode(bytes.subarray(0, PEEKED_BYTES)).trimStart();
  return start.startsWith('{') || (!start.startsWith('[') && /"\w+":/.test(start));
}

function describeFirstIssue({ issues }: z.core.$ZodError): string {
  return issues
    .slice(0, 1)
    .map(({ path, message }) => `${path.join('.')}: ${message}`)
    .join('');
}

function readSettings(json: unknown, defaults: Settings): Settings {
  const settings = z.object({
    theme: z.catch(z.enum(THEMES), defaults.theme),
    language: z.catch(z.enum(LANGUAGES), defaults.language),
    listSort: z.catch(z.enum(LIST_SORTS), defaults.listSort),
  });
  return settings.safeParse(json).data ?? defaults;
}
