import fc from 'fast-check';
import { aMember, aTable, someMembers } from '../../../test/support/builders';
import { textOnPages } from '../../../test/support/sheet-text';
import { STRINGS } from '../../i18n/strings';
import { tableNames } from '../../i18n/table-names';
import { tableSheet } from './table-sheet';

const TIMING = { start: '18:00', minutesPerTurn: 10 };

function pagesOf(table, { findYourName = false, t = STRINGS.en } = {}) {
  const names = tableNames(table, table.memberSnapshot, t);
  return textOnPages(tableSheet(table, names, t, { findYourName }).html);
}

function usualTable(turnCount, changes = {}) {
  const lineUp = {
    bell: ['山田 太郎', '青木 ひなた'],
    drum: ['石川 湊', '上田 結菜'],
    largeDrum: ['佐々木 さくら'],
  };
  return aTable(Array(turnCount).fill(lineUp), changes);
}

test('a page reads: title, page number, dates, headings, then the turns', () => {
  const table = aTable([{ bell: ['Aoi', 'Ben'], drum: ['Chie'] }], { eventDate: '2027-07-17' });

  expect(pagesOf(table)[0].join(' | ')).toBe(
    'Summer festival | 1 / 1 | Sat 17 Jul 2027 | Last changed 1 Apr 2026, 09:00 | ' +
      'Turn | Bell | Drum | 1 | Aoi | Ben | Chie',
  );
});

test('the sheet is in the language of the app', () => {
  expect(pagesOf(usualTable(1), { t: STRINGS.ja })[0]).toEqual(
    expect.arrayContaining(['最終更新 2026年4月1日 09:00', '鉦', '太鼓', '大太鼓']),
  );
});

test('a turn shows its time and place', () => {
  const table = aTable([{ drum: ['Aoi'] }], { timing: TIMING });
  const labelled = { ...table, turns: [{ ...table.turns[0], label: '神社前' }] };

  expect(pagesOf(labelled)[0].slice(-4)).toEqual(['1', '18:00', '神社前', 'Aoi']);
});

test('an empty slot is shown', () => {
  expect(pagesOf(aTable([{ drum: ['Aoi', null] }]))[0].slice(-2)).toEqual(['Aoi', 'Empty']);
});

test("a slot added by hand is shown, in a role that the rules don't ask for too", () => {
  const table = aTable([{ bell: ['Aoi'] }, { bell: ['Ben', 'Chie'], largeDrum: ['Dai'] }]);

  expect(pagesOf(table)[0]).toEqual(expect.arrayContaining(['Chie', 'Large drum', 'Dai']));
});

test('20 turns of 5 slots, with times, fit on one page', () => {
  expect(pagesOf(usualTable(20, { timing: TIMING }))).toHaveLength(1);
});

test('every page has the title, its number and the headings', () => {
  expect(pagesOf(usualTable(60))).toEqual(
    ['1 / 3', '2 / 3', '3 / 3'].map((number) =>
      expect.arrayContaining(['Summer festival', number, 'Bell', 'Drum', 'Large drum']),
    ),
  );
});

test('a turn that is taller than a page goes on to the next, under its number', () => {
  const names = someMembers(32).map(({ name }) => name.padEnd(30, '名'));
  const table = aTable([{ bell: names.slice(2), drum: [names[0]], largeDrum: [names[1]] }]);

  expect(pagesOf(table).at(-1)).toEqual(expect.arrayContaining(['1', names[31]]));
});

test('every slot of any table is printed exactly once', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(60), upTo(32), upTo(30), (turnCount, slotCount, nameLength) => {
      const names = someMembers(slotCount).map(({ name }) => name.padEnd(nameLength, '名'));
      const lineUp = {
        largeDrum: names.slice(0, 4),
        drum: names.slice(4, 14),
        bell: names.slice(14),
      };

      const printed = pagesOf(aTable(Array(turnCount).fill(lineUp))).flat();

      const expected = names.flatMap((name) => Array(turnCount).fill(name));
      expect(printed.filter((text) => names.includes(text)).sort()).toEqual(expected);
    }),
    { seed: 1, numRuns: 40 },
  );
});

describe('"Find your name"', () => {
  const findYourName = true;

  test("lists each member's turns and times, by grade, after the table", () => {
    const members = [aMember('Aoi', { grade: 'J1' }), aMember('Ben', { grade: 'E2' })];
    const table = aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }, { drum: ['Aoi'] }], {
      members,
      timing: TIMING,
    });

    expect(pagesOf(table, { findYourName })[1].join(' | ')).toContain(
      'Find your name | Drum | E2 | Ben | 2 | 18:10 | J1 | Aoi | 1 | 18:00 | 3 | 18:20',
    );
  });

  test('says so when a member has no turns', () => {
    const table = aTable([{ drum: ['Aoi'] }], { members: [aMember('Aoi'), aMember('Ben')] });

    expect(pagesOf(table, { findYourName })[1].slice(-2)).toEqual(['Ben', 'No turns']);
  });

  test('lists 400 members once each, in order', () => {
    const members = someMembers(400);
    const [, ...namePages] = pagesOf(aTable([{ drum: ['M01'] }], { members }), { findYourName });

    expect(namePages.flat().filter((text) => /^M\d+$/.test(text))).toEqual(
      members.map(({ name }) => name).sort(),
    );
  });
});
