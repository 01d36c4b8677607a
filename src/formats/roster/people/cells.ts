import type { Column, Layout } from '../columns/layouts';
import type { Row } from '../rows/rows';
import type { Field } from '../words/headings';

/** What one row has in one column. */
export type Cell = Column & Readonly<{ text: string }>;

export function cellsOf(row: Row, { columns }: Layout): Cell[] {
  return columns.map((column) => ({ ...column, text: row.cells[column.index] ?? '' }));
}

export function textOf(cells: readonly Cell[], wanted: Field): string {
  return cells.find(({ field }) => field === wanted)?.text ?? '';
}
