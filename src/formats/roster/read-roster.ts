import Encoding from 'encoding-japanese';
import type { Entry } from '../../domain/roster/entry';
import { MAX_ROSTER_BYTES, MAX_ROSTER_ROWS, type RosterRefusal } from '../../domain/roster/refusal';
import { clearCaches } from './cached';
import { asTyped, splitOwnCsv } from './own-csv';
import { isDescribed, readEntries } from './read-entries';
import { toRows, type Grid, type Row } from './rows';
import { splitText } from './split-text';
import { readWorkbook, type Sheet } from './workbook';

/** The rows of a text, or of one sheet of a workbook. */
export type RosterList = Readonly<{ sheet: string; entries: readonly Entry[] }>;

/** The likeliest list comes first. Only a workbook can have more than one. */
export type Roster = readonly [RosterList, ...RosterList[]];

export type RosterResult = { ok: true; roster: Roster } | { ok: false; cause: RosterRefusal };

/** In characters: room for the most members' names on one line. */
const LONGEST_ROW = 5000;

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** An .xls, or an .xlsx with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
/** Control codes, half a character, or a UTF-16 line end with its two bytes the wrong way round. */
const NOT_TEXT = /[\u0000-\u0008\u000e-\u0019\u001b-\u001f\u007f\p{Cs}\u0a00]/u;
const JAPANESE_WORDS = /^[ぁ-ー々\u3400-\u9fff\uf900-\ufaff\u{20000}-\u{2ffff}\s]+$/u;
const OTHER_WORDS = /^[\p{L}\p{M}\s.,'’-]{2,}$/u;
const JSON_PDF_OR_MARKUP = /^\s*(\{\s*("|\}|$|\\rtf)|\[\s*[{["\]]|%PDF|<[?!]|<html|<table)/i;

export const refuse = (cause: RosterRefusal): RosterResult => ({ ok: false, cause });

/** Reads CSV, TSV, plain text or .xlsx. The kind is told from the content. */
export async function readRosterFile(bytes: Uint8Array): Promise<RosterResult> {
  const startsWith = (signature: number[]) => signature.every((byte, i) => bytes[i] === byte);
  if (bytes.length > MAX_ROSTER_BYTES) return refuse('tooLarge');
  if (startsWith(COMPOUND_FILE)) return refuse('oldWorkbook');
  if (!startsWith(ZIP)) {
    const read = readRosterText(
      Encoding.convert(bytes, { to: 'UNICODE', from: 'AUTO', type: 'string' }),
    );
    return read.ok && isScrap(read.roster[0]) ? refuse('noNames') : read;
  }
  return readWorkbook(bytes).then(
    (sheets) => (sheets ? readSheets(sheets) : refuse('tooLarge')),
    () => refuse('damaged'),
  );
}

export function readRosterText(text: string): RosterResult {
  if (text.length > MAX_ROSTER_BYTES) return refuse('tooLarge');
  const own = splitOwnCsv(text);
  if (own) return readOwnCsv(own);
  if (NOT_TEXT.test(text) || JSON_PDF_OR_MARKUP.test(text)) return refuse('notAList');
  return readSheets([{ name: '', grid: splitText(text) }]);
}

/** Any few bytes read as a name. With no grade or role in it, a file has to show real words. */
function isScrap({ entries }: RosterList): boolean {
  if (entries.some((entry) => isDescribed(entry) || JAPANESE_WORDS.test(entry.name))) return false;
  return entries.filter(({ name }) => OTHER_WORDS.test(name)).length < 2;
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
    clearCaches();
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
