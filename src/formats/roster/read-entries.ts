import { NO_DETAILS, type Entry } from '../../domain/roster/entry';
import { layoutsOf } from './columns/layouts';
import { splitSections } from './columns/sections';
import { withRolesRejoined } from './columns/spilled-roles';
import { withReadingsBesideNames } from './columns/stacked-readings';
import { withGroupsApplied } from './context/groups';
import { withoutTitles } from './context/titles';
import { readSection, type RowContent } from './people/read-section';
import { filled, type Row } from './rows/rows';
import { clearCaches } from './words/cached';

/** At least one entry for every row, so that none is dropped unseen. */
export function readEntries(rows: readonly Row[], sheet: string): Entry[] {
  const sections = splitSections(withReadingsBesideNames(rows)).map(withRolesRejoined);
  const rowByRow = sections.flatMap((section) => readSection(section, layoutsOf(section)));
  const inContext = withGroupsApplied(withoutTitles(rowByRow));
  clearCaches();
  return inContext.flatMap((content) => toEntries(content, sheet));
}

function toEntries({ row, people }: RowContent, sheet: string): Entry[] {
  const cells = filled(row.cells);
  const place = { row: row.number, source: cells.join('  '), leftOut: people.length === 0 };
  const details = place.leftOut ? [{ ...NO_DETAILS, name: cells[0] ?? '' }] : people;
  return details.map((person, i) => ({ ...person, ...place, id: `${sheet}/${row.number}/${i}` }));
}
