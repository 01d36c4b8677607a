import type { Column } from '../columns/layouts';
import type { Field } from '../words/headings';

/** What one row has in one column. */
export type Cell = Column & Readonly<{ text: string }>;

export function textOf(cells: readonly Cell[], wanted: Field): string {
  return cells.find(({ field }) => field === wanted)?.text ?? '';
}
