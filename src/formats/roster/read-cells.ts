import { lengthOf } from '../../domain/names';
import { ROLES, type Role } from '../../domain/roles';
import type { Details } from '../../domain/roster/entry';
import type { Layout } from './columns';
import { gradeDetails } from './grade-details';
import { gradesInColumn, isPlainlyGrade } from './grade-words';
import { isReadingField, type Field } from './headings';
import { readMark } from './marks';
import { couldBeName, hasLetters, isGarbled, isKana, isRemark } from './name-words';
import { inOrder, isPlainlyRoles, readRoles } from './role-words';
import { filled } from './rows';

type Cell = Readonly<{ field: Field | null; heading: string; text: string }>;

const WITH_ASIDE = /^([^(（]+)[(（]([^)）]+)[)）]$/;
const EXAMPLE = /^[(（]?(記入)?例[)）:：]?$/;
const LATIN = /^[ -ɏ]+$/;

/** The person in a table's row. Null for a total, a remark, or a numbered row left empty. */
export function readCells(row: readonly string[], { columns, xMeans }: Layout): Details | null {
  const cells = columns.map((column) => ({ ...column, text: row[column.index] ?? '' }));
  const { name, reading, gradeText } = readName(cells);
  const { grade, doubt } = readGrade(gradeText, cells);
  const { roles, unclear } = readRoleCells(cells, xMeans);

  const [firstText = ''] = filled(cells.map(({ text }) => text));
  if (firstText !== name && EXAMPLE.test(firstText)) return null;
  if (!isPlainlyGrade(gradeText) && isRemark(name || firstText)) return null;
  const saysSomething = grade || hasLetters(gradeText + reading) || roles.length > 0;
  if (!saysSomething && !couldBeName(name)) return null;

  const inactive = readMark(textOf(cells, 'inactive')) === 'yes';
  const doubts = {
    name: isGarbled(name) || mayBeOneName(name, cells),
    grade: doubt,
    roles: unclear || undefined,
  };
  return { name, reading, grade, roles, inactive, doubts };
}

function textOf(cells: readonly Cell[], wanted: Field): string {
  return cells.find(({ field }) => field === wanted)?.text ?? '';
}

/** A list with no column for the reading or the grade may have it in brackets after the name. */
function readName(cells: readonly Cell[]) {
  const name = joinHalves(cells, 'name', 'familyName', 'givenName');
  const reading = joinHalves(cells, 'reading', 'familyReading', 'givenReading');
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

/** The school narrows a grade such as 2年, and stands in for a blank one: 区分 may say 大人. */
function readGrade(gradeText: string, cells: readonly Cell[]) {
  const school = textOf(cells, 'school');
  const atSchool = gradesInColumn(school);
  // Two columns, such as 現学年 and 新学年, may disagree.
  const written = cells.filter(({ field }) => field === 'grade').map(({ text }) => text);
  const texts = [...new Set([gradeText, ...written])].filter((text) => readMark(text) !== 'no');
  if (texts.length === 0 && atSchool.length > 0) return gradeDetails(school, atSchool);
  return gradeDetails(texts.join(' / '), [...new Set(texts.flatMap(gradesInColumn))], atSchool);
}

function readRoleCells(cells: readonly Cell[], xMeans: Layout['xMeans']) {
  const roles: Role[] = [];
  const unclear: string[] = [];
  for (const { field, heading, text } of cells) {
    const role = ROLES.find((candidate) => candidate === field);
    if (role && !isPlainlyRoles(text)) {
      const mark = readMark(text);
      const meaning = mark === 'x' ? xMeans : mark;
      if (meaning === 'yes') roles.push(role);
      if (meaning === 'unclear') unclear.push(`${heading} ${text}`);
    } else if (role || field === 'roles') {
      const named = readRoles(text);
      roles.push(...named.roles);
      if (!named.understood) unclear.push(text);
    }
  }
  return { roles: inOrder(roles), unclear: unclear.join(' / ') };
}
