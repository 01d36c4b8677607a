import Encoding from 'encoding-japanese';
import { isDescribed, type Entry } from '../../domain/roster/entry';
import { MAX_ROSTER_BYTES, MAX_ROSTER_ROWS, type RosterRefusal } from '../../domain/roster/refusal';
import { isAnotherKindOfFile, isScrap } from './not-a-list';
import { asTyped, splitOwnCsv } from './own-csv';
import { readEntries } from './read-entries';
import { toRows, type Grid, type Row, type Sheet } from './rows/rows';
import { splitText } from './rows/split-text';
import { readWorkbook } from './rows/workbook';

// The reader has four steps, each with a folder. docs/rosters.md follows a list through them.
//
//   1. rows/     splits a text or a workbook into rows of tidy cells.
//   2. columns/  finds the heading rows, and what each column holds.
//   3. people/   reads each row by itself: by its columns, or else word by word.
//   4. context/  leaves out titles, and applies a line such as 【中学生】 to the rows under it.
//
// This file runs the first, and `readEntries` the rest. Each asks words/ what a text means.

/** The rows of a text, or of one sheet of a workbook. */
type RosterList = Readonly<{ sheet: string; entries: readonly Entry[] }>;

/** The likeliest list comes first. Only a workbook can have more than one. */
export type Roster = readonly [RosterList, ...RosterList[]];

export type RosterResult = { ok: true; roster: Roster } | { ok: false; cause: RosterRefusal };

/** In characters: room for the most members' names on one line. */
const LONGEST_ROW = 5000;

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** An .xls, or an .xlsx with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

export const refuse = (cause: RosterRefusal): RosterResult => ({ ok: false, cause });

/** Reads CSV, TSV, plain text or .xlsx. The kind is told from the content. */
export async function readRosterFile(bytes: Uint8Array): Promise<RosterResult> {
  const startsWith = (signature: number[]) => signature.every((byte, i) => bytes[i] === byte);
  if (bytes.length > MAX_ROSTER_BYTES) return refuse('tooLarge');
  if (startsWith(COMPOUND_FILE)) return refuse('oldWorkbook');
  return startsWith(ZIP) ? readWorkbookFile(bytes) : readTextFile(bytes);
}

export function readRosterText(text: string): RosterResult {
  if (text.length > MAX_ROSTER_BYTES) return refuse('tooLarge');
  const own = splitOwnCsv(text);
  if (own) return readOwnCsv(own);
  if (isAnotherKindOfFile(text)) return refuse('notAList');
  return readSheets([{ name: '', grid: splitText(text) }]);
}

function readTextFile(bytes: Uint8Array): RosterResult {
  const text = Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' });
  const read = readRosterText(text);
  return read.ok && isScrap(read.roster[0].entries) ? refuse('noNames') : read;
}

function readWorkbookFile(bytes: Uint8Array): Promise<RosterResult> {
  return readWorkbook(bytes).then(
    (sheets) => (sheets ? readSheets(sheets) : refuse('tooLarge')),
    () => refuse('damaged'),
  );
}

function readOwnCsv(grid: Grid): RosterResult {
  const read = readSheets([{ name: '', grid }]);
  if (!read.ok) return read;
  const entries = read.roster[0].entries.map((entry) => asTyped(entry, grid));
  return { ok: true, roster: [{ sheet: '', entries }] };
}

function readSheets(sheets: readonly Sheet[]): RosterResult {
  const lists: RosterList[] = [];
  for (const { name, grid } of sheets) {
    const rows = toRows(grid);
    if (rows.length > MAX_ROSTER_ROWS || rows.some(isTooLong)) return refuse('tooLarge');
    const entries = readEntries(rows, name);
    if (entries.length > MAX_ROSTER_ROWS) return refuse('tooLarge');
    lists.push({ sheet: name, entries });
  }
  const [first, ...others] = likeliestFirst(lists);
  return first ? { ok: true, roster: [first, ...others] } : refuse('noNames');
}

function isTooLong({ cells }: Row): boolean {
  return cells.join().length > LONGEST_ROW;
}

/** A cover sheet reads as a few bare names, so those count only when no sheet has more to say. */
function likeliestFirst(lists: readonly RosterList[]): RosterList[] {
  const counted = lists.map((list) => {
    const people = list.entries.filter(({ leftOut }) => !leftOut);
    return { list, people: people.length, described: people.filter(isDescribed).length };
  });
  const measure = counted.some(({ described }) => described > 0) ? 'described' : 'people';
  return counted
    .filter((count) => count[measure] > 0)
    .sort((a, b) => b[measure] - a[measure])
    .map(({ list }) => list);
}
