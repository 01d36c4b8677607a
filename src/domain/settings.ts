export const THEMES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['ja', 'en'] as const;
export const LIST_SORTS = ['dateNew', 'dateOld', 'title', 'updated'] as const;

type ThemeChoice = (typeof THEMES)[number];
export type Language = (typeof LANGUAGES)[number];
export type ListSort = (typeof LIST_SORTS)[number];

export type Settings = Readonly<{ theme: ThemeChoice; language: Language; listSort: ListSort }>;

/** `phoneLanguage` is the code of the language that the phone prefers, such as "ja". */
export function defaultSettings(phoneLanguage: string | null): Settings {
  return { theme: 'system', language: phoneLanguage === 'ja' ? 'ja' : 'en', listSort: 'dateNew' };
}
