import { figuresOf } from '../../test/support/brute-force';
import { forTinyDrafts } from '../../test/support/tiny-groups';
import { finish } from '../domain/long-work';
import { ROLES } from '../domain/roles';
import { sumOf } from '../domain/sum';
import { createBoard } from './board';
import { firstPass } from './first-pass';
import { negotiate } from './moves/negotiation';
import { shake } from './moves/shake';
import { checkpoint, goTo } from './steps';
import { toTable } from './to-table';

const rowsOf = (board) => board.musicians.map(({ roleIn }) => [...roleIn]);
const samenessOf = (board) =>
  sumOf(rowsOf(board), (row) =>
    sumOf(ROLES, (role) => row.filter((played) => played === role).length ** 2),
  );

function afterManyMoves(draft, seed) {
  const board = createBoard(draft, seed);
  board.countsSameness = true;
  finish(firstPass(board));
  for (let count = 0; count < 5; count++) finish(shake(board));
  return board;
}

test('the running counts of silent roles and empty slots equal a recount', () => {
  forTinyDrafts((draft, seed) => {
    const board = afterManyMoves(draft, seed);

    const { silent, empty } = figuresOf(toTable(board));
    expect(board.cost).toMatchObject({ silent, empty });
  });
});

test('the running unevenness, with the squares of the shares put back, equals a recount', () => {
  forTinyDrafts((draft, seed) => {
    const board = afterManyMoves(draft, seed);

    const { played, present } = board.totals;
    if (present === 0) return;
    const shares = sumOf(
      board.musicians,
      (musician) => ((played * musician.present) / present) ** 2,
    );
    expect(board.cost.unevenness / present + shares).toBeCloseTo(
      figuresOf(toTable(board)).unevenness,
      5,
    );
  });
});

test('the running sameness equals a recount', () => {
  forTinyDrafts((draft, seed) => {
    const board = afterManyMoves(draft, seed);

    expect(board.cost.sameness).toBe(samenessOf(board) - samenessOf(createBoard(draft, seed)));
  });
});

test('a table can be brought back after it was undone and another was made', () => {
  forTinyDrafts((draft, seed) => {
    const board = afterManyMoves(draft, seed);
    const { step, cost } = checkpoint(board);
    const rows = rowsOf(board);
    goTo(board, null);
    finish(negotiate(board, 'empty'));

    goTo(board, step);

    expect({ rows: rowsOf(board), cost: board.cost }).toEqual({ rows, cost });
  });
});
