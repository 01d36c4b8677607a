import { lengthOf } from '../../../domain/names';
import type { Doubts, Naming } from '../../../domain/roster/entry';
import { filled } from '../rows/rows';
import { isPlainlyGrade } from '../words/grade-words';
import { isReadingField, type Field } from '../words/headings';
import { withoutBullet } from '../words/line-parts';
import { hasLetters, isGarbled, isKana, isSeveralNames } from '../words/name-words';
import { textOf, type Cell } from './cells';
import { withoutHonorific } from './line-names';

const WITH_ASIDE = /^([^(（]+)[(（]([^)）]+)[)）]$/;
const LATIN = /^[ -ɏ]+$/;
const MAY_BE_READING: readonly (Field | null)[] = [null, 'reading', 'lookalike'];

/** A list with no column for the reading or the grade may have it in brackets after the name. */
export function readName(cells: readonly Cell[]): Naming & { gradeText: string } {
  const name = nameIn(cells);
  const reading = readingIn(cells);
  const gradeText = textOf(cells, 'grade');
  const [, bare = '', aside = ''] = WITH_ASIDE.exec(name) ?? [];
  if (gradeText === '' && isPlainlyGrade(aside)) {
    return { name: bare.trim(), reading, gradeText: aside };
  }
  if (isKana(aside) && !cells.some(({ field }) => isReadingField(field))) {
    return { name: bare.trim(), reading: aside.trim(), gradeText };
  }
  return { name, reading, gradeText };
}

export function doubtsAboutName(name: string, cells: readonly Cell[]): Doubts {
  const candidates = cells.filter(({ field }) => field === 'maybeName');
  const whichName = candidates.map((cell) => ({
    name: cell.text,
    reading: readingFor(cell, cells),
  }));
  if (whichName.length > 0) return { whichName };
  return { name: isGarbled(name) || isSeveralNames(name) || mayBeOneName(name, cells) };
}

/** A list with no headings may be a message, with its bullets and its くん and ちゃん. */
function nameIn(cells: readonly Cell[]): string {
  const name = joinHalves(cells, 'name', 'familyName', 'givenName');
  const headed = cells.some(({ heading }) => heading !== '');
  return headed ? name : withoutHonorific(withoutBullet(name));
}

/** A dash, or a formula's 0 or #N/A, is no reading. */
function readingIn(cells: readonly Cell[]): string {
  const reading = joinHalves(cells, 'reading', 'familyReading', 'givenReading');
  return hasLetters(reading) && !isGarbled(reading) ? reading : '';
}

/** The kana that follows this name, or else a rival name in kana. */
function readingFor(name: Cell, cells: readonly Cell[]): string {
  const next = cells.filter(
    ({ index, field }) => index === name.index + 1 && MAY_BE_READING.includes(field),
  );
  const rivals = cells.filter(
    (cell) => cell !== name && cell.field === 'maybeName' && cell.heading === '',
  );
  return [...next, ...rivals].find(({ text }) => isKana(text))?.text ?? '';
}

/** With no headings, さくら beside 山田 may be the given name rather than the reading. */
function mayBeOneName(name: string, cells: readonly Cell[]): boolean {
  const reading = cells.find(({ field }) => field === 'reading');
  return reading?.heading === '' && /^\S+$/.test(reading.text) && lengthOf(name) <= 2;
}

/** A Japanese name has the family name first. One in Latin letters keeps the columns' order. */
function joinHalves(cells: readonly Cell[], whole: Field, family: Field, given: Field): string {
  const has = (wanted: Field) => cells.some(({ field }) => field === wanted);
  // Beside 名字, a column headed 名前 holds the given name.
  const second = has(family) && !has(given) ? whole : given;
  if (second !== whole && textOf(cells, whole) !== '') return textOf(cells, whole);

  const halves = filled([textOf(cells, family), textOf(cells, second)]);
  const firstField = cells.find(({ field }) => field === family || field === second)?.field;
  const givenFirst = firstField === second && LATIN.test(halves.join(''));
  return (givenFirst ? halves.reverse() : halves).join(' ');
}
