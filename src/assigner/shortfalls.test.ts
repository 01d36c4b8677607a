import { bestFigures } from '../../test/support/brute-force';
import { someMembers, someRules } from '../../test/support/builders';
import { aDraft, forTinyDrafts, membersWhoPlay } from '../../test/support/tiny-groups';
import { countShortfalls } from './shortfalls';

const ONE_OF_EACH = { bell: 1, drum: 1, largeDrum: 1 };

test('with 2 turns of rest, one large drum takes 3 players', () => {
  const rules = someRules({
    turnCount: 6,
    required: { bell: 0, drum: 0, largeDrum: 1 },
    minRest: 2,
  });

  expect(countShortfalls(someMembers(2), rules)).toMatchObject({
    leastEmpty: 2,
    shortfalls: [{ roles: ['largeDrum'], windowLength: 3, playersNeeded: 3, playersThere: 2 }],
  });
});

test('roles that share their players fall short together, though each has enough', () => {
  const rules = someRules({ turnCount: 2, required: ONE_OF_EACH, minRest: 1 });

  const { shortfalls } = countShortfalls(membersWhoPlay('b b dl dl dl'), rules);

  expect(shortfalls).toMatchObject([
    { roles: ['drum', 'largeDrum'], playersNeeded: 4, playersThere: 3 },
  ]);
});

test('a shortfall that comes of an absence names only those turns', () => {
  const rules = someRules({
    turnCount: 10,
    minRest: 1,
    absences: [{ memberId: 'M01', from: 3, to: 5 }],
  });

  expect(countShortfalls(someMembers(2), rules).shortfalls).toMatchObject([{ turns: [3, 4, 5] }]);
});

test('the best table never has fewer empty slots than were counted', () => {
  forTinyDrafts(({ memberSnapshot, rules }) => {
    const { empty } = bestFigures(aDraft(memberSnapshot, rules));

    expect(countShortfalls(memberSnapshot, rules).leastEmpty).toBeLessThanOrEqual(empty);
  });
});
