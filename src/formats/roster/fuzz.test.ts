import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { LONG_AGO } from '../../../test/support/builders';
import { nameKey } from '../../domain/names';
import { applyPlan } from '../../domain/roster/apply';
import { planRoster } from '../../domain/roster/plan';
import { STRINGS } from '../../i18n/strings';
import { memberSchema } from '../files/member-schema';
import { readRosterFile, readRosterText } from './read-roster';

const RUNS = { seed: 6, numRuns: Number(process.env.FUZZ_RUNS ?? 300) };
const FOLDER = 'test/fixtures/rosters';

const files = readdirSync(FOLDER)
  .filter((name) => /\.(csv|txt|xlsx)$/.test(name))
  .sort()
  .map((name) => readFileSync(`${FOLDER}/${name}`));
/** Without compression, damage reaches the XML. */
const openWorkbook = zipSync(unzipSync(readFileSync(`${FOLDER}/two-lists.xlsx`)), { level: 0 });

const damagedFiles = fc
  .tuple(
    fc.constantFrom(...files, openWorkbook),
    fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 }),
    fc.option(fc.nat(), { freq: 2 }),
  )
  .map(([file, changes, end]) => {
    const bytes = Uint8Array.from(file);
    for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
    return end === null ? bytes : bytes.subarray(0, end % bytes.length);
  });

const WORDS = [
  ...',,,\t;、・ 　（）【】：○x1〃𠮷',
  ...['氏名', 'ふりがな', '学年', '担当', '姓', '名', '山田', '太郎', 'やまだ', 'Ann', '__proto__'],
  ...['小3', '2年', '中学生', '鉦', '大太鼓', '笛', '合計', 'あ'.repeat(31)],
];
const lines = fc.array(fc.string({ unit: fc.constantFrom(...WORDS), maxLength: 12 }));

test('any input is refused with a cause, or gives members that can be stored', async () => {
  const typed = lines.map((text) => Buffer.from(text.join('\n')));
  const property = fc.asyncProperty(
    fc.oneof(damagedFiles, typed, fc.uint8Array()),
    async (bytes) => {
      const result = await readRosterFile(bytes);
      if (!result.ok) return expect(STRINGS.en.roster.refusals).toHaveProperty(result.cause);

      const plan = planRoster(result.roster[0].entries, []);
      const members = applyPlan([], plan, LONG_AGO, () => crypto.randomUUID());
      expect(members.map((member) => memberSchema.parse(member))).toEqual(members);
      expect(new Set(members.map(({ name }) => nameKey(name))).size).toBe(members.length);
    },
  );
  await fc.assert(property, RUNS);
});

test('every line that holds anything is listed under its own number', () => {
  const property = fc.property(lines, (text) => {
    const result = readRosterText(text.join('\n'));
    const mayStackReadings = /ふりがな.*\n.*名/.test(text.join('\n'));
    fc.pre(result.ok && !mayStackReadings);
    const written = text.flatMap((line, i) => (/[^\s,;、]/.test(line) ? i + 1 : []));
    expect(result.roster[0].entries.map(({ row }) => row)).toEqual(expect.arrayContaining(written));
  });
  fc.assert(property, RUNS);
});
