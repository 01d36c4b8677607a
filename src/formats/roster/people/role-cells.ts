import { inRoleOrder, type Role } from '../../../domain/roles';
import type { Layout } from '../columns/layouts';
import { isMarkField } from '../words/headings';
import { readMark } from '../words/marks';
import { hasLetters } from '../words/name-words';
import { drumOfSize, isPlainlyRoles, readRoles } from '../words/role-words';
import type { Cell } from './cells';

/** `unclear` quotes what has to be asked about. */
type RolesInCells = Readonly<{ roles: readonly Role[]; unclear?: string }>;

const NO_ROLES: RolesInCells = { roles: [] };

export function readRoleCells(cells: readonly Cell[], layout: Layout): RolesInCells {
  const read = cells.map((cell, i) => readRoleCell(cell, cells.slice(0, i), layout));
  return {
    roles: inRoleOrder(read.flatMap(({ roles }) => roles)),
    unclear: read.flatMap(({ unclear }) => unclear ?? []).join(' / ') || undefined,
  };
}

function readRoleCell(cell: Cell, earlier: readonly Cell[], layout: Layout): RolesInCells {
  const { field, text } = cell;
  if (isMarkField(field) && !isPlainlyRoles(text)) return readMarkFor(field, cell, layout);
  if (isMarkField(field) || field === 'roles') return readNamedRoles(cell, earlier);
  if (field !== null && field !== 'other') return NO_ROLES;
  const before = earlier[earlier.length - 1];
  // 太鼓 under 備考 may be a note, or a second role that a comma pushed there.
  if (before?.field === 'roles' && isPlainlyRoles(text)) {
    return { roles: readRoles(text).roles, unclear: `${before.text}, ${text}` };
  }
  return doubtDrumSize(cell, layout);
}

function readNamedRoles({ heading, text }: Cell, earlier: readonly Cell[]): RolesInCells {
  const { roles, understood } = readRoles(text);
  if (!understood) return { roles, unclear: text };
  const stray = heading === '' && roles.length > 0 && strayWordAfterRoles(earlier);
  return stray ? { roles, unclear: `${stray}, ${text}` } : { roles };
}

/** The 次郎 of "鉦,次郎,太鼓", after which the drum may or may not be this person's. */
function strayWordAfterRoles(earlier: readonly Cell[]): string | undefined {
  const last = earlier[earlier.length - 1];
  const isStray = last?.field === null && hasLetters(last.text) && !isPlainlyRoles(last.text);
  return isStray && earlier.some(({ field }) => field === 'roles') ? last.text : undefined;
}

function readMarkFor(role: Role, { heading, text }: Cell, { xMeans }: Layout): RolesInCells {
  const mark = readMark(text);
  const meaning = mark === 'x' ? xMeans : mark;
  if (meaning === 'unclear') return { roles: [], unclear: `${heading} ${text}` };
  return meaning === 'yes' ? { roles: [role] } : NO_ROLES;
}

/** A mark under 小 or 大 may be for that drum, unless the drum has a column of its own. */
function doubtDrumSize({ heading, text }: Cell, { columns }: Layout): RolesInCells {
  const drum = drumOfSize(heading);
  if (!drum || readMark(text) === 'no' || columns.some(({ field }) => field === drum)) {
    return NO_ROLES;
  }
  return { roles: [drum], unclear: `${heading} ${text}` };
}
