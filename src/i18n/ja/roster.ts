import { MAX_LENGTH, MAX_MEMBERS } from '../../domain/limits';
import { MAX_ROSTER_MEGABYTES, MAX_ROSTER_ROWS } from '../../domain/roster/refusal';
import type { roster as en } from '../en/roster';

export const roster: typeof en = {
  title: 'まとめて追加',
  fileName: (day) => `メンバー名簿 ${day}`,
  fields: { name: '名前', reading: 'ふりがな', grade: '学年', roles: '担当', inactive: '休会中' },

  source: {
    intro: 'お手元の名簿をそのまま取り込めます。登録する前に内容を確認できます。',
    chooseFile: 'ファイルを選ぶ',
    fileKinds: 'Excel（.xlsx）・CSV・TSV',
    paste: 'または名簿を貼り付け',
    example: '例：\n森 葵  小3  鉦\n林 蓮  中1  太鼓',
    pasteHint: 'ExcelやLINEからコピーして貼り付けてください。名前だけでもかまいません。',
    check: '内容を確認',
    refused: 'この名簿は読み込めません',
  },
  refusals: {
    tooLarge: `${MAX_ROSTER_MEGABYTES}MBまたは${MAX_ROSTER_ROWS}行を超えています。メンバーの行だけをコピーして貼り付けてください。`,
    oldWorkbook:
      '古い形式（.xls）か、パスワード付きのファイルです。パスワードなしの.xlsxかCSVで保存し直してください。',
    damaged:
      'ファイルが壊れているか、Excelのファイルではありません。.xlsxかCSVで保存し直してください。',
    notAList:
      '名簿のファイルではないようです。当番表やバックアップは、設定の「ファイルを開く」から開いてください。',
    noNames: '名前が見つかりませんでした。1行に1人ずつ書いてください。',
    unreadable: 'ファイルを開けませんでした。端末に保存してから、もう一度選んでください。',
  },

  steps: {
    ask: '要確認',
    add: '新規',
    update: '更新',
    unchanged: '変更なし',
    leftOut: '見出し・対象外',
  },
  rowLeftOut: '対象外',
  tally: (step, count) => `${step} ${count}件`,
  row: (row) => `${row}行目`,
  unnamed: '（名前なし）',
  change: (field, before, after) => `${field}：${before} → ${after}`,
  becomesInactive: '休会中になります',
  sheets: '名簿のシートが複数あります。取り込むシートを選んでください。',
  startOver: '名簿を選び直す',

  questions: {
    noName: '名前を入力してください。',
    longName: `名前は${MAX_LENGTH.name}文字以内にしてください。`,
    oddName: '1人分の名前として正しいか確認してください。',
    longReading: `ふりがなは${MAX_LENGTH.reading}文字以内にしてください。`,
    noGrade: '学年を選んでください。',
    noRoles: '担当を1つ以上選んでください。',
    noRoom: `登録できるのは${MAX_MEMBERS}人までです。この行を対象外にするか、先にメンバーを削除してください。`,
  },
  repeated: (row) =>
    `${row}行目と同じ名前です。どちらかを対象外にするか、別の人なら名前を変えてください。`,
  whichName: (names) => `メンバーの名前は「${names.join('」「')}」のどれですか？`,
  unclearGrade: (text) => `「${text}」はどの学年ですか？`,
  unclearRoles: (text) => `「${text}」はどの担当ですか？`,

  answers: {
    nameIsRight: 'この名前で合っている',
    only: (roles) => `${roles}のみ`,
    onePerson: (roles) => `1人にまとめる（${roles}）`,
    useThisRow: 'この行を使う',
    edit: '修正',
    skip: '対象外にする',
    skipRow: 'この行を対象外にする',
    include: '取り込む',
    spoken: (answer, name, row) => `${answer}：${name}、${row}行目`,
  },
  nameColumn: {
    question: 'メンバーの名前はどの列ですか？',
    hint: '名前を選ぶと、ほかの行も同じ列から読み取ります。',
  },
  school: {
    question: (count) => `小・中・高のわからない学年が${count}件あります`,
    hint: '全員が同じなら、ここでまとめて選べます。',
    names: { E: '小学生', J: '中学生', H: '高校生' },
  },
  fill: {
    title: 'まとめて設定',
    hint: '学年や担当を選び、下で対象の人にチェックを入れてください。空欄だけを埋めます。',
    everyone: '全員',
    apply: (count) => (count === 0 ? '設定' : `${count}人に設定`),
    done: (count) => `${count}人に設定しました。`,
  },

  confirm: 'この内容で登録',
  nothingToChange: 'この名簿の内容は、すべて登録済みです。',
  unanswered: {
    title: (count) => `要確認の行が${count}件残っています`,
    message: 'このまま進むと、その行は登録されません。',
    goOn: 'ほかの行を登録',
    stay: '戻る',
  },
  imported: (added, updated) => `${added}人を追加、${updated}人を更新しました`,
};
