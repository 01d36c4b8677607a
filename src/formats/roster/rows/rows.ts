import { unguard } from '../../csv';

export type Grid = readonly (readonly string[])[];

/** A text counts as one sheet with no name. */
export type Sheet = Readonly<{ name: string; grid: Grid }>;

/** A row that holds something. */
export type Row = Readonly<{
  /** Counts from 1, and counts blank rows too. */
  number: number;
  /** Up to the last one that is filled. */
  cells: readonly string[];
  /** How many cells were written, empty ones included. */
  width: number;
}>;

/** Zero-width spaces, direction marks and the like, which come along when text is copied. */
const INVISIBLE = /[\u001a\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const BREAKS = /[\t\r\n\u00a0]+/g;
const DITTO = /^(〃|同上|″|ditto)$/i;

export function toRows(grid: Grid): Row[] {
  const rows: Row[] = [];
  grid.forEach((written, index) => {
    const above = rows[rows.length - 1]?.cells ?? [];
    const cells = written.map(tidy).map((cell, i) => withoutDitto(cell, above[i]));
    while (cells[cells.length - 1] === '') cells.pop();
    if (cells.length > 0) rows.push({ number: index + 1, cells, width: written.length });
  });
  return rows;
}

/** Whether no blank row lies between the two. */
export function adjoin(upper: Row, lower: Row): boolean {
  return upper.number + 1 === lower.number;
}

export function filled(cells: readonly string[]): string[] {
  return cells.filter((cell) => cell !== '');
}

/** The cells of one column that hold something. */
export function columnOf(rows: readonly Row[], column: number): string[] {
  return filled(rows.map(({ cells }) => cells[column] ?? ''));
}

function withoutDitto(cell: string, above: string | undefined): string {
  return above && DITTO.test(cell) ? above : cell;
}

function tidy(cell: string): string {
  return unguard(cell.replace(INVISIBLE, '').replace(BREAKS, ' ').trim());
}
