import { restingIds } from '../../domain/line-up';
import { defaultSettings } from '../../domain/settings';
import type { RotationTable } from '../../domain/table';
import { violationsOf } from '../../domain/violations';
import { refuse, SCHEMA_VERSION, type AppFile, type Refused, type Transfer } from './app-file';
import { exceededSize, readJson } from './read-file';
import { bytesOf } from './sizes';

export type WriteResult = { ok: true; text: string } | Refused;

/** Families get the table as it would be if it had never had forbidden pairs. */
export type Audience = 'families' | 'organiser';

export function writeTableFile(table: RotationTable, audience: Audience, now: Date): WriteResult {
  return write(
    { kind: 'table', table: audience === 'families' ? withoutPairs(table) : table },
    now,
  );
}

export function writeTransferFile({ members, tables, settings }: Transfer, now: Date): WriteResult {
  return write({ kind: 'transfer', members, tables, settings }, now);
}

/** The table with the two fields that the app works out rather than keeps. */
export function asInTableFile(table: RotationTable) {
  const turns = table.turns.map((turn) => ({ ...turn, resting: restingIds(table.rules, turn) }));
  return { ...withViolationMark(table), turns };
}

/** Refuses what import would refuse: a backup that can't be restored is worse than an error now. */
function write(file: AppFile, now: Date): WriteResult {
  const heading = { kind: file.kind, schemaVersion: SCHEMA_VERSION, exportedAt: now.toISOString() };
  const readBack = readJson({ ...heading, ...file }, defaultSettings(null));
  if (!readBack.ok) return readBack;

  // What the reader gives back has only the format's fields, so nothing else can slip out.
  const text = JSON.stringify({ ...heading, ...contentOf(readBack.file) });
  const limit = exceededSize(file, bytesOf(text).length);
  return limit ? refuse({ cause: 'tooLarge', limit }) : { ok: true, text };
}

function contentOf(file: AppFile) {
  if (file.kind === 'table') return { table: asInTableFile(file.table) };
  return {
    members: file.members,
    tables: file.tables.map(withViolationMark),
    settings: { ...file.settings, schemaVersion: SCHEMA_VERSION },
  };
}

function withViolationMark(table: RotationTable) {
  return { ...table, hasViolations: violationsOf(table).length > 0 };
}

function withoutPairs(table: RotationTable): RotationTable {
  return { ...table, rules: { ...table.rules, forbiddenPairs: [] } };
}
