import type { storage as en } from '../en/storage';

export const storage: typeof en = {
  notSaved: '変更を保存できていません',
  notSavedAdvice: 'アプリは終了せず、端末の空き容量を増やしてから再試行してください。',
  notLoaded: (what) => `${what}を読み込めませんでした`,
  notLoadedAdvice: 'データは削除されていません。このまま作業しても保存されます。',
  stillFailing: 'うまくいきませんでした',
  stillFailingAdvice:
    '念のため設定の「全データを書き出す」で控えを取り、時間をおいてお試しください。',
  later: 'あとで',
  everything: '保存データ',
  members: 'メンバー一覧',
  settings: '設定',
  bookmarks: '当日の進行位置',
};
