import { aTable } from '../../test/support/builders';
import { gapsOf } from './gaps';

test('gaps are listed by role, with each turn once', () => {
  const table = aTable([
    { bell: ['Aoi'], drum: [null, null], largeDrum: ['Ben'] },
    { bell: ['Ben'], drum: ['Aoi', null], largeDrum: [null] },
  ]);
  expect(gapsOf(table)).toEqual([
    { role: 'drum', turns: [0, 1] },
    { role: 'largeDrum', turns: [1] },
  ]);
});

test('a full table has no gaps', () => {
  expect(gapsOf(aTable([{ drum: ['Aoi'] }]))).toEqual([]);
});
