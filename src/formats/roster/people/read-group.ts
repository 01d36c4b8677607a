import type { Grade } from '../../../domain/grades';
import { inRoleOrder, type Role } from '../../../domain/roles';
import { possibleGrades } from '../words/grade-words';
import { splitLine } from '../words/line-parts';
import { readRoles } from '../words/role-words';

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
    roles: inRoleOrder(parts.flatMap(({ text }) => readRoles(text).roles)),
  };
}
