import { unguard } from '../csv';

/** A row that holds something. `number` counts from 1, and counts blank rows too. */
export type Row = Readonly<{ number: number; cells: readonly string[] }>;

/** Zero-width spaces, direction marks and the like, which come along when text is copied. */
const INVISIBLE = /[\u001a\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const BREAKS = /[\t\r\n\u00a0]+/g;
const DITTO = /^(〃|同上|″|ditto)$/i;

export function toRows(grid: readonly (readonly string[])[]): Row[] {
  const rows: Row[] = [];
  grid.forEach((written, index) => {
    const above = rows[rows.length - 1]?.cells ?? [];
    const cells = written.map(tidy).map((cell, i) => (DITTO.test(cell) && above[i]) || cell);
    while (cells[cells.length - 1] === '') cells.pop();
    if (cells.length > 0) rows.push({ number: index + 1, cells });
  });
  return rows;
}

export function filled(cells: readonly string[]): string[] {
  return cells.filter((cell) => cell !== '');
}

/** The cells of one column that hold something. */
export function columnOf(rows: readonly Row[], column: number): string[] {
  return filled(rows.map(({ cells }) => cells[column] ?? ''));
}

function tidy(cell: string): string {
  return unguard(cell.replace(INVISIBLE, '').replace(BREAKS, ' ').trim());
}
