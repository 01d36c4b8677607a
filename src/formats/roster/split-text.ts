import Papa from 'papaparse';
import { isPlainlyGrade } from './grade-words';
import { readHeading } from './headings';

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
  const scored = SEPARATORS.filter((separator) => sample.includes(separator)).flatMap(
    (separator) => {
      const split = splitAt(separator, sample).filter((cells) => cells.length > 1);
      const known = split.flat().filter((cell) => isPlainlyGrade(cell) || readHeading(cell)?.exact);
      // 、 is also plain punctuation, and makes columns only where headings or grades show them.
      return separator === '、' && known.length === 0
        ? []
        : { separator, score: split.length + known.length };
    },
  );
  return scored.sort((a, b) => b.score - a.score)[0]?.separator ?? ',';
}

function splitAt(delimiter: string, written: string): string[][] {
  // People type a space after a comma, and Papa Parse then misses the opening quote.
  const text = written.replace(/([,;]) +"(?!")/g, '$1"');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors.length === 0) return data;
  // A quote that is never closed would swallow every row after it.
  return text.split('\n').map((line) => Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
}
