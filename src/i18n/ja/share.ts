import type { share as en } from '../en/share';

export const share: typeof en = {
  title: '共有',

  onPaper: '印刷する',
  pdf: '印刷用PDF',
  pdfDetail: '山車に貼れる、大きな文字のA4',
  withFindYourName: '「名前から探す」を付ける',
  withFindYourNameDetail: '表のあとに各自の出番を載せます',
  makingPdf: 'PDFを作成しています…',

  inChat: 'LINEなどで送る',
  tableText: '当番表をテキストで',
  tableTextDetail: 'アプリがない人も読めます',
  memberText: '1人の出番をテキストで',
  whoseTurns: 'メンバーを選ぶ',

  asFile: 'ファイルで送る',
  tableFile: '当番表ファイル',
  tableFileDetail: 'このアプリを入れた端末で開けます',
  csv: 'CSV',
  csvDetail: 'Excelで開けます',

  audience: {
    title: 'だれに送りますか？',
    message:
      'この当番表には「同じ番にしない2人」の設定があります。メンバー・保護者用のファイルには含めず、世話役用には含めます。',
    families: 'メンバー・保護者',
    organiser: 'ほかの世話役',
  },

  failed: '共有画面を開けませんでした',
  pdfFailed: 'PDFを作成できませんでした',
  tryAgain: '端末の空き容量を確認して、もう一度お試しください。',

  turn: '番',
  time: '時刻',
  place: '場所',
  gap: '（空き）',
  findYourName: '名前から探す',
  noTurns: '出番なし',
  turnsOf: (name) => `${name}さんの出番`,
  turnWithRole: (turn, role) => `${turn}（${role}）`,
};
