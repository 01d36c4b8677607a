import type { Row } from '../rows/rows';
import { readHeading } from '../words/headings';
import { isPlainlyRoles } from '../words/role-words';
import type { Section } from './sections';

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
