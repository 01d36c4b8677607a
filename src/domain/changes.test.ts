import { aTable } from '../../test/support/builders';
import { changesBetween, turnsWithNewGaps } from './changes';

type LineUp = Parameters<typeof aTable>[0][number];

const handovers = (before: LineUp, after: LineUp) =>
  changesBetween(aTable([before]), aTable([after])).flatMap((change) => change.handovers);

test('one member taking over from another is one change', () => {
  expect(handovers({ drum: ['Aoi', 'Ben'] }, { drum: ['Ben', 'Chie'] })).toEqual([
    { role: 'drum', from: 'Aoi', to: 'Chie' },
  ]);
});

test('moving between two slots of one role is no change', () => {
  expect(handovers({ drum: ['Aoi', null] }, { drum: [null, 'Aoi'] })).toEqual([]);
});

test('moving to another role is a change to both roles', () => {
  expect(handovers({ bell: ['Aoi'], drum: [null] }, { bell: [null], drum: ['Aoi'] })).toEqual([
    { role: 'bell', from: 'Aoi', to: null },
    { role: 'drum', from: null, to: 'Aoi' },
  ]);
});

test('a slot that was already empty is no new gap', () => {
  const before = aTable([{ bell: [null] }, { bell: ['Aoi'] }]);
  const after = aTable([{ bell: [null] }, { bell: [null] }]);
  expect(turnsWithNewGaps(changesBetween(before, after))).toEqual([1]);
});
