import type { CalendarDay } from './calendar';
import { compareText, searchKey } from './names';
import { remembered } from './remember';
import type { ListSort } from './settings';
import type { RotationTable } from './table';

/** Both days are included. */
export type TableFilter = Readonly<{
  query: string;
  from: CalendarDay | null;
  to: CalendarDay | null;
}>;

export const NO_FILTER: TableFilter = { query: '', from: null, to: null };

type Entry = { table: RotationTable; title: string; changedAt: number };
type Order = (a: Entry, b: Entry) => number;

const entryOf = remembered((table: RotationTable): Entry => ({
  table,
  title: searchKey(table.title),
  changedAt: Date.parse(table.updatedAt),
}));

const undatedLast: Order = (a, b) => Number(!a.table.eventDate) - Number(!b.table.eventDate);
const earlierFirst: Order = (a, b) => compareText(a.table.eventDate ?? '', b.table.eventDate ?? '');
const lastChangedFirst: Order = (a, b) => b.changedAt - a.changedAt;

const ORDERS: Record<ListSort, Order> = {
  dateNew: (a, b) => undatedLast(a, b) || earlierFirst(b, a),
  dateOld: (a, b) => undatedLast(a, b) || earlierFirst(a, b),
  title: (a, b) => compareText(a.title, b.title),
  updated: lastChangedFirst,
};

export function searchTables(
  tables: readonly RotationTable[],
  filter: TableFilter,
  sort: ListSort,
): RotationTable[] {
  const wanted = searchKey(filter.query);
  return tables
    .map(entryOf)
    .filter(({ table, title }) => title.includes(wanted) && isInRange(table.eventDate, filter))
    .sort((a, b) => ORDERS[sort](a, b) || lastChangedFirst(a, b))
    .map(({ table }) => table);
}

function isInRange(day: CalendarDay | null, { from, to }: TableFilter): boolean {
  if (day === null) return from === null && to === null;
  return (from === null || from <= day) && (to === null || day <= to);
}

/** The tables in which any of `memberIds` takes part. */
export function tablesWithAnyOf(
  tables: readonly RotationTable[],
  memberIds: readonly string[],
): RotationTable[] {
  const wanted = new Set(memberIds);
  return tables.filter(({ rules }) => rules.memberIds.some((id) => wanted.has(id)));
}
