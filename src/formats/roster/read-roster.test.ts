import Encoding from 'encoding-japanese';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { entriesIn, summarise } from '../../../test/support/roster-reading';
import { MAX_ROSTER_BYTES, MAX_ROSTER_ROWS } from '../../domain/roster/refusal';
import { readRosterFile } from './read-roster';

// The build that Metro gives a phone. Node's own build would find a Worker where a phone has none.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const fixture = (name: string) => readFileSync(`test/fixtures/rosters/${name}`);
const readFile = async (bytes: Uint8Array) => summarise(entriesIn(await readRosterFile(bytes)));

/** The workbook of two lists, with more XML after the last row of its second sheet. */
function workbookWith(xml: string) {
  const parts = unzipSync(fixture('two-lists.xlsx'));
  const sheet = strFromU8(parts['xl/worksheets/sheet2.xml']);
  parts['xl/worksheets/sheet2.xml'] = strToU8(sheet.replace('</sheetData>', `${xml}</sheetData>`));
  return zipSync(parts, { level: 1 });
}

const TEXT = '氏名\tﾌﾘｶﾞﾅ\t学年\t担当\r\n髙﨑 花\tﾀｶｻｷ ﾊﾅ\t小6\t鉦\r\n';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16 LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['CP932', Buffer.from(Encoding.convert(Buffer.from(TEXT), 'SJIS', 'UTF8'))],
])('%s is decoded', async (_, bytes) => {
  expect(await readFile(bytes)).toEqual(['髙﨑 花/ﾀｶｻｷ ﾊﾅ/E6/bell']);
});

test('a file may hold a single name', async () => {
  expect(await readFile(Buffer.from('林'))).toEqual(['1? noGrade noRoles']);
});

describe('a workbook', () => {
  test('gives the list behind its cover sheet, with the row numbers that Excel shows', async () => {
    const inCsv = await readFile(fixture('clean.csv'));
    expect(await readFile(fixture('second-sheet.xlsx'))).toEqual([...inCsv, '11? unclearGrade']);
  });

  test('offers each sheet that holds a list, the longest first', async () => {
    expect(await readRosterFile(fixture('two-lists.xlsx'))).toMatchObject({
      roster: [{ sheet: 'Children' }, { sheet: 'Adults' }],
    });
  });

  test('needs no Worker for a sheet of over 512 KB', async () => {
    const bytes = workbookWith(' '.repeat(600_000));
    expect(await readFile(bytes)).toEqual(['Aoi/E3/bell', 'Ben/J1/drum']);
  });

  test("doesn't add Excel's hidden furigana to a name", async () => {
    const name = '<is><t>山田</t><rPh sb="0" eb="2"><t>ヤマダ</t></rPh></is>';
    const bytes = workbookWith(`<row r="4"><c r="A4" t="inlineStr">${name}</c></row>`);
    expect(entriesIn(await readRosterFile(bytes))[3].name).toBe('山田');
  });
});

test.each([
  ['an empty file', () => Buffer.from(''), 'noNames'],
  ['headings alone', () => Buffer.from('氏名,学年'), 'noNames'],
  ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'notAList'],
  ['bytes that pass for UTF-16', () => Buffer.from('feff4e00dc004e8c', 'hex'), 'notAList'],
  ['a few bytes that pass for one name', () => Buffer.from('4a58b791df6a', 'hex'), 'noNames'],
  ['a PDF', () => Buffer.from('%PDF-1.7'), 'notAList'],
  ["the app's own file", () => Buffer.from('\uFEFF{"kind":"table"}'), 'notAList'],
  ['an .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'oldWorkbook'],
  ['half a workbook', () => fixture('two-lists.xlsx').subarray(0, 3000), 'damaged'],
  ['a zip that is no workbook', () => zipSync({ 'word/document.xml': strToU8('<a/>') }), 'damaged'],
  ['too many bytes', () => new Uint8Array(MAX_ROSTER_BYTES + 1), 'tooLarge'],
  ['too many rows', () => Buffer.from('Aoi\n'.repeat(MAX_ROSTER_ROWS + 1)), 'tooLarge'],
  ['one endless line', () => Buffer.from('Aoi '.repeat(100_000)), 'tooLarge'],
  [
    'a value in the last cell of a sheet',
    () => workbookWith('<row><c r="XFD1048576"><v>1</v></c></row>'),
    'tooLarge',
  ],
])('%s is refused with its cause', async (_, bytes, cause) => {
  expect(await readRosterFile(bytes())).toEqual({ ok: false, cause });
});
