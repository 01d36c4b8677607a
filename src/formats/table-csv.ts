import { startTimeOf } from '../domain/line-up';
import { ROLES, type Role } from '../domain/roles';
import type { RotationTable, Turn } from '../domain/table';
import type { Strings } from '../i18n/strings';
import type { TableNames } from '../i18n/table-names';
import { toCsv } from './csv';
import { nameOrGap } from './text-parts';

type Column = { heading: string; cellOf(turn: Turn): string };

/** A row for each turn and a column for each slot, so that every name has a cell of its own. */
export function tableCsv(table: RotationTable, names: TableNames, t: Strings): string {
  const turnColumns: Column[] = [
    { heading: t.share.turn, cellOf: (turn) => String(turn.index + 1) },
    { heading: t.share.time, cellOf: (turn) => startTimeOf(table, turn.index) ?? '' },
    { heading: t.share.place, cellOf: (turn) => turn.label ?? '' },
  ];
  const columns = [
    ...turnColumns.filter((column) => table.turns.some((turn) => column.cellOf(turn) !== '')),
    ...ROLES.flatMap((role) => roleColumns(table, role, names, t)),
  ];
  return toCsv([
    columns.map((column) => column.heading),
    ...table.turns.map((turn) => columns.map((column) => column.cellOf(turn))),
  ]);
}

function roleColumns(table: RotationTable, role: Role, names: TableNames, t: Strings): Column[] {
  const slotsIn = (turn: Turn) => turn.slots.filter((slot) => slot.role === role);
  const count = Math.max(...table.turns.map((turn) => slotsIn(turn).length));
  return Array.from({ length: count }, (_, i) => ({
    heading: count === 1 ? t.common.roles[role] : `${t.common.roles[role]} ${i + 1}`,
    cellOf(turn) {
      const slot = slotsIn(turn)[i];
      return slot ? nameOrGap(slot.memberId, names, t) : '';
    },
  }));
}
