import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { finish } from '../../src/domain/long-work';
import { defaultSettings } from '../../src/domain/settings';
import { readAppFile } from '../../src/formats/files/read-file';
import { bytesOf } from '../../src/formats/files/sizes';
import { LONG_AGO } from './builders';

export const LATER = '2026-05-01T00:00:00.000Z';

const HEADING = { schemaVersion: 1, exportedAt: LONG_AGO };

/** The text of a table file. It bypasses the app's writer, so it can hold what that would refuse. */
export function aTableFile(table: object, changes: object = {}): string {
  return JSON.stringify({ kind: 'table', ...HEADING, table, ...changes });
}

export function aTransferFile(changes: object = {}): string {
  const empty = { members: [], tables: [], settings: defaultSettings('en') };
  return JSON.stringify({ kind: 'transfer', ...HEADING, ...empty, ...changes });
}

export function readText(text: string) {
  return finish(readAppFile(bytesOf(text), defaultSettings('en')));
}

export function version1(name: 'table.hayashi' | 'all.hayashidata' | 'storage.json'): string {
  return readFileSync(join(__dirname, '../fixtures/version-1', name), 'utf8');
}
