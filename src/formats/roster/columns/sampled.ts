import type { Field } from '../words/headings';

/** A column with some of its filled cells, and what it is taken to hold so far. */
export type Sampled = {
  field: Field | null;
  readonly index: number;
  readonly heading: string;
  readonly cells: readonly string[];
  /** Most rows leave it blank, as they do a column of notes. */
  readonly isSparse: boolean;
};

export function unclaimed(columns: readonly Sampled[]): Sampled[] {
  return columns.filter(({ field }) => field === null);
}

export function mostly({ cells }: Sampled, test: (cell: string) => boolean): boolean {
  return cells.filter(test).length > cells.length / 2;
}

export function hasRepeats({ cells }: Sampled): boolean {
  return new Set(cells).size < cells.length;
}
