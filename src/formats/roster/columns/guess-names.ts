import { lengthOf } from '../../../domain/names';
import { isMarkField, isNameField, isReadingField, readHeading } from '../words/headings';
import { readMark } from '../words/marks';
import { couldBeName, isKana, LONGEST_NAME_HALF } from '../words/name-words';
import { hasRepeats, mostly, unclaimed, type Sampled } from './sampled';

const SHORTEST_WHOLE_READING = 5;

export function guessName(columns: readonly Sampled[]): void {
  const guessed = columns.some(({ field }) => isNameField(field)) ? null : likeliestName(columns);
  // A lone column headed 氏名(ふりがな) holds names. One headed just ふりがな may not.
  if (guessed) guessed.field = readHeading(guessed.heading)?.exact ? 'maybeName' : 'name';

  const name = columns.find(({ field }) => field === 'name');
  const given = name && givenNamesAfter(name, columns);
  if (!name || !given) return;
  name.field = 'familyName';
  given.field = 'givenName';
}

/** The first column of whole names, or of family names beside given ones. Else the least unlikely. */
function likeliestName(columns: readonly Sampled[]): Sampled | undefined {
  const possible = columns.filter(
    (column) =>
      (column.field === null || column.field === 'reading') && mostly(column, couldBeName),
  );
  const likely = possible.filter((column) => !column.isSparse && !isCategory(column));
  const whole = likely.find(
    (column) => holdsWholeNames(column) || givenNamesAfter(column, columns),
  );
  return (
    whole ?? likely.find((column) => !mostly(column, isWholeReading)) ?? likely[0] ?? possible[0]
  );
}

/** 太郎 beside 山田, under one merged heading or none. */
function givenNamesAfter(family: Sampled, columns: readonly Sampled[]): Sampled | undefined {
  const next = columns.find(({ index }) => index === family.index + 1);
  if (next?.field !== null || next.heading !== '' || isCategory(next)) return undefined;
  const areHalves = mostly(family, isHalfAName) && mostly(next, isHalfAName);
  return areHalves && !next.cells.every(isKana) ? next : undefined;
}

/** Kana beside the names, or else whole readings further on that follow nobody else's name. */
export function guessReading(columns: readonly Sampled[]): void {
  if (columns.some(({ field }) => isReadingField(field))) return;
  const names = columns.filter(({ field }) => isNameField(field));
  const rivals = unclaimed(columns).filter(holdsWholeNames);
  const kana = unclaimed(columns).filter(holdsKana);
  const isBesideName = ({ index }: Sampled) =>
    names.some((name) => Math.abs(name.index - index) === 1);
  const isFurtherOn = ({ index }: Sampled) =>
    names.some((name) => name.index < index) && !rivals.some((rival) => rival.index < index);
  const reading =
    kana.find(isBesideName) ??
    kana.find((column) => isFurtherOn(column) && mostly(column, isWholeReading));
  if (!reading) return;

  const next = kana.find(({ index }) => index === reading.index + 1);
  const inHalves = next && columns.some(({ field }) => field === 'givenName');
  reading.field = inHalves ? 'familyReading' : 'reading';
  if (inHalves) next.field = 'givenReading';
}

/** Of two columns of names, nothing in the cells says which is the guardians'. */
export function doubtRivalNames(columns: readonly Sampled[]): void {
  const name = columns.find(({ field }) => field === 'name');
  if (!name) return;
  const heading = readHeading(name.heading);
  const others = heading
    ? columns.filter((column) => column !== name && column.field === 'name' && holdsNames(column))
    : unclaimed(columns).filter((column) => holdsWholeNames(column) || wasPassedOver(column, name));
  // A heading such as 紹介者の名前, or a name that comes twice, hints at somebody else's column.
  const isVague = heading ? !heading.exact : hasRepeats(name);
  const rivals = others.filter((other) => isVague || !detailsLieBetween(name, other, columns));
  if (rivals.length > 0) for (const column of [name, ...rivals]) column.field = 'maybeName';
}

/** Kana or short words that never repeat, ahead of the whole names, may be the children's. */
function wasPassedOver(column: Sampled, name: Sampled): boolean {
  return column.index < name.index && !column.isSparse && !hasRepeats(column) && holdsNames(column);
}

/** In "山田 太郎, 小3, 鉦, 山田 花子" the grade and role are plainly the first one's. */
function detailsLieBetween(first: Sampled, last: Sampled, columns: readonly Sampled[]): boolean {
  const details = columns.filter(
    ({ field }) => field === 'grade' || field === 'roles' || isMarkField(field),
  );
  return (
    details.length > 0 && details.every(({ index }) => first.index < index && index < last.index)
  );
}

function holdsNames(column: Sampled): boolean {
  return mostly(column, couldBeName) && !isCategory(column);
}

function holdsWholeNames(column: Sampled): boolean {
  const isWhole = (cell: string) => lengthOf(cell) >= LONGEST_NAME_HALF && !isKana(cell);
  return !column.isSparse && holdsNames(column) && mostly(column, isWhole);
}

/** A short word in the odd row is a note. */
function holdsKana(column: Sampled): boolean {
  const fits = column.isSparse ? isWholeReading : isKana;
  return column.heading === '' && holdsNames(column) && mostly(column, fits);
}

function isWholeReading(cell: string): boolean {
  return isKana(cell) && lengthOf(cell) >= SHORTEST_WHOLE_READING;
}

function isHalfAName(cell: string): boolean {
  const short = lengthOf(cell) <= LONGEST_NAME_HALF || /^[A-ZÀ-Þ][a-zß-ÿ]+$/.test(cell);
  return short && couldBeName(cell) && !/\s|\d/.test(cell);
}

/** A neighbourhood, a class, a team, or a yes or no. */
function isCategory(column: Sampled): boolean {
  const repeats = new Set(column.cells).size < column.cells.length / 3;
  const isTag = (cell: string) =>
    /^[a-z]$|([町組班区]|丁目|学校|[稚育]園|参加|[出欠]席)$/i.test(cell) ||
    readMark(cell) !== 'unclear';
  return repeats || mostly(column, isTag);
}
