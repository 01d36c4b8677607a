import type { Details } from '../../../domain/roster/entry';
import type { Layout } from '../columns/layouts';
import { filled } from '../rows/rows';
import { gradesInColumn, isPlainlyGrade, isYearAlone } from '../words/grade-words';
import { readMark } from '../words/marks';
import { couldBeName, hasLetters, isFooter, isRemark } from '../words/name-words';
import { textOf, type Cell } from './cells';
import { gradeDetails } from './grade-details';
import { doubtsAboutName, readName } from './name-cells';
import { readRoleCells } from './role-cells';

const EXAMPLE = /^[(（]?(記入)?例[)）:：]?$/;

/** The person in a table's row. Null for a total, a remark, or a numbered row left empty. */
export function readCells(cells: readonly Cell[], layout: Layout): Details | null {
  const { name, reading, gradeText } = readName(cells);
  const { grade, doubt } = readGrade(gradeText, cells);
  const { roles, unclear } = readRoleCells(cells, layout);

  const [firstText = ''] = filled(cells.map(({ text }) => text));
  if (firstText !== name && EXAMPLE.test(firstText)) return null;
  // A row with a grade or role is a member's, even if the name could be a title, as 田中 令和 could.
  // The exception is a row of totals, whose numbers pass for a year and for marks.
  const isNobody = grade || roles.length > 0 ? isFooter : isRemark;
  if (!isPlainlyGrade(gradeText) && isNobody(name || firstText)) return null;

  const aboutName = doubtsAboutName(name, cells);
  const names = aboutName.whichName ?? [{ name }];
  const saysSomething = grade || hasLetters(gradeText + reading) || roles.length > 0;
  if (!saysSomething && !names.some((naming) => couldBeName(naming.name))) return null;

  const inactive = readMark(textOf(cells, 'inactive')) === 'yes';
  const doubts = { ...aboutName, grade: doubt, roles: unclear };
  return { name, reading, grade, roles, inactive, doubts };
}

/** The school narrows a grade such as 2年, and stands in for a blank one: 区分 may say 大人. */
function readGrade(gradeText: string, cells: readonly Cell[]) {
  const school = textOf(cells, 'school');
  const atSchool = gradesInColumn(school);
  // Two columns, such as 現学年 and 新学年, may disagree.
  const written = cells.filter(({ field }) => field === 'grade').map(({ text }) => text);
  const texts = [...new Set([gradeText, ...written])].filter((text) => readMark(text) !== 'no');
  if (texts.length === 0 && atSchool.length > 0) return gradeDetails(school, atSchool);

  const possible = [...new Set(texts.flatMap(gradesInColumn))];
  // A fifth year beside a junior high school can't be taken for E5.
  const schoolLacksIt = atSchool.length > 0 && !possible.some((grade) => atSchool.includes(grade));
  if (isYearAlone(gradeText) && schoolLacksIt) {
    return gradeDetails(`${school} ${gradeText}`, [...possible, ...atSchool]);
  }
  return gradeDetails(texts.join(' / '), possible, atSchool);
}
