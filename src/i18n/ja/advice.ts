import type { advice as en } from '../en/advice';
import { turnList } from './generation';

export const advice: typeof en = {
  warning: (count) => `このままでは${count}枠以上が空きます`,
  title: '空きをなくすには',

  shortfall: (pace, demand, supply) => `${pace}、${demand}が、${supply}。`,
  pace: {
    oneTurn: '1回あたり',
    rest: (turns) => `休みが${turns}回だと`,
    inARow: (turns) => `連続${turns}回までだと`,
  },
  demand: {
    roles: (roles, count) =>
      `${roles.join('と')}に${roles.length === 1 ? '' : '合わせて'}${count}人必要です`,
    everyRole: (count) => `全部で${count}人必要です`,
  },
  supply: {
    always: (count) => (count === 0 ? 'できる人がいません' : `${count}人しかいません`),
    whileAway: (count, turns) => `${turnList(turns)}の間は不在のため${count}人まで減ります`,
  },
  onePair: (pair) => `人数は足りていますが、${pair} を別の番にすると埋まりません。`,
  severalPairs: (pairs) =>
    `人数は足りていますが、次の組をすべて別の番にすると埋まりません：${pairs.join('、')}`,

  remedies: 'タップするとルールに反映します',
  include: (names) => `${names} を参加にする`,
  lessRest: (turns) => `休みを${turns}回に減らす`,
  moreInARow: (turns) => `${turns}回まで連続できるようにする`,
  fewer: (role, count) => (count === 0 ? `${role}をなしにする` : `${role}を${count}人に減らす`),
  enough: 'これで人数が足ります',
  stillShort: (count) => `空きは減りますが、${count}枠以上残ります`,
  noRemedy:
    '小さな変更では解決できません。メンバーを増やすか、担当・不在の予定・同じ番にしない2人を見直してください。',
  generateAnyway: 'このまま作成して、あとから空きを手で埋めることもできます。',
  solved: '人数が足りるようになりました',
};
