import { aMember, aTable, someMembers } from '../../test/support/builders';
import { LATER } from '../../test/support/files';
import type { Member } from './member';
import { countMerged, merge, receivedTable } from './merge';
import type { RotationTable } from './table';

const mergeMembers = (own: readonly Member[], incoming: Member[]) =>
  merge({ members: own, tables: [] }, { members: incoming, tables: [] });

const mergeTables = (own: RotationTable[], incoming: RotationTable[]) =>
  merge({ members: [], tables: own }, { members: [], tables: incoming }).tables;

const namesIn = ({ members }: { members: readonly Member[] }) => members.map(({ name }) => name);

const LINE_UPS = [{ drum: ['Aoi'] }, { drum: ['Ben'] }];
const ownTable = aTable(LINE_UPS, { rules: { forbiddenPairs: [['Aoi', 'Ben']] } });
const familyCopy = aTable(LINE_UPS);

describe('merging members', () => {
  test('adds those that the phone lacks', () => {
    expect(namesIn(mergeMembers([aMember('Aoi')], [aMember('Ben')]))).toEqual(['Aoi', 'Ben']);
  });

  test('takes a newer copy', () => {
    const newer = aMember('Aoi', { grade: 'E6', updatedAt: LATER });
    expect(mergeMembers([aMember('Aoi')], [newer]).members).toEqual([newer]);
  });

  test('ignores an older copy', () => {
    const newer = aMember('Aoi', { grade: 'E6', updatedAt: LATER });
    expect(mergeMembers([newer], [aMember('Aoi')]).members).toEqual([newer]);
  });

  test('compares times across offsets', () => {
    const own = aMember('Aoi', { updatedAt: '2026-05-01T01:00:00Z' });
    const anHourOlder = aMember('Aoi', { updatedAt: '2026-05-01T09:00:00+09:00' });
    expect(mergeMembers([own], [anHourOlder]).members).toEqual([own]);
  });

  test('counts what would be added and updated', () => {
    const incoming = [aMember('Aoi', { updatedAt: LATER }), aMember('Ben'), ...someMembers(2)];
    const own = [aMember('Aoi'), aMember('Ben')];
    expect(countMerged(own, mergeMembers(own, incoming).members)).toEqual({ added: 2, updated: 1 });
  });
});

describe('the same name under another id', () => {
  const namesake = aMember('Aoi', { id: 'other' });

  test('is kept, with a number', () => {
    expect(namesIn(mergeMembers([aMember('Aoi')], [namesake]))).toEqual(['Aoi', 'Aoi (2)']);
  });

  test('is reported', () => {
    expect(mergeMembers([aMember('Aoi')], [namesake]).markedNames).toEqual(['Aoi (2)']);
  });

  test('is noticed whatever its case, spaces and width', () => {
    expect(mergeMembers([aMember('Aoi')], [aMember('ａ ｏｉ')]).markedNames).toEqual([
      'ａ ｏｉ (2)',
    ]);
  });

  test('changes nothing when it is merged again', () => {
    const { members } = mergeMembers([aMember('Aoi')], [namesake]);
    expect(mergeMembers(members, [namesake])).toEqual({ members, tables: [], markedNames: [] });
  });

  test('skips a number that someone really has', () => {
    const merged = mergeMembers([aMember('Aoi')], [namesake, aMember('Aoi (2)')]);
    expect(namesIn(merged)).toEqual(['Aoi', 'Aoi (3)', 'Aoi (2)']);
  });

  test('stays within 30 characters', () => {
    const long = '𠮷'.repeat(30);
    const merged = mergeMembers([aMember(long)], [aMember(long, { id: 'other' })]);
    expect(merged.markedNames).toEqual([`${'𠮷'.repeat(26)} (2)`]);
  });

  test('needs no mark if the same file renames the other member', () => {
    const renamed = aMember('Aoi S', { id: 'Aoi', updatedAt: LATER });
    expect(namesIn(mergeMembers([aMember('Aoi')], [namesake, renamed]))).toEqual(['Aoi S', 'Aoi']);
  });
});

describe('merging tables', () => {
  test("takes a newer copy from the organiser's other phone as it is", () => {
    const pairsRemoved = { ...familyCopy, updatedAt: LATER };
    expect(mergeTables([ownTable], [pairsRemoved])).toEqual([pairsRemoved]);
  });

  test('keeps the pairs when the newer copy descends from a family copy', () => {
    const edited = { ...familyCopy, source: 'imported', updatedAt: LATER } as const;
    expect(mergeTables([ownTable], [edited])).toEqual([{ ...ownTable, updatedAt: LATER }]);
  });

  test("gives the phone's newer family copy the source and pairs of the original", () => {
    const edited = { ...familyCopy, source: 'imported', updatedAt: LATER } as const;
    expect(mergeTables([edited], [ownTable])).toEqual([{ ...ownTable, updatedAt: LATER }]);
  });
});

describe('a received table', () => {
  test('is marked as imported, and otherwise unchanged', () => {
    expect(receivedTable(ownTable)).toEqual({ ...ownTable, source: 'imported' });
  });

  test("stays local and keeps its pairs when it is the organiser's own", () => {
    expect(receivedTable({ ...familyCopy, source: 'imported' }, ownTable)).toEqual(ownTable);
  });

  test('brings its own pairs if it has any', () => {
    const fromColleague = aTable(LINE_UPS, { rules: { forbiddenPairs: [['Aoi', 'Cho']] } });
    expect(receivedTable(fromColleague, ownTable).rules.forbiddenPairs).toEqual([['Aoi', 'Cho']]);
  });
});
