import { MARGIN } from '../../src/formats/pdf/paper';
import { someMembers } from '../support/builders';
import { printAndRead, type Word } from './pdf-pages';
import { openPreview, press } from './preview';
import { groupWithTable } from './tables';

const USUAL = { turnCount: 20, required: { bell: 2, drum: 2, largeDrum: 1 } };
const LARGEST = { turnCount: 60, required: { bell: 10, drum: 10, largeDrum: 4 } };
const HEADINGS = { en: ['Bell', 'Drum', 'Largedrum'], ja: ['鉦', '太鼓', '大太鼓'] };

/** Each name ends in two digits, so that none is a part of another. */
const membersCalled = (stem: string, count: number) =>
  someMembers(count).map((member) => ({ ...member, name: stem + member.name.slice(1) }));

/** Lines of the sheet's smallest type are further apart than this, in points. */
const SAME_LINE = 7;

const overlap = (a: Word, b: Word) =>
  a.left < b.right - 1 && b.left < a.right - 1 && Math.abs(a.middle - b.middle) < SAME_LINE;

describe.each([
  ['a usual table', 'ja', membersCalled('髙橋 樹', 30), USUAL],
  ['the largest table', 'ja', membersCalled('長谷川 翔太郎', 90), LARGEST],
  [
    'the largest table with the longest names',
    'en',
    membersCalled('Maximiliana Wolfeschlegelste', 90),
    LARGEST,
  ],
])('the PDF of %s', (_name, language, members, rules) => {
  const group = groupWithTable(members, rules);
  let pages: Awaited<ReturnType<typeof printAndRead>>;

  beforeAll(async () => {
    const page = await openPreview('/tables/table', { ...group, settings: { language } });
    await press(page, /PDF/);
    pages = await printAndRead(await page.locator('#printed-page').getAttribute('srcdoc'));
  });

  test('is on A4', () => {
    const sizes = pages.map(({ width, height }) => `${Math.round(width)} × ${Math.round(height)}`);
    expect(new Set(sizes)).toEqual(new Set(['595 × 842']));
  });

  test('has the title and the roles on each page', () => {
    for (const { textWithoutSpaces } of pages) {
      for (const heading of ['夏祭り', ...HEADINGS[language]])
        expect(textWithoutSpaces).toContain(heading);
    }
  });

  test('numbers each page', () => {
    pages.forEach(({ textWithoutSpaces }, index) => {
      expect(textWithoutSpaces).toContain(`${index + 1}/${pages.length}`);
    });
  });

  test('names each member once for each of their turns', () => {
    const text = pages.map((page) => page.textWithoutSpaces).join('');
    const slots = group.tables[0].turns.flatMap((turn) => turn.slots);
    const printed = members.map(({ name }) => text.split(name.replace(' ', '')).length - 1);
    const played = members.map(({ id }) => slots.filter((slot) => slot.memberId === id).length);
    expect(printed).toEqual(played);
  });

  test('keeps every word within the margins', () => {
    const outside = pages.flatMap(({ words, width, height }) =>
      words.filter(
        (word) =>
          word.left < MARGIN - 1 ||
          word.right > width - MARGIN + 1 ||
          word.middle > height - MARGIN,
      ),
    );
    expect(outside).toEqual([]);
  });

  test('prints no word over another', () => {
    const covered = pages.flatMap(({ words }) =>
      words.filter((word) => words.some((other) => other !== word && overlap(word, other))),
    );
    expect(covered).toEqual([]);
  });
});
