import type { Grade } from '../../domain/grades';
import type { Role } from '../../domain/roles';
import type { Details } from '../../domain/roster/entry';
import { gradeDetails } from './grade-details';
import { possibleGrades } from './grade-words';
import { splitLine } from './line-parts';
import { inOrder, readRoles } from './role-words';

/** What a line such as 【中学生】 or ■太鼓 says about the people under it. */
export type Group = Readonly<{ text: string; grades: readonly Grade[]; roles: readonly Role[] }>;

const GROUP_WORDS = /の部|チーム|グループ|パート|[\d０-９]{1,3}[名人]/g;
/** A heading that says nothing the app knows. It still ends the group before it. */
const OTHER_GROUP =
  /^[【＜《〈<][^】＞》〉>]*[】＞》〉>]$|^.? ?(笛|踊り|その他|未定|flute|others?)[:：]?$/i;

export function readGroup(line: string): Group | null {
  const parts = splitLine(line.replace(GROUP_WORDS, ''));
  if (parts.length === 0 || parts.some(({ kind }) => kind === 'text')) {
    return OTHER_GROUP.test(line) ? { text: '', grades: [], roles: [] } : null;
  }
  const grades = parts.filter(({ kind }) => kind === 'grade').map(({ text }) => text);
  return {
    text: grades.join(' '),
    grades: [...new Set(grades.flatMap(possibleGrades))],
    roles: inOrder(parts.flatMap(({ text }) => readRoles(text).roles)),
  };
}

/** The group gives what a row leaves blank, and tells which school its 2年 is at. */
export function withinGroup(person: Details, group: Group): Details {
  const blankRoles = person.roles.length === 0 && !person.doubts.roles;
  const roles = blankRoles ? group.roles : person.roles;
  if (person.grade) return { ...person, roles };

  const { text, options } = person.doubts.grade ?? { text: group.text, options: group.grades };
  const { grade, doubt } = gradeDetails(text, options, group.grades);
  return { ...person, roles, grade, doubts: { ...person.doubts, grade: doubt } };
}
