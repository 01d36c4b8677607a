import { inRoleOrder, type Role } from '../../../domain/roles';
import type { Layout } from '../columns/layouts';
import { isMarkField } from '../words/headings';
import { readMark } from '../words/marks';
import { isPlainlyRoles, readRoles } from '../words/role-words';
import type { Cell } from './cells';

/** `unclear` quotes what has to be asked about, and is empty if nothing has. */
export function readRoleCells(cells: readonly Cell[], xMeans: Layout['xMeans']) {
  const roles: Role[] = [];
  const unclear: string[] = [];
  cells.forEach(({ field, heading, text }, i) => {
    const before = cells[i - 1];
    if (isMarkField(field) && !isPlainlyRoles(text)) {
      const mark = readMark(text);
      const meaning = mark === 'x' ? xMeans : mark;
      if (meaning === 'yes') roles.push(field);
      if (meaning === 'unclear') unclear.push(`${heading} ${text}`);
    } else if (isMarkField(field) || field === 'roles') {
      const named = readRoles(text);
      roles.push(...named.roles);
      if (!named.understood) unclear.push(text);
    } else if (
      before?.field === 'roles' &&
      (field ?? 'other') === 'other' &&
      isPlainlyRoles(text)
    ) {
      // 太鼓 under 備考 may be a note, or a second role that a comma pushed there.
      roles.push(...readRoles(text).roles);
      unclear.push(`${before.text}, ${text}`);
    }
  });
  return { roles: inRoleOrder(roles), unclear: unclear.join(' / ') };
}
