import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  theme: 'テーマ',
  themes: { system: '自動', light: 'ライト', dark: 'ダーク' },
  language: '言語',
  languages: { ja: '日本語', en: 'English' },

  backup: 'バックアップ・機種変更',
  exportAll: '全データを書き出す',
  exportAllDetail:
    'データは端末のクラウドバックアップに含まれません。書き出したファイルを大切に保管してください。',
  exportAllPrivate:
    'ファイルにはメモや「同じ番にしない2人」も含まれます。保護者やメンバーには送らないでください。',
  transferFileName: (day) => `お囃子当番 全データ ${day}`,
  exporting: 'ファイルを作成中…',
  exportLacks: '一部のデータは書き出せません',
  exportLacksDetail: (what) => `読み込めなかったデータ（${what}）は、ファイルに含まれません。`,
  exportAnyway: 'このまま書き出す',
  importAll: '全データを取り込む',
  importAllDetail: 'バックアップの復元や、前の端末からの引き継ぎに使います。',

  received: '受け取った当番表',
  openFileDetail: 'ファイルをタップしてもアプリが開かないときは、ここから選べます。',

  privacy: 'プライバシー',
  privacyStatement:
    'このアプリは情報を一切収集しません。アカウント登録も通信もありません。ご自身で共有しない限り、名前や当番表が端末の外に出ることはありません。',
};
