import { adjoin, type Row } from '../rows/rows';
import { readHeading, type Field } from '../words/headings';
import { isKana } from '../words/name-words';
import { holdsGrade } from './sections';

const LOWEST_HEADING_ROW = 20;

/**
 * A paper form has the ふりがな above the 氏名, so that each person takes two rows.
 * This makes one row of the two, with the reading after the name. Other lists stay as they are.
 */
export function withReadingsBesideNames(rows: readonly Row[]): readonly Row[] {
  const column = stackedColumn(rows);
  if (column === undefined) return rows;
  const joined: Row[] = [];
  let usedUp: Row | undefined;
  for (const [i, row] of rows.entries()) {
    if (row === usedUp) continue;
    const below = rows[i + 1];
    if (below && belongTogether(row, below, column)) {
      joined.push(join(row.cells, below, column));
      usedUp = below;
    } else {
      joined.push(join([], row, column));
    }
  }
  return joined;
}

function stackedColumn(rows: readonly Row[]): number | undefined {
  const headsReading = (cell: string) => heads('reading', cell);
  const upper = rows.slice(0, LOWEST_HEADING_ROW).find(({ cells }) => cells.some(headsReading));
  if (!upper) return undefined;
  const column = upper.cells.findIndex(headsReading);
  const lower = rows.find((row) => adjoin(upper, row));
  if (!lower || holdsGrade(lower.cells)) return undefined;
  return heads('name', lower.cells[column] ?? '') ? column : undefined;
}

function belongTogether(upper: Row, lower: Row, column: number): boolean {
  const reading = upper.cells[column] ?? '';
  const name = lower.cells[column] ?? '';
  const isReading = reading === '' || isKana(reading) || heads('reading', reading);
  return adjoin(upper, lower) && isReading && name !== '' && !heads('reading', name);
}

function join(upper: readonly string[], lower: Row, column: number): Row {
  const length = Math.max(upper.length, lower.cells.length);
  const cells = Array.from({ length }, (_, i) => lower.cells[i] || upper[i] || '');
  cells.splice(column + 1, 0, upper[column] ?? '');
  return { ...lower, cells };
}

function heads(field: Field, cell: string): boolean {
  const heading = readHeading(cell);
  return heading?.field === field && heading.exact;
}
