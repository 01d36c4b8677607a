import type { day as en } from '../en/day';
import { turnList } from './common';

export const day: typeof en = {
  title: '当日の進行',
  now: '今',
  upNext: '次',
  next: '次へ',
  back: '前の番に戻る',
  lastTurn: 'これが最後の番です',
  finish: '終了',
  end: {
    title: 'おつかれさまでした',
    message: 'すべての番が終わりました。',
    again: '1番に戻る',
  },

  follow: {
    title: '出番を見る人を選ぶ',
    prompt: 'お子さんを選ぶ',
    promptDetail: '次の出番をここに表示します',
    stop: '選択を解除',
    onNow: (name) => `${name}さんは今が出番`,
    onIn: (name, turns) =>
      turns === 1 ? `${name}さんは次が出番` : `${name}さんの出番まであと${turns}番`,
    noMore: (name) => `${name}さんの出番はもうありません`,
    after: (placement) => `次の出番：${placement}`,
    lastOne: 'これが最後の出番です',
  },

  left: {
    title: '帰った人がいる',
    question: 'だれが帰りましたか？',
    fromTurn: '何番から不在',
    summary: (names) => `帰った人：${names}`,
    nobody: (turn) => `${turn + 1}番は全員が不在です`,
  },
  arrived: {
    title: '来た人がいる',
    question: 'だれが来ましたか？',
    fromTurn: '何番から参加',
    summary: (names) => `来た人：${names}`,
    nobody: (turn) => `${turn + 1}番に不在の人はいません`,
  },

  replan: {
    tryAnotherTurn: 'ほかの番も選べます。',
    newMember: '新しいメンバーを追加',
    notInTable: 'この当番表には入っていません',
    awayIn: (turns) => `不在 ${turnList(turns)}`,
    stillToPlay: (turns) =>
      turns.length === 0 ? '残りの出番なし' : `残りの出番 ${turnList(turns)}`,
    beingPlayed: '演奏中の番',
    alreadyPlayed: '終わった番',
    fromTheStart: '最初から',
    earlierStay: 'これより前は変わりません',
    changePeople: '人を追加・変更',
    seeChanges: '変更内容を見る',
    stillOn: (names, turn) => `${names}さんは今の${turn + 1}番にも入っています`,
    includeTurn: (turn) => `${turn + 1}番から組み直す`,
    notAway: (names, turn) => `${names}さんは${turn + 1}番では不在になっていません`,
    notAwayAdvice: '不在になっている番を選んでください。',
    changeCount: (count) => (count === 0 ? '出番の変更はありません' : `変更${count}件`),
    spokenChange: (turn, role, handover) => `${turn + 1}番 ${role}：${handover}`,
    newGaps: (turns) => `${turnList(turns)}は代わりの人が見つかりませんでした`,
    newGapsAdvice: '空いた枠は、確定したあとに「編集」で埋められます。',
    onlyThisPhone: '変更されるのは、この端末の当番表だけです。',
    approve: '確定する',
    approved: '当番表を組み直しました',
    shareChanges: '変更内容を共有',

    proposedFrom: (turn) => `当番の変更案（${turn + 1}番から）`,
    changedFrom: (turn) => `当番の変更（${turn + 1}番から）`,
    restUnchanged: 'ほかは変更ありません。',
  },
};
