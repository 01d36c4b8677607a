import fc from 'fast-check';
import { aMember, LONG_AGO } from '../../../test/support/builders';
import { entriesIn, read } from '../../../test/support/roster-reading';
import { GRADES } from '../../domain/grades';
import { nameKey, sortPeople } from '../../domain/names';
import { ROLES } from '../../domain/roles';
import { applyPlan } from '../../domain/roster/apply';
import { countSteps, planRoster, toListed } from '../../domain/roster/plan';
import { STRINGS } from '../../i18n/strings';
import { readRosterFile } from './read-roster';
import { writeRoster } from './write-roster';

const AWKWARD = [
  ...`=+-@'",;|、，＝ 　#(){<ｱあ山髙𠮷😀aé1?〃\t\u00a0\u200b\u2028`,
  ...['名前', 'Name', '小3', '鉦', '合計', '以上', '(2)', '(あ)', '例', '同上', '#N/A'],
];
const texts = fc
  .string({ unit: fc.constantFrom(...AWKWARD), maxLength: 6 })
  .map((text) => text.trim());
const members = fc.uniqueArray(
  fc
    .record({
      name: texts.filter(Boolean),
      reading: texts,
      grade: fc.constantFrom(...GRADES),
      roles: fc.subarray([...ROLES], { minLength: 1 }),
      inactive: fc.boolean(),
    })
    .map((values) => aMember(values.name, values)),
  { minLength: 1, selector: ({ name }) => nameKey(name) },
);
const languages = fc.constantFrom('en', 'ja');
const RUNS = { seed: 5, numRuns: Number(process.env.FUZZ_RUNS ?? 200) };

async function readBack(written, language) {
  return entriesIn(await readRosterFile(Buffer.from(writeRoster(written, STRINGS[language]))));
}

test('read into an empty list, the CSV gives the same members', async () => {
  const property = fc.asyncProperty(members, languages, async (written, language) => {
    const plan = planRoster(await readBack(written, language), []);
    const added = applyPlan([], plan, LONG_AGO, () => crypto.randomUUID());
    expect(added.map(toListed)).toEqual(sortPeople(written).map(toListed));
  });
  await fc.assert(property, RUNS);
});

test('read back where it came from, the CSV changes nobody', async () => {
  const property = fc.asyncProperty(members, languages, async (written, language) => {
    const plan = planRoster(await readBack(written, language), written);
    expect(countSteps(plan, 'unchanged')).toBe(written.length);
  });
  await fc.assert(property, RUNS);
});

test('a kanji lost when Excel saved the CSV as Shift_JIS is still asked about', () => {
  expect(read('名前,ふりがな,学年,担当,休会中\r', '??田,,小5,鉦,')).toEqual(['2? oddName']);
});

test('the CSV is in the words of the app', () => {
  const member = aMember('山田 太郎', { reading: 'やまだ', roles: ['bell', 'drum'] });
  expect(writeRoster([member], STRINGS.ja)).toBe(
    '\uFEFF名前,ふりがな,学年,担当,休会中\r\n山田 太郎,やまだ,小5,鉦、太鼓,\r\n',
  );
});

test('a note leaves no trace in the CSV', () => {
  expect(writeRoster([aMember('Aoi', { note: '内緒' })], STRINGS.ja)).toBe(
    writeRoster([aMember('Aoi')], STRINGS.ja),
  );
});
