import { localDate, timeOfDayOf } from '../../domain/calendar';
import { toRanges } from '../../domain/turn-ranges';
import type { common as en } from '../en/common';

const WEEKDAYS = '日月火水木金土';

const dateText = (date: Date) =>
  `${date.getFullYear()}年${date.getMonth() + 1}月${date.getDate()}日`;

/** "2、4〜6番". Takes indexes, which count from 0. */
export function turnList(turns: readonly number[]): string {
  const ranges = toRanges(turns).map(({ from, to }) =>
    from === to ? `${from + 1}` : `${from + 1}〜${to + 1}`,
  );
  return `${ranges.join('、')}番`;
}

export const common: typeof en = {
  appName: 'お囃子当番',
  tabs: { tables: '当番表', members: 'メンバー', settings: '設定' },

  roles: { bell: '鉦', drum: '太鼓', largeDrum: '大太鼓' },
  grades: {
    Preschool: '未就学',
    E1: '小1',
    E2: '小2',
    E3: '小3',
    E4: '小4',
    E5: '小5',
    E6: '小6',
    J1: '中1',
    J2: '中2',
    J3: '中3',
    H1: '高1',
    H2: '高2',
    H3: '高3',
    Adult: '大人',
  },
  rules: {
    lacksSkill: '担当できません',
    isAway: '不在',
    needsRest: '休みが足りません',
    playsTooLong: '連続の上限を超えます',
    isKeptApart: '同じ番にしない2人',
  },

  turn: (index) => `${index + 1}番`,
  turnCount: (count) => `全${count}番`,
  memberCount: (count) => `${count}人`,
  tableCount: (count) => `当番表${count}件`,
  emptySlotCount: (count) => `空き${count}枠`,
  violationCount: (count) => `ルール違反${count}件`,
  emptySlot: '空き',
  resting: '休憩',
  away: '不在',
  imported: '受け取った表',
  removed: (name) => `（削除済み）${name}`,
  list: (items) => items.join('、'),
  day: (day) => `${dateText(localDate(day))}（${WEEKDAYS[localDate(day).getDay()]}）`,
  moment: (iso) => `${dateText(new Date(iso))} ${timeOfDayOf(new Date(iso))}`,

  ok: 'OK',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  save: '保存',
  delete: '削除',
  retry: '再試行',
  more: 'その他',
  undo: '元に戻す',
  redo: 'やり直す',
  notSet: '未設定',
  labelled: (label, value) => `${label}：${value}`,
  lastChanged: (moment) => `最終更新 ${moment}`,
  tooLong: (max) => `${max}文字以内で入力してください`,
  clear: (label) => `${label}をクリア`,
  increase: (label) => `${label}を増やす`,
  decrease: (label) => `${label}を減らす`,

  allGrades: '全学年',
  allShown: (count) => `表示中の全員（${count}人）`,
  search: '検索',
  searchByName: '名前で検索',
  noMatches: '見つかりませんでした',
  clearFilters: '絞り込みを解除',

  unsaved: {
    title: '変更を破棄しますか？',
    message: '入力した内容はまだ保存されていません。',
    discard: '破棄',
    stay: '編集を続ける',
  },
  overwrite: {
    title: '取り込んだ内容を上書きしますか？',
    message: '編集中に取り込んだファイルで内容が変わりました。この画面には反映されていません。',
    action: '上書き',
  },
  sharingUnavailable: 'この端末では共有を利用できません',
  tableLimit: (limit) => `保存できる当番表は${limit}件までです。不要な表を削除してください。`,
  tableGone: 'この当番表は端末にありません',
  backToTables: '当番表の一覧へ',
};
