import { bestFigures, figuresOf } from '../../../test/support/brute-force';
import { someMembers } from '../../../test/support/builders';
import { aDraft, forTinyDrafts, membersWhoPlay } from '../../../test/support/tiny-groups';
import { finish } from '../../domain/long-work';
import { createBoard } from '../board';
import { generateTable } from '../generate';
import { shuffled } from '../random';
import { tryToEnter } from '../steps';
import { toTable } from '../to-table';
import { settleClaims } from './claims';

const FIGURES = ['silent', 'empty', 'unevenness'];

const proofFor = (draft) => finish(generateTable(draft, 1)).table.proof;

/** The search's own tables are nearly always best, so they would hide a proof that is too willing. */
function filledAtRandom(draft, seed) {
  const board = createBoard(draft, seed);
  for (const section of shuffled(board.sections, board.random)) {
    for (const musician of shuffled(board.musicians, board.random))
      tryToEnter(board, musician, section);
  }
  return board;
}

test('whatever is proved of a random table, brute force confirms', () => {
  forTinyDrafts((draft, seed) => {
    const board = filledAtRandom(draft, seed);
    const claims = { unproved: [...FIGURES], market: null };

    finish(settleClaims(board, claims));

    const proved = FIGURES.filter((figure) => !claims.unproved.includes(figure));
    const provedOf = (figures) => proved.map((figure) => figures[figure]);
    expect(provedOf(figuresOf(toTable(board)))).toEqual(provedOf(bestFigures(draft)));
  });
});

test('an uneven table is proved fairest when few play one of the roles', () => {
  const required = { bell: 1, drum: 0, largeDrum: 1 };

  const proof = proofFor(
    aDraft(membersWhoPlay('b b b b b b bl bl'), { turnCount: 12, required, minRest: 1 }),
  );

  expect(proof).toEqual({ fullest: true, fairest: true });
});

test('gaps are proved when three people are all kept apart', () => {
  const required = { bell: 0, drum: 2, largeDrum: 0 };
  const forbiddenPairs = [
    ['M01', 'M02'],
    ['M02', 'M03'],
    ['M01', 'M03'],
  ];

  const proof = proofFor(aDraft(someMembers(3), { turnCount: 12, required, forbiddenPairs }));

  expect(proof.fullest).toBe(true);
});
