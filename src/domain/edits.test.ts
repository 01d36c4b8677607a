import { aMember, aTable } from '../../test/support/builders';
import {
  addSlot,
  clearSlot,
  labelTurn,
  pinSlot,
  placeMember,
  removeSlot,
  swapSlots,
  turnShowingChange,
  unpinSlot,
} from './edits';
import { MAX_SLOTS_PER_TURN } from './limits';
import type { RotationTable } from './table';

const at = (turn: number, slot: number) => ({ turn, slot });
const names = (table: RotationTable) =>
  table.turns.map((turn) => turn.slots.map((slot) => slot.memberId));

const members = ['Aoi', 'Ben', 'Chie', 'Dai', 'Emi'].map((name) => aMember(name));
const proof = { fullest: true, fairest: true };
const table = aTable(
  [
    { bell: ['Aoi'], drum: ['Ben'] },
    { bell: ['Chie'], drum: ['Aoi'] },
  ],
  { members, proof },
);

describe('placing a member', () => {
  test('replaces the occupant', () => {
    expect(names(placeMember(table, at(0, 1), 'Dai'))[0]).toEqual(['Aoi', 'Dai']);
  });

  test('swaps two slots when they are already in the turn', () => {
    expect(names(placeMember(table, at(0, 1), 'Aoi'))[0]).toEqual(['Ben', 'Aoi']);
  });

  test('changes nothing when they hold that very slot', () => {
    expect(placeMember(table, at(0, 0), 'Aoi')).toBe(table);
  });

  test('refuses someone who is not in the table', () => {
    expect(placeMember(table, at(0, 0), 'Stranger')).toBe(table);
  });

  test('does not pass the pin on to the newcomer', () => {
    const edited = placeMember(pinSlot(table, at(0, 0)), at(0, 0), 'Dai');
    expect(edited.turns[0].slots[0]).toEqual({ role: 'bell', memberId: 'Dai' });
  });
});

describe('swapping between turns', () => {
  test('exchanges the two members', () => {
    expect(names(swapSlots(table, at(0, 1), at(1, 0)))).toEqual([
      ['Aoi', 'Chie'],
      ['Ben', 'Aoi'],
    ]);
  });

  test('refuses to give someone two slots in a turn', () => {
    expect(swapSlots(table, at(0, 0), at(1, 0))).toBe(table);
  });

  test('moves a member into an empty slot', () => {
    const gappy = aTable([{ drum: ['Aoi', null] }, { drum: [null, null] }]);
    expect(names(swapSlots(gappy, at(0, 0), at(1, 1)))).toEqual([
      [null, null],
      [null, 'Aoi'],
    ]);
  });
});

describe('extra slots', () => {
  test('start empty, after the others of their role', () => {
    expect(addSlot(table, 0, 'bell').turns[0].slots).toEqual([
      { role: 'bell', memberId: 'Aoi' },
      { role: 'bell', memberId: null },
      { role: 'drum', memberId: 'Ben' },
    ]);
  });

  test('stop at the limit for a turn', () => {
    const full = aTable([{ bell: new Array(MAX_SLOTS_PER_TURN).fill(null) }]);
    expect(addSlot(full, 0, 'drum')).toBe(full);
  });

  test('can be removed again', () => {
    expect(removeSlot(addSlot(table, 0, 'bell'), at(0, 1)).turns).toEqual(table.turns);
  });

  test('are the only slots that can be removed', () => {
    const extended = addSlot(table, 0, 'bell');
    expect(removeSlot(extended, at(0, 0))).toBe(extended);
  });
});

describe('pins and labels', () => {
  test('cannot pin an empty slot', () => {
    const empty = aTable([{ drum: [null] }]);
    expect(pinSlot(empty, at(0, 0))).toBe(empty);
  });

  test('leaves no trace of a pin that is taken off', () => {
    expect(unpinSlot(pinSlot(table, at(0, 0)), at(0, 0)).turns).toStrictEqual(table.turns);
  });

  test('trims a label', () => {
    expect(labelTurn(table, 1, ' 神社前　').turns[1].label).toBe('神社前');
  });

  test('removes a label that is made blank', () => {
    expect(labelTurn(labelTurn(table, 1, '神社前'), 1, ' ')).toStrictEqual(table);
  });
});

describe('the turn that shows a change', () => {
  test('is the one in view when that changed too', () => {
    expect(turnShowingChange(table, swapSlots(table, at(0, 1), at(1, 0)), 1)).toBe(1);
  });

  test('is otherwise the first that changed', () => {
    expect(turnShowingChange(table, clearSlot(table, at(1, 0)), 0)).toBe(1);
  });
});

describe('the state and the proof', () => {
  const placementEdits = Object.entries({
    placing: placeMember(table, at(0, 0), 'Dai'),
    clearing: clearSlot(table, at(0, 0)),
    swapping: swapSlots(table, at(0, 1), at(1, 0)),
    'adding a slot': addSlot(table, 0, 'drum'),
  });

  test.each(placementEdits)('%s marks the table as edited', (_, edited) => {
    expect(edited.state).toBe('edited');
  });

  test.each(placementEdits)('%s withdraws the proof', (_, edited) => {
    expect(edited).not.toHaveProperty('proof');
  });

  test('both stand after pinning', () => {
    expect(pinSlot(table, at(0, 0))).toMatchObject({ state: 'generated', proof });
  });

  test('both stand after labelling', () => {
    expect(labelTurn(table, 0, '駅前')).toMatchObject({ state: 'generated', proof });
  });

  test('unpinning withdraws the proof', () => {
    expect(unpinSlot(pinSlot(table, at(0, 0)), at(0, 0))).not.toHaveProperty('proof');
  });

  test('a partial table stays partial while a slot is empty', () => {
    const partial = aTable([{ drum: [null, null] }], { members });
    expect(placeMember(partial, at(0, 0), 'Aoi').state).toBe('partial');
  });

  test('a partial table becomes edited when its last slot is filled', () => {
    const partial = aTable([{ drum: [null, 'Ben'] }], { members });
    expect(placeMember(partial, at(0, 0), 'Aoi').state).toBe('edited');
  });
});
