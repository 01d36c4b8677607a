import type { files as en } from '../en/files';

export const files: typeof en = {
  openFile: 'ファイルを開く',
  title: 'ファイルの取り込み',
  import: '取り込む',
  reading: 'ファイルを読み込み中…',
  chooseFile: '取り込むファイルを選んでください',
  imported: '取り込みました',

  cannotRead: 'このファイルは読み込めません',
  nothingChanged: 'この端末のデータは変更されていません。',
  openAnother: '別のファイルを開く',
  causes: {
    unreachable: 'ファイルを開けませんでした。いったん端末に保存してから、選び直してください。',
    foreign: 'このアプリのファイルではありません。',
    damaged: 'ファイルが壊れています。もう一度送ってもらってください。',
    newerVersion: '新しいバージョンのアプリで作られたファイルです。アプリを更新してください。',
  },
  limits: {
    members: (most) => `データが大きすぎます。メンバーは${most}人までです。`,
    tables: (most) => `データが大きすぎます。当番表は${most}件までです。`,
    fileMegabytes: (most) => `データが大きすぎます。ファイルは${most}MBまでです。`,
    valueMegabytes: (most) =>
      `データが大きすぎます。当番表1件とメンバー一覧は、それぞれ${most}MBまでです。`,
  },
  memberList: {
    title: '名簿のファイルですか？',
    message: 'ExcelやCSVの名簿は、「メンバー」タブの「まとめて追加」から取り込めます。',
    action: '「まとめて追加」へ',
  },

  cannotExport: 'ファイルを作成できませんでした',
  damagedData: (detail) => `データの一部が壊れています（${detail}）。`,

  table: {
    kind: '当番表',
    alreadyHere: '同じ当番表がすでにあります',
    onPhone: 'この端末の表',
    inFile: 'ファイルの表',
    newer: '新しい',
    dropsPairs: (count) =>
      `置き換えると、ファイルにない「同じ番にしない2人」${count}組が消えます。`,
    keepsPairs: 'この端末で設定した「同じ番にしない2人」は、どちらを選んでも残ります。',
    replace: '置き換える',
    keepBoth: '両方残す',
  },

  transfer: {
    kind: '全データ',
    contents: (members, tables) => `メンバー${members}・${tables}`,
    how: '取り込み方法',
    merge: '統合する',
    mergeDetail: 'この端末のデータを残したまま追加します。両方にあるものは、新しいほうを残します。',
    replace: '置き換える',
    replaceDetail: 'この端末のメンバー・当番表・設定を消して、ファイルの内容にします。',
    confirmMerge: 'この端末のデータと統合しますか？',
    mergeCounts: (list, added, updated) => `${list}：追加 ${added}、更新 ${updated}`,
    mergeDropsPairs: (count) =>
      `更新される当番表から、ファイルにない「同じ番にしない2人」${count}組が消えます。`,
    confirmReplace: 'この端末のデータをすべて置き換えますか？',
    replaceCounts: (going, coming) =>
      `消えるデータ：${going}\n取り込むデータ：${coming}\nこの操作は元に戻せません。`,
    noRoom: '上限を超えるため統合できません',
    noRoomFor: {
      members: (most) =>
        `登録できるメンバーは${most}人までです。不要なメンバーを削除するか、「置き換える」を選んでください。`,
      tables: (most) =>
        `保存できる当番表は${most}件までです。不要な表を削除するか、「置き換える」を選んでください。`,
    },
    notReplaced: 'データを保存できませんでした',
    notReplacedAdvice:
      'この端末のデータは変更されていません。空き容量を増やしてから、もう一度お試しください。',
    sameNames: '同じ名前のメンバーがいます',
    sameNamesMarked: (names) => `どちらも残し、取り込んだほうに番号を付けました：${names}`,
  },
};
