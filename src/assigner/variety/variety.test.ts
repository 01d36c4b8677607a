import { aBoard } from '../../../test/support/tiny-groups';
import { finish } from '../../domain/long-work';
import { mixRoles } from './mix-roles';
import { shortenWaits } from './shorten-waits';

test('two people who know both roles each get both', () => {
  const board = aBoard('bd bd', new Array(4).fill({ bell: ['M0'], drum: ['M1'] }));

  finish(mixRoles(board));

  expect(board.musicians[0].timesOn).toMatchObject({ bell: 2, drum: 2 });
});

test('the odd turn goes to someone for whom it is another role', () => {
  const board = aBoard('b bd d', [
    { bell: ['M0'], drum: ['M1'] },
    { bell: ['M0'], drum: ['M2'] },
  ]);

  finish(mixRoles(board));

  expect(board.musicians.map(({ played }) => played)).toEqual([1, 2, 1]);
});

test('a wait of half the table is broken up', () => {
  const board = aBoard(
    'b b',
    ['M0', 'M0', 'M0', 'M1', 'M1', 'M1'].map((id) => ({ bell: [id] })),
  );

  finish(shortenWaits(board));

  const order = board.sections.map(({ players }) => players[0].id).join(' ');
  expect(order).not.toMatch(/M0 M0 M0|M1 M1 M1/);
});

test('two who are kept apart can trade turns to end a wait', () => {
  const lineUps = ['M0', 'M0', 'M1', 'M1'].map((id) => ({ bell: [id] }));
  const board = aBoard('b b', lineUps, { forbiddenPairs: [['M0', 'M1']] });

  finish(shortenWaits(board));

  const order = board.sections.map(({ players }) => players[0].id).join(' ');
  expect(order).not.toMatch(/M0 M0|M1 M1/);
});
