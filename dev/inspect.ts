// Prints what importing a file would bring in, or why it would be refused.
import { readFile, stat } from 'node:fs/promises';
import * as z from 'zod/mini';
import { finish } from '../src/domain/long-work';
import { receivedTable } from '../src/domain/merge';
import { defaultSettings } from '../src/domain/settings';
import { SCHEMA_VERSION, type AppFile, type Refusal } from '../src/formats/files/app-file';
import { describeRefusal } from '../src/formats/files/describe-refusal';
import { readAppFile } from '../src/formats/files/read-file';
import { MAX_FILE_BYTES } from '../src/formats/files/sizes';
import { asInTableFile } from '../src/formats/files/write-file';
import { STRINGS } from '../src/i18n/strings';
import { inspectRoster } from './inspect-roster';

// Makes a refusal say what was expected of the field. The app has its own words for refusals.
z.config(z.locales.en());

async function inspect(path: string | undefined): Promise<object> {
  if (!path) throw new Error('Usage: npm run -s inspect -- FILE');
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) throw refusalError({ cause: 'tooLarge', limit: 'fileMegabytes' });

  const bytes = new Uint8Array(await readFile(path));
  const result = finish(readAppFile(bytes, defaultSettings(null)));
  if (result.ok) return reportOn(result.file);
  if (result.refusal.cause === 'damaged') throw refusalError(result.refusal, result.refusal.detail);
  if (result.refusal.cause !== 'foreign') throw refusalError(result.refusal);

  const roster = await inspectRoster(bytes);
  if (!roster.ok) throw refusalError(result.refusal, `As a member list: ${roster.message}`);
  return roster.report;
}

function reportOn(file: AppFile): object {
  if (file.kind === 'table') return { ...file, table: asInTableFile(receivedTable(file.table)) };
  return {
    ...file,
    tables: file.tables.map(asInTableFile),
    settings: { ...file.settings, schemaVersion: SCHEMA_VERSION },
  };
}

function refusalError(refusal: Refusal, detail?: string): Error {
  const cause = `${STRINGS.en.files.cannotRead}. ${describeRefusal(refusal, STRINGS.en)}`;
  return new Error(detail ? `${cause}\n${detail}` : cause);
}

inspect(process.argv[2]).then(
  (report) => console.log(JSON.stringify(report, null, 2)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
