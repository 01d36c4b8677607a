import type { Row } from '../rows/rows';
import { isPlainlyGrade, isYearAlone } from '../words/grade-words';
import { isNameField, isReadingField, readHeading } from '../words/headings';
import { drumOfSize } from '../words/role-words';

/** The rows from one heading row to the next. Those above the first have no headings. */
export type Section = { headingRows: Row[]; headings: readonly string[]; rows: Row[] };

export function splitSections(rows: readonly Row[]): Section[] {
  let section: Section = { headingRows: [], headings: [], rows: [] };
  const sections = [section];
  for (const row of rows) {
    if (isSecondHeadingRow(row, section)) {
      section.headingRows.push(row);
      section.headings = overlay(section.headings, row.cells);
    } else if (isHeadingRow(row, section)) {
      section = { headingRows: [row], headings: row.cells, rows: [] };
      sections.push(section);
    } else {
      section.rows.push(row);
    }
  }
  return sections;
}

function isHeadingRow({ cells }: Row, { headings }: Section): boolean {
  if (holdsGrade(cells)) return false;
  if (cells.some(isWordForName)) return true;
  // In a member's row, 子供 or 学年不明 only looks like a heading. So once a list has begun, no
  // name may stand in its name column.
  const underName = cells[headings.findIndex(headsNames)];
  if (underName && !readHeading(underName)) return false;
  return soundsLikeHeadings(cells) && !cells.some(isValue);
}

function soundsLikeHeadings(cells: readonly string[]): boolean {
  const fields = cells.flatMap((cell) => readHeading(cell)?.field ?? []);
  if (fields.some(isNameField)) return fields.length >= 2;
  const kinds = [fields.some(isReadingField), fields.includes('grade'), fields.includes('roles')];
  return kinds.filter(Boolean).length >= 2;
}

/** Such as 鉦, 太鼓 and 大太鼓 under a merged 担当, or 姓 and 名 under 氏名. */
function isSecondHeadingRow({ cells }: Row, { headingRows, headings, rows }: Section): boolean {
  if (headingRows.length !== 1 || rows.length > 0 || holdsGrade(cells)) return false;
  const underName = cells[headings.findIndex(headsNames)] ?? '';
  const known = cells.filter((cell) => readHeading(cell) || drumOfSize(cell));
  return known.length >= 2 && (underName === '' || headsNames(underName));
}

/** One heading a column. A merged cell has its text in the first of the columns that it spans. */
function overlay(upper: readonly string[], lower: readonly string[]): string[] {
  let spanning = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, column) => {
    spanning = upper[column] || (lower[column - 1] ? spanning : '');
    const below = lower[column];
    return below ? under(spanning, below) : (upper[column] ?? '');
  });
}

/** 鉦 under 担当 says it all. 氏名 under 保護者, or 大 under 太鼓, doesn't. */
function under(upper: string, lower: string): string {
  const above = readHeading(upper)?.field;
  const saysItAll = readHeading(lower) && above !== 'otherPerson' && above !== 'lookalike';
  return saysItAll ? lower : `${upper}(${lower})`;
}

/**
 * A member's row may hold heading words such as 鉦 too, but its grade gives it away.
 * 保護者 doesn't count, since it is a heading as well as a grade.
 */
export function holdsGrade(cells: readonly string[]): boolean {
  return cells.some((cell) => isPlainlyGrade(cell) && readHeading(cell)?.field !== 'otherPerson');
}

/** A year as a bare number, or a name after its label, as in 名前：山田. */
function isValue(cell: string): boolean {
  const [label = '', value] = cell.split(/[:：]/);
  return isYearAlone(cell) || (Boolean(value) && isWordForName(label));
}

function headsNames(cell: string): boolean {
  return isNameField(readHeading(cell)?.field);
}

function isWordForName(cell: string): boolean {
  return headsNames(cell) && Boolean(readHeading(cell)?.exact);
}
