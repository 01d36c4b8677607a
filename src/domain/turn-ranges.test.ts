import { toRanges, turnsIn } from './turn-ranges';

test('only neighbouring turns are joined', () => {
  expect(toRanges([1, 3, 4, 5])).toEqual([
    { from: 1, to: 1 },
    { from: 3, to: 5 },
  ]);
});

test('a range includes both of its ends', () => {
  expect(turnsIn({ from: 3, to: 5 })).toEqual([3, 4, 5]);
});
