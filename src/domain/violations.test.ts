import { aMember, aTable } from '../../test/support/builders';
import { violationsOf } from './violations';

const found = (table) =>
  violationsOf(table).map(({ turn, memberId, rule }) => [turn, memberId, rule]);

test('a table that keeps its rules has none', () => {
  const table = aTable([{ bell: ['Aoi'] }, { bell: ['Ben'] }, { bell: ['Aoi'] }], {
    rules: { minRest: 1 },
  });
  expect(found(table)).toEqual([]);
});

test('a missed rest marks the turns on both sides', () => {
  const table = aTable([{ bell: ['Aoi'] }, { bell: ['Aoi'] }], { rules: { minRest: 1 } });
  expect(found(table)).toEqual([
    [0, 'Aoi', 'needsRest'],
    [1, 'Aoi', 'needsRest'],
  ]);
});

test('a forbidden pair marks both of them', () => {
  const table = aTable([{ bell: ['Aoi', 'Ben'] }], { rules: { forbiddenPairs: [['Aoi', 'Ben']] } });
  expect(found(table)).toEqual([
    [0, 'Aoi', 'isKeptApart'],
    [0, 'Ben', 'isKeptApart'],
  ]);
});

test('a pair with someone outside the table forbids nothing', () => {
  const table = aTable([{ bell: ['Aoi'] }], { rules: { forbiddenPairs: [['Aoi', 'Gone']] } });
  expect(found(table)).toEqual([]);
});

test("a role that the member doesn't play is marked", () => {
  const table = aTable([{ bell: ['Aoi'] }], { members: [aMember('Aoi', { roles: ['drum'] })] });
  expect(found(table)).toEqual([[0, 'Aoi', 'lacksSkill']]);
});
