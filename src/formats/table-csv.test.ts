import { aTable } from '../../test/support/builders';
import { labelTurn } from '../domain/edits';
import { STRINGS } from '../i18n/strings';
import { tableNames } from '../i18n/table-names';
import { tableCsv } from './table-csv';

function linesOf(table, t = STRINGS.en) {
  const csv = tableCsv(table, tableNames(table, table.memberSnapshot, t), t);
  return csv.trim().split('\r\n');
}

test('each turn is a row, and each slot a column', () => {
  const table = aTable([{ bell: ['Aoi', 'Ben'], drum: ['Chie'] }]);

  expect(linesOf(table)).toEqual(['Turn,Bell 1,Bell 2,Drum', '1,Aoi,Ben,Chie']);
});

test('times and places get columns when the table has them', () => {
  const table = aTable([{ drum: ['葵'] }], { timing: { start: '18:00', minutesPerTurn: 10 } });

  expect(linesOf(labelTurn(table, 0, '神社前'), STRINGS.ja)).toEqual([
    '番,時刻,場所,太鼓',
    '1,18:00,神社前,葵',
  ]);
});

test('an empty slot is told apart from a slot that the turn does not have', () => {
  const table = aTable([{ drum: [null] }, { drum: ['Aoi', 'Ben'] }]);

  expect(linesOf(table)).toEqual(['Turn,Drum 1,Drum 2', '1,(empty),', '2,Aoi,Ben']);
});

test('a name that starts with = stays text', () => {
  expect(linesOf(aTable([{ drum: ['=1+1'] }]))[1]).toBe(`1,"'=1+1"`);
});
