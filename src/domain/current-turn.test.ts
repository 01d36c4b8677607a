import { aTable } from '../../test/support/builders';
import { firstTurnToReplan, nearestTurn } from './current-turn';

const tenTurns = aTable(Array(10).fill({ bell: ['Aoi'] }));

test.each([
  [-1, 0],
  [NaN, 0],
  [2.5, 2],
  [10, 9],
])('the nearest turn to %d is %d', (wanted, nearest) => {
  expect(nearestTurn(tenTurns, wanted)).toBe(nearest);
});

test.each([
  { where: 'at the first turn before the festival has begun', inView: 0, current: 0, first: 0 },
  { where: 'after the turn being played', inView: 0, current: 4, first: 5 },
  { where: 'at a later turn that is in view', inView: 7, current: 4, first: 7 },
  { where: 'at the last turn while that is being played', inView: 10, current: 9, first: 9 },
])('a re-plan starts $where', ({ inView, current, first }) => {
  expect(firstTurnToReplan(tenTurns, inView, current)).toBe(first);
});
