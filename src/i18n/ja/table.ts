import type { table as en } from '../en/table';
import { turnList } from './common';

export const table: typeof en = {
  pager: {
    slider: '表示する番',
    position: (turn, count) => `${turn + 1}番 / 全${count}番`,
    spokenPosition: (turn, count) => `全${count}番中${turn + 1}番`,
    previous: '前の番',
    next: '次の番',
  },
  pinned: '固定中',
  edited: '編集済み',
  brokenIn: (turns) => `${turnList(turns)}にルール違反があります`,
  showAll: (count) => `${count}人すべて表示`,
  undone: '元に戻しました',
  redone: 'やり直しました',

  actions: {
    edit: '編集',
    share: '共有',
    pdf: 'PDF',
    exportPdf: 'PDFを書き出す',
    now: '進行',
  },

  edit: {
    title: '当番表を編集',
    hint: '枠をタップして変更（自動で保存）',
    slotHint: 'この枠のメンバーを変更します',
    addSlot: '枠を追加',
    addSlotOf: (role) => `${role}の枠を追加`,
  },

  picker: {
    pin: '固定する',
    unpin: '固定を解除',
    swap: '別の番と交換',
    clear: '空きにする',
    remove: '枠を削除',
    count: (count) => `${count}回`,
    plays: (turns) => (turns.length === 0 ? '出番なし' : `出番 ${turnList(turns)}`),
    inTurn: 'この番に入っています（タップで交換）',
  },

  swap: {
    hint: '別の番の枠を選ぶと、メンバーが入れ替わります。',
    nobody: '交換できる枠がありません',
    back: 'メンバーの選択に戻る',
  },

  label: {
    button: '場所',
    add: '場所を追加',
    change: '場所を変更',
    field: '場所・ひとこと',
    example: '例：神社前',
    hint: '番といっしょに表示され、PDFにも載ります。',
  },

  warning: {
    breaksRule: 'ルール違反になります',
    removesPin: '固定が解除されます',
    breach: (name, rule, turns) => `${name}：${rule}（${turnList(turns)}）`,
    lostPin: (name, turn) => `${name}：${turn + 1}番の固定が解除されます`,
    override: 'このまま変更',
  },

  done: {
    placed: (name) => `${name}さんを入れました`,
    swapped: '交換しました',
    cleared: '空きにしました',
    added: '枠を追加しました',
    removed: '枠を削除しました',
    pinned: '固定しました',
    unpinned: '固定を解除しました',
    labelled: '場所を保存しました',
  },
};
