import { holdsGrade, isHeadingRow, isNameField, readHeading } from './headings';
import { filled, type Row } from './rows';

/** The rows from one heading row to the next. Those above the first have no headings. */
export type Section = { headingRows: Row[]; headings: readonly string[]; rows: Row[] };

export function splitSections(rows: readonly Row[]): Section[] {
  let section: Section = { headingRows: [], headings: [], rows: [] };
  const sections = [section];
  for (const row of rows) {
    if (isSecondHeadingRow(row, section)) {
      section.headingRows.push(row);
      section.headings = overlay(section.headings, row.cells);
    } else if (isHeadingRow(row.cells)) {
      section = { headingRows: [row], headings: row.cells, rows: [] };
      sections.push(section);
    } else {
      section.rows.push(row);
    }
  }
  return sections;
}

/** Such as 鉦, 太鼓 and 大太鼓 under a merged 担当, or 姓 and 名 under 氏名. */
function isSecondHeadingRow({ cells }: Row, { headingRows, headings, rows }: Section): boolean {
  if (headingRows.length !== 1 || rows.length > 0 || holdsGrade(cells)) return false;
  const namesColumn = (cell: string) => isNameField(readHeading(cell)?.field);
  const underName = cells[headings.findIndex(namesColumn)] ?? '';
  const known = filled(cells).filter((cell) => readHeading(cell) !== null);
  return known.length >= 2 && (underName === '' || namesColumn(underName));
}

function overlay(upper: readonly string[], lower: readonly string[]): string[] {
  const length = Math.max(upper.length, lower.length);
  return Array.from({ length }, (_, column) => lower[column] || upper[column] || '');
}
