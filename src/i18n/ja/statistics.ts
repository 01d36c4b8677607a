import type { statistics as en } from '../en/statistics';

export const statistics: typeof en = {
  title: '回数の集計',
  scope: '集計の範囲',
  scopes: { thisTable: 'この表だけ', combined: '合算' },
  combinedWith: (titles) => `合計には「${titles}」の出番も含みます。`,
  mean: '平均',
  spread: '回数の差',
  spreadMeaning: '最多 − 最少',
  meanMeaning: '1人あたり',
  total: '合計',
  rests: '休憩',
  deviation: '平均との差',
  deviationHeading: '±',
  deviationMeaning:
    '平均との差（±）は、不在の番がある人ではいる時間に合わせて計算します。差が1回を超える人には「多め」「少なめ」と表示します。',
  aboveShare: '出番が多めです',
  belowShare: '出番が少なめです',
  awayFor: (turns) => `不在${turns}回`,
  playedElsewhere: (turns) => `ほかの表で${turns}回`,
  fairest: 'このルールでいちばん公平な割り当てです',
  fairestCombined: (titles) => `「${titles}」と合わせた回数で比べています。`,
  reasons: {
    fewPlayers: (roles, players) => `${roles.join('か')}ができる人が${players}人しかいないため`,
    fewSlots: (roles, players, slots) =>
      `担当が${roles.join('・')}だけの人が${players}人いて、全部で${slots}枠しかないため`,
    pinned: '出番がすべて固定されているため',
    needsRest: '休みと不在の都合で、これ以上は入れないため',
    playedElsewhere: 'ほかの表での出番が多いため',
    othersAreLimited: 'ルール上、これ以上は均等にできないため',
  },

  placement: 'メンバー別の出番',
  anotherMember: 'ほかのメンバーを選ぶ',
  turnsPlayed: (count) => `出番${count}回`,
  noTurns: 'この当番表に出番はありません',
};
