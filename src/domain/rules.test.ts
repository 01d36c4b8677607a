import { forTinyDrafts } from '../../test/support/tiny-groups';
import { toPlayers } from './players';
import { ROLES } from './roles';
import { brokenRules, isInTurn, mayPlay, mostTurns } from './rules';

test('the assigner may place someone exactly where the picker has no reason against it', () => {
  forTinyDrafts(({ memberSnapshot, rules, turns }) => {
    const places = turns.flatMap(({ index }) => ROLES.map((role) => ({ turn: index, role })));
    for (const player of toPlayers(memberSnapshot, rules, turns).values()) {
      const allowed = places.filter(({ turn, role }) => mayPlay(player, turn, role, rules));

      const unopposed = places.filter(
        ({ turn, role }) =>
          !isInTurn(player, turn) && brokenRules(player, turn, role, rules).length === 0,
      );
      expect(allowed).toEqual(unopposed);
    }
  });
});

test.each([
  { turns: '.......', minRest: 2, most: 3 },
  { turns: '.......', minRest: 0, most: 5 },
  { turns: '.x.x.x.', minRest: 1, most: 4 },
  { turns: 'x...xxx', minRest: 0, most: 2 },
])(
  'in $turns (x is away), rest $minRest and 2 in a row allow $most turns',
  ({ turns, minRest, most }) => {
    const awayIn = [...turns].map((mark) => mark === 'x');

    expect(mostTurns({ awayIn }, { minRest, maxConsecutive: 2 })).toBe(most);
  },
);
