import type { generation as en } from '../en/generation';
import { turnList } from './common';

export const generation: typeof en = {
  searching: 'よい組み合わせを探しています…',

  regenerate: '作り直す',
  regenerated: '当番表を作り直しました',
  confirm: {
    title: '当番表を作り直しますか？',
    message: 'すべての番を割り当て直すため、手直しした内容は上書きされます。固定した枠は残ります。',
    dropsPlaces: (turns) => `交代の回数が減るため、${turnList(turns)}に入力した場所は消えます。`,
  },
  nobodyLeft: {
    title: '参加するメンバーがいません',
    message: 'ルールの画面で、メンバーを1人以上選んでください。',
  },

  droppedPins: {
    title: (count) => `${count}件の固定を解除しました`,
    line: (turn, role, name, reason) => `${turn + 1}番 ${role}：${name}（${reason}）`,
    reasons: {
      memberAway: 'この番は不在のため',
      memberGone: '参加しないため',
      slotGone: '枠がなくなったため',
    },
  },

  gaps: {
    title: '空いている枠',
    titles: {
      unfillable: (count) => `${count}枠は埋められません`,
      noneFound: (count) => `空き${count}枠：埋め方が見つかりませんでした`,
      edited: (count) => `空きが${count}枠あります`,
    },
    line: (role, turns) => `${role}：${turnList(turns)}`,
    whatNext: {
      unfillable:
        'このルールでは、どう組んでもこれ以上は埋まりません。ルールをゆるめるか、参加する人を増やしてください。',
      noneFound: 'もっと埋まる組み方があるかもしれません。作り直すか、ルールをゆるめてください。',
      edited:
        '編集画面で空きをタップすると埋められます。入れられる人がいなければ、ルールをゆるめてください。',
    },
    pinsKept: '固定した枠もルールの一部です。固定を解除して作り直すと埋まることがあります。',
    toRules: 'ルールを見直す',
  },
};
