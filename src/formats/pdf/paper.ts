import type { Person } from '../../domain/member';
import type { RotationTable } from '../../domain/table';

/** Every length on the sheet is in points. */
const A4 = { width: 595, height: 842 };

export const MARGIN = 30;

export const SHEET_WIDTH = A4.width - 2 * MARGIN;

/** Left empty on each page, in case a phone wraps a line that we expected to fit. */
const SPARE_HEIGHT = 20;

export const SHEET_HEIGHT = A4.height - 2 * MARGIN - SPARE_HEIGHT;

export const PAGE_NUMBER_WIDTH = 70;

export const DATELINE_HEIGHT = 28;

/** The dark band that names the roles. */
export const HEADINGS_HEIGHT = 28;

/** On each side of a cell's text. */
export const CELL_PADDING = 5;

export const RULE_WIDTH = 0.75;

/** What is to be laid out. `people` have the names to show, and `room` is the height left on a page. */
export type Content = Readonly<{ table: RotationTable; people: readonly Person[]; room: number }>;
