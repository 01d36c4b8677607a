import type { Role } from '../../domain/roles';
import type { Cell } from './cells';
import type { Layout } from './columns';
import { isMarkField, readHeading } from './headings';
import { readMark } from './marks';
import { inOrder, isPlainlyRoles, readRoles } from './role-words';
import type { Row } from './rows';
import type { Section } from './sections';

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
  return { roles: inOrder(roles), unclear: unclear.join(' / ') };
}

/** Roles typed with commas and no quotes make a row wider than its headings. This joins them. */
export function withRolesRejoined(section: Section): Section {
  const [headingRow] = section.headingRows;
  const start = section.headings.findIndex((heading) => readHeading(heading)?.field === 'roles');
  if (!headingRow || start === -1) return section;
  const rows = section.rows.map((row) => rejoin(row, start, row.width - headingRow.width));
  return { ...section, rows };
}

function rejoin(row: Row, start: number, surplus: number): Row {
  const cells = [...row.cells];
  for (let joined = 0; joined < surplus && isPlainlyRoles(cells[start + 1] ?? ''); joined++) {
    cells.splice(start, 2, cells.slice(start, start + 2).join(', '));
  }
  return { ...row, cells };
}
