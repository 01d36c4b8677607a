import { aTable } from '../../test/support/builders';
import { pinSlot } from './edits';
import { carryPins } from './pins';

const EMPTY_TURNS = aTable([{ drum: [null] }, { drum: [null] }]).turns;

/** Cho is pinned to the second drum of the second turn. */
function aPinnedTable(rules = {}) {
  return pinSlot(aTable([{ drum: ['Aoi'] }, { drum: ['Ben', 'Cho'] }], { rules }), {
    turn: 1,
    slot: 1,
  });
}

test('only the pin is carried over, to whichever slot its role still has', () => {
  const { turns } = carryPins(aPinnedTable(), EMPTY_TURNS);

  expect(turns.map(({ slots }) => slots)).toEqual([
    [{ role: 'drum', memberId: null }],
    [{ role: 'drum', memberId: 'Cho', pinned: true }],
  ]);
});

test.each([
  [
    'its member is away',
    'memberAway',
    { absences: [{ memberId: 'Cho', from: 1, to: 1 }] },
    EMPTY_TURNS,
  ],
  ['its member is gone', 'memberGone', { memberIds: ['Aoi', 'Ben'] }, EMPTY_TURNS],
  ['its turn is gone', 'slotGone', {}, EMPTY_TURNS.slice(0, 1)],
  ['its role has no slot', 'slotGone', {}, aTable([{ bell: [null] }, { bell: [null] }]).turns],
])('a pin is dropped and reported when %s', (_, reason, rules, emptyTurns) => {
  const { droppedPins } = carryPins(aPinnedTable(rules), emptyTurns);

  expect(droppedPins).toEqual([{ turn: 1, role: 'drum', memberId: 'Cho', reason }]);
});
