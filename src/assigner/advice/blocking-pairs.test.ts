import { aMember, someMembers, someRules } from '../../../test/support/builders';
import { findBlockingPairs } from './blocking-pairs';

/** Each letter is a member, so "AB" is a pair. Two drums play in each turn. */
function blocking(letters: string, pairs: string[], rules = {}) {
  const found = findBlockingPairs(
    [...letters].map((letter) => aMember(letter)),
    someRules({
      turnCount: 8,
      required: { bell: 0, drum: 2, largeDrum: 0 },
      minRest: 1,
      forbiddenPairs: pairs.map(([first, second]) => [first, second]),
      ...rules,
    }),
  );
  return found.map((pair) => pair.join(''));
}

test('a pair who can take turns blocks nothing', () => {
  expect(blocking('ABCD', ['AB'])).toEqual([]);
});

test('a pair who must each play two turns in three is named', () => {
  expect(blocking('ABC', ['AB'], { minRest: 0, maxConsecutive: 2 })).toEqual(['AB']);
});

test("three who avoid each other don't fit two teams", () => {
  expect(blocking('DABC', ['AB', 'BC', 'CA'])).toEqual(['AB', 'BC', 'CA']);
});

test("a harmless pair isn't named along with those that block", () => {
  expect(blocking('DABC', ['DA', 'AB', 'BC', 'CA'])).toEqual(['AB', 'BC', 'CA']);
});

test('pairs that block only after someone has gone home are named', () => {
  const absences = [{ memberId: 'E', from: 5, to: 7 }];
  expect(blocking('ABCDE', ['AB', 'AC', 'AD'], { absences })).toEqual(['AB', 'AC', 'AD']);
});

test('a tangle that is too large to settle quickly blames nobody', () => {
  const members = someMembers(24);
  const seven = members.slice(0, 7).map(({ id }) => id);
  const forbiddenPairs = seven.flatMap((id, i) => seven.slice(0, i).map((other) => [id, other]));
  const required = { bell: 0, drum: 4, largeDrum: 0 };
  const rules = someRules({ turnCount: 6, required, minRest: 5, forbiddenPairs });
  expect(findBlockingPairs(members, rules)).toBeNull();
});
