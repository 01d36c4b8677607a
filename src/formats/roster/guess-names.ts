import { lengthOf } from '../../domain/names';
import { isMarkField, isNameField, isReadingField, readHeading } from './headings';
import { readMark } from './marks';
import { couldBeName, isKana, LONGEST_NAME_HALF } from './name-words';
import { mostly, type Sampled } from './sampled';

export function guessName(columns: readonly Sampled[]): void {
  const name = columns.some(({ field }) => isNameField(field)) ? null : likeliestName(columns);
  // A lone column headed 氏名(ふりがな) holds names. One headed just ふりがな may not.
  if (name) name.field = readHeading(name.heading)?.exact ? 'maybeName' : 'name';
  joinSplitName(columns);
}

function likeliestName(columns: readonly Sampled[]): Sampled | undefined {
  const candidates = columns.filter(
    (column) =>
      (column.field === null || column.field === 'reading') && mostly(column, couldBeName),
  );
  const [first = candidates[0], second] = candidates.filter((column) => !isCategory(column));
  if (!first || second?.index !== first.index + 1) return first;
  const readingComesFirst = mostly(first, isKana) && !mostly(second, isKana);
  return readingComesFirst ? second : first;
}

/** 山田 beside 太郎, under one merged heading or none. */
function joinSplitName(columns: readonly Sampled[]): void {
  const position = columns.findIndex(({ field }) => field === 'name');
  const [name, next] = [columns[position], columns[position + 1]];
  if (!name || next?.field !== null || next.heading !== '' || isCategory(next)) return;
  if (mostly(name, isHalfAName) && mostly(next, isHalfAName) && !next.cells.every(isKana)) {
    name.field = 'familyName';
    next.field = 'givenName';
  }
}

/** The first column of kana, unless it follows somebody else's name. */
export function guessReading(columns: readonly Sampled[]): void {
  if (columns.some(({ field }) => isReadingField(field))) return;
  const isReading = (column: Sampled | undefined): column is Sampled =>
    column?.field === null && column.heading === '' && holdsNames(column) && mostly(column, isKana);
  const position = columns.findIndex(isReading);
  const [before, reading, next] = [columns[position - 1], columns[position], columns[position + 1]];
  if (!reading || (before?.field === null && holdsWholeNames(before))) return;
  const inHalves = columns.some(({ field }) => field === 'givenName') && isReading(next);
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
    : columns.filter((column) => column.field === null && holdsWholeNames(column));
  const isVague = heading?.exact === false;
  const rivals = others.filter((other) => isVague || !detailsLieBetween(name, other, columns));
  if (rivals.length > 0) for (const column of [name, ...rivals]) column.field = 'maybeName';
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
  return holdsNames(column) && mostly(column, isWhole);
}

function isHalfAName(cell: string): boolean {
  const short = lengthOf(cell) <= LONGEST_NAME_HALF || /^[A-ZÀ-Þ][a-zß-ÿ]+$/.test(cell);
  return short && couldBeName(cell) && !/\s|\d/.test(cell);
}

/** A neighbourhood, a class, a team, or a yes or no. */
function isCategory(column: Sampled): boolean {
  const repeats = new Set(column.cells).size < column.cells.length / 3;
  const isLabel = (cell: string) =>
    /^[a-z]$|[町組班区]$|丁目$/i.test(cell) || readMark(cell) !== 'unclear';
  return repeats || mostly(column, isLabel);
}
