import { tableSheet } from '../../src/formats/pdf/table-sheet';
import { STRINGS } from '../../src/i18n/strings';
import { tableNames } from '../../src/i18n/table-names';
import { aTable, someMembers } from '../support/builders';
import { textOnPages } from '../support/sheet-text';
import { printAndRead } from './pdf-pages';

/** Turns of 32 slots, most of them in one role, under the longest title. */
function crowdedSheet(name: string): string {
  const members = someMembers(60, { name });
  const ids = members.map(({ id }) => id);
  const lineUp = { bell: ids.slice(0, 30), drum: [ids[30]], largeDrum: [null] };
  const timing = { start: '18:00', minutesPerTurn: 10 };
  const table = aTable(Array(6).fill(lineUp), { title: '祭'.repeat(60), members, timing });
  const t = STRINGS.ja;
  return tableSheet(table, tableNames(table, members, t), t, { findYourName: true }).html;
}

test.each([
  ['short names', '林 葵'],
  ['the longest Japanese names', '名'.repeat(30)],
  ['the widest Latin names', 'W'.repeat(30)],
  ['names of several words', 'Maximiliana de Wolfe-Schlegel'],
])('with %s and "Find your name", no page runs over into another', async (_kind, name) => {
  const html = crowdedSheet(name);

  const printed = await printAndRead(html);

  expect(printed.length).toBe(textOnPages(html).length);
});
