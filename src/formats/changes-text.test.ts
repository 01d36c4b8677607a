import { aMember, aTable } from '../../test/support/builders';
import { changesBetween } from '../domain/changes';
import { labelTurn } from '../domain/edits';
import { STRINGS } from '../i18n/strings';
import { tableNames } from '../i18n/table-names';
import { changesText } from './changes-text';

const members = ['葵', '蓮'].map((name) => aMember(name));
const details = { members, title: '夏祭り', timing: { start: '18:00', minutesPerTurn: 10 } };
const before = aTable([{ drum: ['蓮'] }, { drum: ['葵'] }, { bell: ['葵'] }], details);
const after = aTable([{ drum: ['蓮'] }, { drum: ['蓮'] }, { bell: [null] }], details);
const table = labelTurn(after, 1, '神社前');

function textLines(approved: boolean) {
  const replanned = { table, fromTurn: 1, changes: changesBetween(before, table), approved };
  return changesText(replanned, tableNames(table, members, STRINGS.ja), STRINGS.ja).split('\n');
}

test('approved changes are a short paragraph for each turn', () => {
  expect(textLines(true)).toEqual([
    '夏祭り',
    '',
    '当番の変更（2番から）',
    '',
    '■ 2番 18:10 神社前',
    '太鼓：葵 → 蓮',
    '',
    '■ 3番 18:20',
    '鉦：葵 → （空き）',
    '',
    'ほかは変更ありません。',
    '',
    '最終更新 2026年4月1日 09:00',
  ]);
});

test('changes that await approval are called a proposal', () => {
  expect(textLines(false)).toContain('当番の変更案（2番から）');
});
