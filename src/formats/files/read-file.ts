import * as z from 'zod/mini';
import { LANGUAGES, LIST_SORTS, THEMES, type Settings } from '../../domain/settings';
import type { RotationTable } from '../../domain/table';
import { refuse, SCHEMA_VERSION, type AppFile, type Refused } from './app-file';
import { checkAgainst, checkOutline, checkTable } from './checks';
import { MAX_FILE_BYTES } from './sizes';

export type ReadResult = { ok: true; file: AppFile } | Refused;

/** Enough of a file's start to tell a JSON object from a photo, without decoding the photo. */
const PEEKED_BYTES = 256;

/** A phone's TextDecoder is written in JavaScript, and takes seconds over a large file. */
export const BYTES_PER_STEP = 64 * 1024;

/** About how much of the work is done once a file is decoded and parsed. */
const PROGRESS_WHEN_PARSED = 0.4;

const envelope = z.looseObject({ kind: z.enum(['table', 'transfer']) });
const fromNewerVersion = z.object({ schemaVersion: z.number().check(z.gt(SCHEMA_VERSION)) });
const fromThisVersion = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });

/**
 * Reads either kind of file, and yields its progress, from 0 to 1, after each small step.
 * `defaults` stand in for settings that are missing or unknown.
 */
export function* readAppFile(bytes: Uint8Array, defaults: Settings): Generator<number, ReadResult> {
  if (bytes.length > MAX_FILE_BYTES) return refuse({ cause: 'tooLarge', limit: 'fileMegabytes' });
  if (!looksLikeJsonObject(bytes)) return refuse({ cause: 'foreign' });

  let json: unknown;
  try {
    json = JSON.parse(yield* decode(bytes));
  } catch {
    return refuse({ cause: 'damaged', detail: 'It is not complete JSON in UTF-8' });
  }

  const file = envelope.safeParse(json).data;
  if (!file) return refuse({ cause: 'foreign' });
  if (fromNewerVersion.safeParse(file).success) return refuse({ cause: 'newerVersion' });
  const version = checkAgainst(fromThisVersion, file);
  if (!version.ok) return version;

  if (file.kind === 'transfer') return yield* readTransfer(file, defaults);
  const table = checkTable(file.table, ['table']);
  return table.ok ? { ok: true, file: { kind: 'table', table: table.value } } : table;
}

function* decode(bytes: Uint8Array): Generator<number, string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_PER_STEP) {
    const end = start + BYTES_PER_STEP;
    pieces.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    yield (PROGRESS_WHEN_PARSED * start) / bytes.length;
  }
  return pieces.join('');
}

function* readTransfer(
  file: z.infer<typeof envelope>,
  defaults: Settings,
): Generator<number, ReadResult> {
  const outline = checkOutline(file);
  if (!outline.ok) return outline;
  const { members, tables: unchecked } = outline.value;

  const tables: RotationTable[] = [];
  for (const [index, json] of unchecked.entries()) {
    yield PROGRESS_WHEN_PARSED + ((1 - PROGRESS_WHEN_PARSED) * index) / unchecked.length;
    const table = checkTable(json, ['tables', index]);
    if (!table.ok) return table;
    tables.push(table.value);
  }
  const settings = readSettings(file.settings, defaults);
  return { ok: true, file: { kind: 'transfer', members, tables, settings } };
}

/** A piece of one counts too: a file whose start was lost or written over is damaged, not foreign. */
function looksLikeJsonObject(bytes: Uint8Array): boolean {
  const start = new TextDecoder().decode(bytes.subarray(0, PEEKED_BYTES)).trimStart();
  return start.startsWith('{') || (!start.startsWith('[') && /"\w+":/.test(start));
}

function readSettings(json: unknown, defaults: Settings): Settings {
  const settings = z.object({
    theme: z.catch(z.enum(THEMES), defaults.theme),
    language: z.catch(z.enum(LANGUAGES), defaults.language),
    listSort: z.catch(z.enum(LIST_SORTS), defaults.listSort),
  });
  return settings.safeParse(json).data ?? defaults;
}
