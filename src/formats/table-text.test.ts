import { aMember, aTable } from '../../test/support/builders';
import { labelTurn } from '../domain/edits';
import { STRINGS } from '../i18n/strings';
import { tableNames } from '../i18n/table-names';
import { memberText, tableText } from './table-text';

const { en, ja } = STRINGS;
const namesIn = (table) => tableNames(table, table.memberSnapshot, en);

const lineUps = [
  { bell: ['葵', '蓮'], drum: ['湊'] },
  { bell: ['湊', null], drum: ['葵'] },
];
const timing = { start: '18:00', minutesPerTurn: 10 };
const eve = labelTurn(
  aTable(lineUps, { title: '宵宮', eventDate: '2027-07-17', timing }),
  0,
  '神社前',
);

test('the whole table is a paragraph for each turn, with a line for each role', () => {
  expect(tableText(eve, namesIn(eve), ja)).toBe(`宵宮
2027年7月17日（土）

■ 1番 18:00 神社前
鉦：葵、蓮
太鼓：湊

■ 2番 18:10
鉦：湊、（空き）
太鼓：葵

最終更新 2026年4月1日 09:00`);
});

test('a table with no date, times or places leaves no blanks for them', () => {
  const table = aTable([{ drum: ['Aoi'] }]);

  expect(tableText(table, namesIn(table), en)).toBe(`Summer festival

■ Turn 1
Drum: Aoi

Last changed 1 Apr 2026, 09:00`);
});

test("one member's text has their turns, and nobody else's name", () => {
  expect(memberText(eve, '葵', namesIn(eve), ja)).toBe(`宵宮
2027年7月17日（土）

葵さんの出番
■ 1番 18:00 神社前（鉦）
■ 2番 18:10（太鼓）

最終更新 2026年4月1日 09:00`);
});

test("one member's text says so when they have no turns", () => {
  const table = aTable([{ drum: ['Aoi'] }], { members: [aMember('Aoi'), aMember('Ben')] });

  expect(memberText(table, 'Ben', namesIn(table), en)).toContain('Turns for Ben\nNo turns');
});
