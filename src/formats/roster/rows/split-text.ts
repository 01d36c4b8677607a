import Papa from 'papaparse';
import { isPlainlyGrade } from '../words/grade-words';
import { readHeading } from '../words/headings';

const SEPARATORS = ['\t', ',', ';', '|', '，', '；', '｜', '、'];
const LINE_END = /\r*\n|[\r\u0085\u2028\u2029]/g;
const SAMPLE_ROWS = 30;

/** Rows of cells, blank ones included. A line with no separator in it is a row of one cell. */
export function splitText(written: string): string[][] {
  const text = written.replace(LINE_END, '\n');
  return splitAt(likeliestSeparator(text), text);
}

/** Papa Parse's own guess counts cells, and is misled by title rows and by commas between roles. */
function likeliestSeparator(text: string): string {
  const sample = text.trimStart().split('\n', SAMPLE_ROWS).join('\n');
  const [best] = SEPARATORS.filter((separator) => sample.includes(separator))
    .map((separator) => ({ separator, ...evidenceFor(separator, sample) }))
    // 、 is also plain punctuation, and makes columns only where headings or grades show them.
    .filter(({ separator, knownCells }) => separator !== '、' || knownCells > 0)
    .sort((a, b) => b.splitRows + b.knownCells - (a.splitRows + a.knownCells));
  return best?.separator ?? ',';
}

function evidenceFor(separator: string, sample: string) {
  const rows = splitAt(separator, sample).filter((cells) => cells.length > 1);
  const known = rows.flat().filter((cell) => isPlainlyGrade(cell) || readHeading(cell)?.exact);
  return { splitRows: rows.length, knownCells: known.length };
}

function splitAt(delimiter: string, written: string): string[][] {
  // People type a space after a comma, and Papa Parse then misses the opening quote.
  const text = written.replace(/([,;]) +"(?!")/g, '$1"');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors.length === 0) return data;
  // A quote that is never closed would swallow every row after it.
  return text.split('\n').map((line) => Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
}
