import type { advice as en } from '../en/advice';
import { turnList } from './common';

function forRoles(roles: readonly string[]): string {
  if (roles.length === 0) return '全体で';
  return `${roles.join('と')}に${roles.length === 1 ? '' : '合わせて'}`;
}

export const advice: typeof en = {
  warning: (count) => `空きが${count}枠以上出ます`,
  warningPinsAside: (count) => `固定がなければ、空きが${count}枠以上出ます`,
  title: '空きをなくすには',

  pace: {
    oneTurn: '1回あたり',
    rest: (turns) => `休みが${turns}回だと`,
    inARow: (turns) => `連続${turns}回までだと`,
  },
  tooFew: (pace, roles, needed, there) =>
    `${pace}、${forRoles(roles)}${needed}人必要です。今は${there}人です。`,
  tooManyAway: (turns, roles, lacking) =>
    `不在の人がいるため、${turnList(turns)}は${forRoles(roles)}あと${lacking}人必要です。`,
  onePair: (pair) => `人数は足りていますが、${pair} を別の番にすると埋まりません。`,
  severalPairs: (pairs) =>
    `人数は足りていますが、次の組をすべて別の番にすると埋まりません：${pairs.join('、')}`,

  remedies: 'タップするとルールに反映します',
  include: (names) => `${names} を加える`,
  inactive: (name) => `${name}（休会中）`,
  lessRest: (turns) => `休みを${turns}回に減らす`,
  moreInARow: (turns) => `連続${turns}回まで出られるようにする`,
  fewer: (role, count) => (count === 0 ? `${role}をなしにする` : `${role}を${count}人に減らす`),
  enough: 'これで人数が足ります',
  stillShort: (count) => `空きは減りますが、${count}枠以上残ります`,
  noRemedy:
    '小さな変更では解決できません。メンバーを増やすか、担当・不在の予定・同じ番にしない2人を見直してください。',
  generateAnyway: 'このまま作成して、あとから編集画面で空きを埋めることもできます。',
  solved: '人数が足りるようになりました',
};
