import Papa from 'papaparse';
import { answerWhichName } from '../../domain/roster/answers';
import type { Entry } from '../../domain/roster/entry';
import { STRINGS } from '../../i18n/strings';
import { unguard } from '../csv';
import type { Grid } from './rows/rows';
import { writeRoster } from './write-roster';

/** The cells of a CSV that starts exactly as the app's own does. Null for any other text. */
export function splitOwnCsv(text: string): Grid | null {
  const isOwn = Object.values(STRINGS).some((t) => text.startsWith(writeRoster([], t)));
  if (!isOwn) return null;
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n/g, '\n'), {
    delimiter: ',',
    newline: '\n',
  });
  return errors.length === 0 ? data : null;
}

/** In the app's own CSV a name and a reading are as they were typed, however odd they look. */
export function asTyped(entry: Entry, grid: Grid): Entry {
  const [name, reading = '', grade] = (grid[entry.row - 1] ?? []).map((cell) =>
    unguard(cell.trim()),
  );
  return name && grade ? answerWhichName(entry, { name, reading }) : entry;
}
