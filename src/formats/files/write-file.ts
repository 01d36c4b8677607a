import { restingIds } from '../../domain/line-up';
import type { RotationTable } from '../../domain/table';
import { violationsOf } from '../../domain/violations';
import { refuse, SCHEMA_VERSION, type AppFile, type Refused, type Transfer } from './app-file';
import { checkOutline, checkTable } from './checks';
import { exceedsBytes, MAX_FILE_BYTES } from './sizes';

export type WriteResult = { ok: true; text: string } | Refused;

export type TransferResult = { ok: true; text: string; tablesLeftOut: number } | Refused;

/** Families get the table as it would be if it had never had forbidden pairs. */
export type Audience = 'families' | 'organiser';

export function writeTableFile(table: RotationTable, audience: Audience, now: Date): WriteResult {
  const checked = checkTable(audience === 'families' ? withoutPairs(table) : table, ['table']);
  if (!checked.ok) return checked;
  return asFile(JSON.stringify({ ...heading('table', now), table: asInTableFile(checked.value) }));
}

/**
 * Yields its progress, from 0 to 1, before each table. A damaged table is left out, so that it
 * doesn't cost the organiser the rest of her backup.
 */
export function* writeTransferFile(
  { members, tables, settings }: Transfer,
  now: Date,
): Generator<number, TransferResult> {
  const outline = checkOutline({ members, tables });
  if (!outline.ok) return outline;

  const tableTexts: string[] = [];
  for (const [index, table] of tables.entries()) {
    yield index / tables.length;
    const checked = checkTable(table, ['tables', index]);
    if (checked.ok) tableTexts.push(JSON.stringify(withViolationMark(checked.value)));
    else if (checked.refusal.cause !== 'damaged') return checked;
  }

  const allButTables = JSON.stringify({
    ...heading('transfer', now),
    members: outline.value.members,
    settings: { ...settings, schemaVersion: SCHEMA_VERSION },
  });
  // The tables are text already. They go in before the closing brace.
  const file = asFile(`${allButTables.slice(0, -1)},"tables":[${tableTexts.join(',')}]}`);
  return file.ok ? { ...file, tablesLeftOut: tables.length - tableTexts.length } : file;
}

/** The table with the two fields that the app works out rather than keeps. */
export function asInTableFile(table: RotationTable) {
  const turns = table.turns.map((turn) => ({ ...turn, resting: restingIds(table.rules, turn) }));
  return { ...withViolationMark(table), turns };
}

function heading(kind: AppFile['kind'], now: Date) {
  return { kind, schemaVersion: SCHEMA_VERSION, exportedAt: now.toISOString() };
}

function asFile(text: string): WriteResult {
  if (exceedsBytes(text, MAX_FILE_BYTES)) {
    return refuse({ cause: 'tooLarge', limit: 'fileMegabytes' });
  }
  return { ok: true, text };
}

function withViolationMark(table: RotationTable) {
  return { ...table, hasViolations: violationsOf(table).length > 0 };
}

function withoutPairs(table: RotationTable): RotationTable {
  return { ...table, rules: { ...table.rules, forbiddenPairs: [] } };
}
