import fc from 'fast-check';
import { finish } from '../../src/domain/long-work';
import { defaultSettings } from '../../src/domain/settings';
import { statisticsOf } from '../../src/domain/statistics';
import type { RotationTable } from '../../src/domain/table';
import { describeRefusal } from '../../src/formats/files/describe-refusal';
import { readAppFile } from '../../src/formats/files/read-file';
import { bytesOf } from '../../src/formats/files/sizes';
import { writeTableFile } from '../../src/formats/files/write-file';
import { tableSheet } from '../../src/formats/pdf/table-sheet';
import { tableText } from '../../src/formats/table-text';
import { STRINGS } from '../../src/i18n/strings';
import { tableNames } from '../../src/i18n/table-names';
import { readText, version1 } from '../support/files';

const RUNS = { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 200) };

const aGoodFile = fc.constantFrom(version1('table.hayashi'), version1('all.hayashidata'));

const NESTED = '['.repeat(5000) + ']'.repeat(5000);
const ODD_NUMBERS = [-1, 0, 0.5, 1, 2, 11, 60, 61, 1e21];
const ODD_TEXTS = ['', ' ', 'stranger', '__proto__', '\ud800', '<b>', '祭'.repeat(999), '<nested>'];
const ODD_TIMES = ['2026-02-30', '0000-01-01', '9999-12-31', '2026-07-18T25:00:00Z', '24:00'];

const anOddValue = fc.oneof(
  fc.constantFrom(undefined, null, true, ...ODD_NUMBERS, ...ODD_TEXTS, ...ODD_TIMES),
  fc.jsonValue({ maxDepth: 1 }),
);

/** A value copied from elsewhere in the file makes repeated ids and misplaced members. */
const aChange = fc.oneof(
  fc.record({ at: fc.nat(), value: anOddValue }),
  fc.record({ at: fc.nat(), copyFrom: fc.nat() }),
);

function placesIn(holder): { holder: object; key: string }[] {
  if (typeof holder !== 'object' || holder === null) return [];
  return Object.keys(holder).flatMap((key) => [{ holder, key }, ...placesIn(holder[key])]);
}

function withChanges(text: string, changes): string {
  const json = JSON.parse(text);
  for (const { at, value, copyFrom } of changes) {
    const places = placesIn(json);
    const { holder, key } = places[at % places.length];
    const alike = places
      .map((place) => place.holder[place.key])
      .filter((other) => typeof other === typeof holder[key]);
    holder[key] = structuredClone(copyFrom === undefined ? value : alike[copyFrom % alike.length]);
  }
  return JSON.stringify(json).replaceAll('"<nested>"', NESTED);
}

function expectRefusedOrUsable(bytes: Uint8Array) {
  const { file, refusal } = finish(readAppFile(bytes, defaultSettings('en')));
  if (refusal) expect(describeRefusal(refusal, STRINGS.en)).toMatch(/^It is/);
  else (file.tables ?? [file.table]).forEach(expectUsable);
}

function expectUsable(table: RotationTable) {
  const names = tableNames(table, [], STRINGS.en);
  const shown = [
    tableText(table, names, STRINGS.en),
    tableSheet(table, names, STRINGS.en, { findYourName: true }).html,
    ...statisticsOf(table, table.rules.balanceWith).members.map((member) => member.deviation),
  ];
  expect(shown.join()).not.toMatch(/undefined|NaN|Infinity/);
  expect(readText(writeTableFile(table, 'organiser', new Date(0)).text).file.table).toEqual(table);
}

test('a file with odd values is refused with a cause, or can be shown, printed and shared', () => {
  const changes = fc.array(aChange, { minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(aGoodFile, changes, (text, some) => {
      expectRefusedOrUsable(bytesOf(withChanges(text, some)));
    }),
    RUNS,
  );
});

test('a file with a wrong byte is refused with a cause, or can be shown, printed and shared', () => {
  fc.assert(
    fc.property(aGoodFile, fc.nat(), fc.nat(255), (text, at, byte) => {
      const bytes = bytesOf(text);
      bytes[at % bytes.length] = byte;
      expectRefusedOrUsable(bytes);
    }),
    RUNS,
  );
});

test('a file that is cut short anywhere is damaged', () => {
  fc.assert(
    fc.property(aGoodFile, fc.nat(), (text, at) => {
      const bytes = bytesOf(text.trim());
      const cut = bytes.subarray(0, 1 + (at % (bytes.length - 1)));
      expect(finish(readAppFile(cut, defaultSettings('en'))).refusal.cause).toBe('damaged');
    }),
    RUNS,
  );
});
