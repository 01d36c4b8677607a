import { restingIds } from '../../domain/line-up';
import { defaultSettings } from '../../domain/settings';
import type { RotationTable } from '../../domain/table';
import { violationsOf } from '../../domain/violations';
import { refuse, SCHEMA_VERSION, type AppFile, type Refused, type Transfer } from './app-file';
import { readJson } from './read-file';
import { bytesOf, MAX_FILE_BYTES } from './sizes';

export type WriteResult = { ok: true; text: string } | Refused;

/** Families get the table as it would be if it had never had forbidden pairs. */
export type Audience = 'families' | 'organiser';

export function writeTableFile(table: RotationTable, audience: Audience, now: Date): WriteResult {
  const shared = audience === 'families' ? withoutPairs(table) : table;
  return write('table', { table: asInTableFile(shared) }, now);
}

export function writeTransferFile({ members, tables, settings }: Transfer, now: Date): WriteResult {
  const content = {
    members,
    tables: tables.map(withViolationMark),
    settings: { ...settings, schemaVersion: SCHEMA_VERSION },
  };
  return write('transfer', content, now);
}

/** The table with the two fields that the app works out rather than keeps. */
export function asInTableFile(table: RotationTable) {
  const turns = table.turns.map((turn) => ({ ...turn, resting: restingIds(table.rules, turn) }));
  return { ...withViolationMark(table), turns };
}

function withViolationMark(table: RotationTable) {
  return { ...table, hasViolations: violationsOf(table).length > 0 };
}

function withoutPairs(table: RotationTable): RotationTable {
  return { ...table, rules: { ...table.rules, forbiddenPairs: [] } };
}

/** Refuses what import would refuse: a backup that can't be restored is worse than an error now. */
function write(kind: AppFile['kind'], content: object, now: Date): WriteResult {
  const json = { kind, schemaVersion: SCHEMA_VERSION, exportedAt: now.toISOString(), ...content };
  const text = JSON.stringify(json);
  const byteCount = bytesOf(text).length;
  if (byteCount > MAX_FILE_BYTES) return refuse({ cause: 'tooLarge', limit: 'fileMegabytes' });

  const readBack = readJson(json, byteCount, defaultSettings(null));
  return readBack.ok ? { ok: true, text } : readBack;
}
