import { toAbsences, toAwayPeriods } from './away-periods';

const withTurns = (turnCount: number, from: number, to: number) =>
  toAbsences(toAwayPeriods([{ memberId: 'Aoi', from, to }], 10), turnCount);

test('members who are away for the same turns form one period', () => {
  const absences = [
    { memberId: 'Aoi', from: 0, to: 2 },
    { memberId: 'Ben', from: 4, to: 5 },
    { memberId: 'Chie', from: 0, to: 2 },
  ];
  expect(toAwayPeriods(absences, 10)).toEqual([
    { memberIds: ['Aoi', 'Chie'], from: 0, to: 2 },
    { memberIds: ['Ben'], from: 4, to: 5 },
  ]);
});

describe('when a table of 10 turns changes length', () => {
  test('someone who has gone home stays away for the added turns', () => {
    expect(withTurns(14, 6, 9)).toEqual([{ memberId: 'Aoi', from: 6, to: 13 }]);
  });

  test('a late arrival comes at the same turn', () => {
    expect(withTurns(14, 0, 3)).toEqual([{ memberId: 'Aoi', from: 0, to: 3 }]);
  });

  test('an absence is cut at the new last turn', () => {
    expect(withTurns(6, 4, 7)).toEqual([{ memberId: 'Aoi', from: 4, to: 5 }]);
  });

  test('an absence that starts after the new last turn is left out', () => {
    expect(withTurns(6, 6, 7)).toEqual([]);
  });
});

test("a file's absence that lies past the last turn doesn't become one in the last turn", () => {
  expect(toAwayPeriods([{ memberId: 'Aoi', from: 12, to: 15 }], 10)).toEqual([]);
});
