import { aMember, aTable } from '../../test/support/builders';
import { blankTable, toDraft } from './drafts';

const [aoi, ben] = [aMember('Aoi'), aMember('Ben')];
const lineUps = [{ drum: ['Aoi'] }, { drum: ['Ben'] }];

describe('a new table', () => {
  test('takes the rules of the newest local table, not of a newer imported one', () => {
    const tables = [
      aTable(lineUps, { rules: { minRest: 2 }, createdAt: '2026-06-01' }),
      aTable(lineUps, { rules: { minRest: 3 }, createdAt: '2026-05-01' }),
      aTable(lineUps, { rules: { minRest: 4 }, createdAt: '2026-07-01', source: 'imported' }),
    ];
    expect(blankTable({ members: [], tables }).rules.minRest).toBe(2);
  });

  test('tells the newest table by the moment, whatever offset a file gave its time', () => {
    const tables = [
      aTable(lineUps, { rules: { minRest: 2 }, createdAt: '2026-06-01T01:00:00Z' }),
      aTable(lineUps, { rules: { minRest: 3 }, createdAt: '2026-06-01T09:00:00+09:00' }),
    ];
    expect(blankTable({ members: [], tables }).rules.minRest).toBe(2);
  });

  test('has every active member', () => {
    const members = [aoi, aMember('Ben', { inactive: true }), aMember('Chie')];
    const { rules } = blankTable({ members, tables: [aTable(lineUps)] });
    expect(rules.memberIds).toEqual(['Aoi', 'Chie']);
  });

  test('keeps a pair while one of the two is inactive', () => {
    const tables = [aTable(lineUps, { rules: { forbiddenPairs: [['Aoi', 'Ben']] } })];
    const { rules } = blankTable({ members: [aoi, { ...ben, inactive: true }], tables });
    expect(rules.forbiddenPairs).toEqual([['Aoi', 'Ben']]);
  });

  test('forgets a pair once one of the two is deleted', () => {
    const tables = [aTable(lineUps, { rules: { forbiddenPairs: [['Aoi', 'Ben']] } })];
    expect(blankTable({ members: [aoi], tables }).rules.forbiddenPairs).toEqual([]);
  });

  test('has no absences', () => {
    const absences = [{ memberId: 'Aoi', from: 1, to: 1 }];
    const tables = [aTable(lineUps, { rules: { absences } })];
    expect(blankTable({ members: [aoi, ben], tables }).rules.absences).toBeUndefined();
  });
});

describe('a draft', () => {
  test("of a local table has today's roles", () => {
    const members = [aMember('Aoi', { roles: ['bell'] }), ben];
    const draft = toDraft(aTable(lineUps), { members, tables: [] });
    expect(draft.memberSnapshot[0].roles).toEqual(['bell']);
  });

  test('has no trace of a deleted member in its people or absences', () => {
    const table = aTable(lineUps, { rules: { absences: [{ memberId: 'Ben', from: 0, to: 0 }] } });
    expect(toDraft(table, { members: [aoi], tables: [] })).toMatchObject({
      memberSnapshot: [{ id: 'Aoi' }],
      rules: { memberIds: ['Aoi'], absences: [] },
    });
  });

  test("holds no member's note", () => {
    const members = [aMember('Aoi', { note: 'Asthma' })];
    expect(JSON.stringify(toDraft(aTable(lineUps), { members, tables: [] }))).not.toMatch('Asthma');
  });

  test('of an imported table keeps its own people', () => {
    const table = aTable(lineUps, { source: 'imported' });
    const draft = toDraft(table, { members: [], tables: [] });
    expect(draft.memberSnapshot).toEqual(table.memberSnapshot);
  });

  test('counts a balanced table afresh', () => {
    const dayOne = aTable([{ drum: ['Aoi'] }], { title: 'Day one' });
    const balanceWith = [{ tableId: dayOne.id, title: 'Day one', tallies: [] }];
    const table = aTable(lineUps, { rules: { balanceWith } });
    const { rules } = toDraft(table, { members: [aoi, ben], tables: [dayOne] });
    expect(rules.balanceWith[0].tallies).toEqual([{ memberId: 'Aoi', played: 1, present: 1 }]);
  });
});
