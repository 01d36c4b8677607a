import { aBoard } from '../../test/support/tiny-groups';
import { possibleGivers } from './role-counts';

const giversOn = (board) => possibleGivers(board).map(({ id }) => id);
const TWO_TURNS = new Array(2).fill({ bell: ['M0'], drum: ['M1'] });

test('only someone whose role the idle member plays can give a turn', () => {
  expect(giversOn(aBoard('b d d', TWO_TURNS))).toEqual(['M1']);
});

test('a turn can be given through someone who switches role', () => {
  expect(giversOn(aBoard('b bd d', TWO_TURNS))).toEqual(['M0', 'M1']);
});

test('nobody gives a turn to someone who is only one behind', () => {
  expect(giversOn(aBoard('b b', [{ bell: ['M0'] }]))).toEqual([]);
});

test('a turn can be given up for a gap in another role', () => {
  const lineUps = new Array(2).fill({ bell: ['M0'], drum: [null] });

  expect(giversOn(aBoard('b d', lineUps))).toEqual(['M0']);
});
