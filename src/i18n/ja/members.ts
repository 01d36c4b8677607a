import type { members as en } from '../en/members';

export const members: typeof en = {
  add: '追加',
  empty: 'メンバーを登録しましょう',
  emptyMessage: 'ExcelやLINEの名簿があれば、\nまとめて追加できます。',
  inactive: '休会中',
  countWithInactive: (count, inactive) => `${count}人\nうち休会${inactive}人`,
  exportCsv: '名簿をCSVで書き出す',
  limit: (limit) => `登録できるメンバーは${limit}人までです。やめた人を削除してください。`,

  form: {
    newTitle: 'メンバーを追加',
    editTitle: 'メンバーを編集',
    labels: { name: '名前', reading: 'ふりがな', grade: '学年', roles: '担当', note: 'メモ' },
    optional: '任意',
    readingHint: '並び順と検索に使います。',
    noteHint: '当番表やPDFには載りません。',
    inactiveDetail: '名簿に残し、新しい当番表には入れません',

    noName: '名前を入力してください',
    nameTaken: '同じ名前のメンバーがいます。区別できる名前にしてください。',
    noGrade: '学年を選んでください',
    noRoles: '担当を1つ以上選んでください',
    check: (fields) => `${fields}を確認してください`,

    saveAndAddAnother: '保存して続けて追加',
    added: (name) => `${name}さんを追加しました`,

    delete: 'このメンバーを削除',
    deleteTitle: (name) => `${name}さんを削除しますか？`,
    deleteMessage: '元には戻せません。また参加しそうな人は「休会中」にしてください。',
    staysInTables: (count, shownName) => `当番表${count}件には「${shownName}」として残ります。`,
    gone: 'このメンバーは名簿にいません',
    backToMembers: 'メンバーの一覧へ',
  },

  schoolYear: {
    title: '新年度の進級',
    heading: (year) => `${year}年4月からの学年`,
    intro: 'すでに新しい学年の人はチェックを外してください。作成済みの当番表は変わりません。',
    change: (from, to) => `${from}から${to}`,
    startsSchool: '小1になる',
    staysInPreschool: '未就学のまま',
    unanswered: (count) => `未就学の${count}人が未回答です`,
    moveUp: (count) => `${count}人を進級させる`,
    nobody: '進級するメンバーはいません',
    nobodyMessage: '学年が変わるのは、未就学から高3までのメンバーです。',

    moved: (count, year) => `${year}年度は${count}人が進級済みです`,
    onceAYear: '進級は年に1回です。1人だけ直すときは、そのメンバーを開いてください。',
    again: 'もう一度進級',
    confirmAgain: {
      title: '今年2回目の進級をしますか？',
      message:
        '合わせて2学年上がります。前回の進級が昨年度の分だった場合だけ進んでください。新しい学年は次の画面で確認できます。',
    },
    undoTitle: (count) => `${count}人を進級前の学年に戻しますか？`,
  },
};
