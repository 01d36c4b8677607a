import { isDescribed, type Entry } from '../../domain/roster/entry';

/** Control codes, half a character, or a UTF-16 line end with its two bytes the wrong way round. */
const NOT_TEXT = /[\u0000-\u0008\u000e-\u0019\u001b-\u001f\u007f\p{Cs}\u0a00]/u;
const JAPANESE_WORDS = /^[ぁ-ー々\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{2ffff}\s]+$/u;
const OTHER_WORDS = /^[\p{L}\p{M}\s.,'’-]{2,}$/u;
const JSON_PDF_OR_MARKUP = /^\s*(\{\s*("|\}|$|\\rtf)|\[\s*[{["\]]|%PDF|<[?!]|<html|<table)/i;

export function isAnotherKindOfFile(text: string): boolean {
  return NOT_TEXT.test(text) || JSON_PDF_OR_MARKUP.test(text);
}

/** Any few bytes read as a name. With no grade or role in it, a file has to show real words. */
export function isScrap(entries: readonly Entry[]): boolean {
  if (entries.some((entry) => isDescribed(entry) || JAPANESE_WORDS.test(entry.name))) return false;
  return entries.filter(({ name }) => OTHER_WORDS.test(name)).length < 2;
}
