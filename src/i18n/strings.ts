import type { Language } from '../domain/settings';
import { en } from './en';
import { ja } from './ja';

/** Every word of the app in one language. Code calls it `t`. */
export type Strings = typeof en & { language: Language };

export const STRINGS: Record<Language, Strings> = {
  en: { ...en, language: 'en' },
  ja: { ...ja, language: 'ja' },
};
