import { aTable } from '../../test/support/builders';
import { membersWhoPlay } from '../../test/support/tiny-groups';
import { firstTable } from './first-pass';

/** Who the pass puts in the last turn. */
function lastLineUp(lineUps, members?) {
  const { turns } = firstTable(aTable(lineUps, { members }), 1);
  return turns[turns.length - 1].slots.map(({ memberId }) => memberId);
}

test('the scarcest role is filled first', () => {
  expect(lastLineUp([{ bell: [null], largeDrum: [null] }], membersWhoPlay('bl'))).toEqual([
    null,
    'M0',
  ]);
});

test('whoever has played least is picked', () => {
  expect(
    lastLineUp([{ drum: ['Aoi'] }, { drum: ['Aoi'] }, { bell: ['Ben'] }, { bell: [null] }]),
  ).toEqual(['Ben']);
});

test('of equals, whoever has played the role least is picked', () => {
  expect(lastLineUp([{ bell: ['Aoi'] }, { drum: ['Ben'] }, { bell: [null] }])).toEqual(['Ben']);
});

test('of equals in the role too, whoever has waited longest is picked', () => {
  expect(lastLineUp([{ bell: ['Aoi'] }, { bell: ['Ben'] }, { bell: [null] }])).toEqual(['Aoi']);
});
