import { lengthOf } from '../../../domain/names';
import { isGarbled, isKana, LONGEST_NAME_HALF, wordsOf } from '../words/name-words';

/** Only after a kanji or a space: in たっくん it is part of the name. */
const HONORIFIC = /(.[\u3400-\u9fff\s])(さん|くん|ちゃん|君|様)$/;
const LATIN = /[a-z]/i;
const LONGEST_KANA_GIVEN_NAME = 5;

/** Tells "山田 太郎 やまだ たろう", a name and its reading, from "山田 さくら", a name. */
export function splitNameAndReading(text: string): { name: string; reading: string } {
  const words = wordsOf(text);
  const nameLength = words.length - countReadingWords(words.map((word) => word.trim()));
  const name = words.slice(0, nameLength).join('').trim();
  return { name: withoutHonorific(name), reading: words.slice(nameLength).join('') };
}

export function withoutHonorific(name: string): string {
  return name.replace(HONORIFIC, '$1').trim();
}

function countReadingWords(words: readonly string[]): number {
  const [first = '', second = '', third = '', fourth = ''] = words;
  if (isKana(first)) return 0;
  switch (words.length) {
    // 山田太郎 やまだたろう, but not 山田 さくら.
    case 2: {
      const isWhole = isWholeName(first) || lengthOf(second) > LONGEST_KANA_GIVEN_NAME;
      return isKana(second) && isWhole ? 1 : 0;
    }
    // 山田太郎 やまだ たろう, or 山田 さくら やまださくら.
    case 3:
      if (!isKana(third)) return 0;
      return isKana(second) && lengthOf(first) >= LONGEST_NAME_HALF ? 2 : 1;
    // 山田 太郎 やまだ たろう.
    case 4:
      return isKana(third) && isKana(fourth) ? 2 : 0;
    default:
      return 0;
  }
}

/** Whether a typed name may be several people's, or have something else stuck to it. */
export function isOddName(name: string): boolean {
  if (isGarbled(name)) return true;
  const words = name.split(/\s+/);
  if (LATIN.test(name)) return words.length > 4;
  const [first = ''] = words;
  return words.length > 2 || (words.length === 2 && isWholeName(first)) || /[\d０-９]/.test(name);
}

function isWholeName(word: string): boolean {
  return !isKana(word) && lengthOf(word) > LONGEST_NAME_HALF;
}
