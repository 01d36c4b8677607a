import { GRADES } from './grades';
import type { Person } from './member';
import { remembered } from './remember';

const KATAKANA_TO_HIRAGANA = 'ぁ'.charCodeAt(0) - 'ァ'.charCodeAt(0);

/** Counts code points, so 𠮷 is one character. */
export function lengthOf(text: string): number {
  return [...text].length;
}

/** `text` and then `suffix`, with the text cut as far as it takes to keep within `maxLength`. */
export function withSuffix(text: string, suffix: string, maxLength: number): string {
  return [...text].slice(0, maxLength - lengthOf(suffix)).join('') + suffix;
}

/**
 * Equal for two spellings of a name that differ only in case, spaces or character width.
 * For comparing only: normalising changes some kanji in real names.
 */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** Like `nameKey`, and also blind to hiragana against katakana. */
export function searchKey(text: string): string {
  return nameKey(text).replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA),
  );
}

const keysOf = remembered(({ name, reading = '' }: Person) => ({
  name: searchKey(name),
  reading: searchKey(reading),
}));

/** Those whose name or reading contains `query`. */
export function searchPeople<T extends Person>(people: readonly T[], query: string): readonly T[] {
  const wanted = searchKey(query);
  if (wanted === '') return people;
  return people.filter((person) => {
    const { name, reading } = keysOf(person);
    return name.includes(wanted) || reading.includes(wanted);
  });
}

/** The order of every list of people: by grade, then by reading, or by name where there is none. */
export function sortPeople<T extends Person>(people: readonly T[]): T[] {
  return people
    .map((person) => ({
      person,
      grade: GRADES.indexOf(person.grade),
      sound: searchKey(person.reading || person.name),
    }))
    .sort((a, b) => a.grade - b.grade || compareText(a.sound, b.sound))
    .map(({ person }) => person);
}

/** Code point order, which for hiragana is あいうえお order, and is the same on every phone. */
export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
