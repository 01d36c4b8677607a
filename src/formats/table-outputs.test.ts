import fc from 'fast-check';
import Papa from 'papaparse';
import { aMember, aTable } from '../../test/support/builders';
import { textOnPages } from '../../test/support/sheet-text';
import { labelTurn } from '../domain/edits';
import { STRINGS } from '../i18n/strings';
import { tableNames } from '../i18n/table-names';
import { unguard } from './csv';
import { tableSheet } from './pdf/table-sheet';
import { tableCsv } from './table-csv';
import { memberText, tableText } from './table-text';

function outputsOf(table, members = table.memberSnapshot) {
  const t = STRINGS.en;
  const names = tableNames(table, members, t);
  return {
    html: tableSheet(table, names, t, { findYourName: true }).html,
    csv: tableCsv(table, names, t),
    text: tableText(table, names, t),
    memberText: memberText(table, 'Aoi', names, t),
  };
}

const check = (property) => fc.assert(property, { seed: 1 });

describe("users' text stays text", () => {
  const awkward = fc.constantFrom(...`<>&"',=+-@\n`, '</title>', '<script>', '&amp;', '<!--', '$&');
  const anyText = fc
    .string({ unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 2 })) })
    .map((text) => text.trim())
    .filter(Boolean);

  /** With `text` as its title, its place and its member's name. */
  function tableOf(text) {
    const members = [aMember('Aoi', { name: text })];
    return labelTurn(aTable([{ drum: ['Aoi'] }], { title: text, members }), 0, text);
  }

  const tagsOf = (text) => outputsOf(tableOf(text)).html.match(/<[^\s>]*/g);
  const firstRowOf = (text) => Papa.parse(outputsOf(tableOf(text)).csv, { delimiter: ',' }).data[1];

  test('it adds no tag to the sheet', () => {
    check(fc.property(anyText, (text) => expect(tagsOf(text)).toEqual(tagsOf('plain'))));
  });

  test('it is printed as typed', () => {
    check(
      fc.property(anyText, (text) => {
        const [page] = textOnPages(outputsOf(tableOf(text)).html);

        expect([page[0], ...page.slice(-2)]).toEqual([text, text, text]);
      }),
    );
  });

  test('it stays in its own cell of the CSV', () => {
    check(
      fc.property(anyText, (text) =>
        expect(firstRowOf(text).map(unguard)).toEqual(['1', text, text]),
      ),
    );
  });

  test('it never starts a formula in the CSV', () => {
    const formula = expect.stringMatching(/^[=+\-@]/);

    check(fc.property(anyText, (text) => expect(firstRowOf(text)).not.toContainEqual(formula)));
  });
});

describe('what is private leaves no trace', () => {
  const IDS = ['Aoi', 'Ben', 'Chie', 'Dai'];
  const members = IDS.map((id) => aMember(id));
  const twoIds = fc.shuffledSubarray(IDS, { minLength: 2, maxLength: 2 });
  const anyLineUps = fc.array(fc.record({ drum: twoIds }), { minLength: 1 });

  test('forbidden pairs change no output, kept or broken', () => {
    check(
      fc.property(anyLineUps, fc.array(twoIds, { minLength: 1 }), (lineUps, forbiddenPairs) => {
        const withPairs = aTable(lineUps, { members, rules: { forbiddenPairs } });

        expect(outputsOf(withPairs)).toEqual(outputsOf(aTable(lineUps, { members })));
      }),
    );
  });

  test("members' notes change no output", () => {
    check(
      fc.property(anyLineUps, fc.string({ minLength: 1 }), (lineUps, note) => {
        const table = aTable(lineUps, { members });
        const withNotes = IDS.map((id) => aMember(id, { note }));

        expect(outputsOf(table, withNotes)).toEqual(outputsOf(table, members));
      }),
    );
  });
});

describe.each(['html', 'csv', 'text', 'memberText'])(
  'in the %s, someone not in the member list',
  (output) => {
    test('is marked as removed in a local table', () => {
      expect(outputsOf(aTable([{ drum: ['Aoi'] }]), [])[output]).toContain('(removed) Aoi');
    });

    test('keeps their plain name in an imported table', () => {
      const table = aTable([{ drum: ['Aoi'] }], { source: 'imported' });

      expect(outputsOf(table, [])[output]).toContain('Aoi');
      expect(outputsOf(table, [])[output]).not.toContain('(removed)');
    });
  },
);
