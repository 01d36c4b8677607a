import { aMember, aTable, someMembers } from '../../../test/support/builders';
import { aTableFile, aTransferFile, readText } from '../../../test/support/files';
import { finish } from '../../domain/long-work';
import { defaultSettings } from '../../domain/settings';
import { BYTES_PER_STEP, readAppFile } from './read-file';
import { bytesOf, MAX_FILE_BYTES } from './sizes';

const table = aTable([{ drum: ['葵'] }, { drum: ['Ben'] }]);
const text = aTableFile(table);

const readBytes = (bytes: Uint8Array) => finish(readAppFile(bytes, defaultSettings('en')));

const reverseKeys = (_key: string, value: object) =>
  value?.constructor?.name === 'Object'
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ['as written', text],
  ['with a BOM', `\uFEFF${text}`],
  [
    'indented, with CRLF',
    `\r\n${JSON.stringify(JSON.parse(text), null, 2).replace(/\n/g, '\r\n')}`,
  ],
  ['with its keys in another order', JSON.stringify(JSON.parse(text), reverseKeys)],
  ['with fields that the app does not know', aTableFile({ ...table, colour: 'red' }, { by: 'me' })],
])('a table file opens %s', (_how, file) => {
  expect(readText(file)).toEqual({ ok: true, file: { kind: 'table', table } });
});

test.each([
  ['an empty file', ''],
  ['a member list', 'name,grade\nAoi,E3'],
  ['a JSON array', '[1, 2]'],
  ["another app's JSON", '{"name": "package", "schemaVersion": 7}'],
  ['an unknown kind', aTableFile(table, { kind: 'playlist' })],
])("%s is not this app's file", (_what, file) => {
  expect(readText(file).refusal).toEqual({ cause: 'foreign' });
});

test.each([
  ['is cut short', text.slice(0, -20)],
  ['has lost its start', text.slice(20)],
  ['has no version', aTableFile(table, { schemaVersion: undefined })],
  ['has no table', aTableFile(table, { table: null })],
  ['repeats a member id', aTransferFile({ members: [aMember('A'), aMember('B', { id: 'A' })] })],
  ['repeats a table id', aTransferFile({ tables: [table, table] })],
  ['has a member with no role', aTransferFile({ members: [aMember('Aoi', { roles: [] })] })],
  ['has a name of 31 characters', aTransferFile({ members: [aMember('a'.repeat(31))] })],
  ['is nested without end', `{"kind":"table","table":${'['.repeat(1e5)}${']'.repeat(1e5)}}`],
])('a file that %s is damaged', (_what, file) => {
  expect(readText(file).refusal.cause).toBe('damaged');
});

test('a broken character is refused, not shown as a wrong name', () => {
  const bytes = bytesOf(aTableFile({ ...table, title: '祭' }));
  bytes[bytes.indexOf(bytesOf('祭')[0])] = 0xff;
  expect(readBytes(bytes).refusal.cause).toBe('damaged');
});

test('characters that lie across two steps of reading stay whole', () => {
  const title = '祭'.repeat(BYTES_PER_STEP);
  expect(readText(aTableFile({ ...table, title })).file.table.title).toBe(title);
});

test('a file that ends in half a character is damaged', () => {
  expect(readBytes(bytesOf(`${text}祭`).slice(0, -1)).refusal.cause).toBe('damaged');
});

test('one damaged table among sound ones has a transfer refused', () => {
  const file = aTransferFile({ tables: [table, { ...table, id: 'second', title: '' }] });
  expect(readText(file).refusal).toEqual({ cause: 'damaged', detail: 'tables.1.title: required' });
});

test('damage is located for developers', () => {
  const file = aTransferFile({ members: [aMember('Aoi'), aMember('Ben', { grade: 'E9' })] });
  expect(readText(file).refusal.detail).toMatch(/^members\.1\.grade: /);
});

test('a newer version is named as the cause, whatever the file holds', () => {
  expect(readText(aTableFile({}, { schemaVersion: 2 })).refusal).toEqual({ cause: 'newerVersion' });
});

test.each([
  ['members', () => aTransferFile({ members: someMembers(501) })],
  ['members', () => aTableFile(aTable([{ drum: ['M01'] }], { members: someMembers(501) }))],
  ['tables', () => aTransferFile({ tables: new Array(301).fill(table) })],
  ['valueMegabytes', () => aTransferFile({ members: [aMember('A', { note: '祭'.repeat(7e5) })] })],
  ['valueMegabytes', () => aTransferFile({ tables: [{ ...table, title: '祭'.repeat(7e5) }] })],
])('a file that is too large names the limit on %s', (limit, makeFile) => {
  expect(readText(makeFile()).refusal).toEqual({ cause: 'tooLarge', limit });
});

test('a file of over 64 MB is too large', () => {
  const { refusal } = readBytes(new Uint8Array(MAX_FILE_BYTES + 1));
  expect(refusal).toEqual({ cause: 'tooLarge', limit: 'fileMegabytes' });
});

test('a note may be longer than the form allows', () => {
  const members = [aMember('Aoi', { note: 'a'.repeat(5000) })];
  expect(readText(aTransferFile({ members })).file.members).toEqual(members);
});

test('an unknown setting falls back to its default, and the others stay', () => {
  const { file } = readText(aTransferFile({ settings: { theme: 'sepia', language: 'ja' } }));
  expect(file.settings).toEqual({ theme: 'system', language: 'ja', listSort: 'dateNew' });
});

test('missing settings never block an import', () => {
  expect(readText(aTransferFile({ settings: undefined })).file.settings).toEqual(
    defaultSettings('en'),
  );
});
