import Papa from 'papaparse';

/** Without it, Japanese Excel reads the file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * A cell that a spreadsheet would run, in either character width. One that already starts with an
 * apostrophe is guarded too, so that `unguard` can tell the two apart.
 */
const NEEDS_GUARD = /^[=+\-@＝＋－＠\t\r']/;

/** CSV text for Excel. A cell that looks like a formula gets a leading apostrophe, and stays text. */
export function toCsv(rows: readonly (readonly string[])[]): string {
  const text = Papa.unparse([...rows], { newline: '\r\n', escapeFormulae: NEEDS_GUARD });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Takes off the apostrophe that `toCsv` put before a cell. */
export function unguard(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell.slice(1)) ? cell.slice(1) : cell;
}
