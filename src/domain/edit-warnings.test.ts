import { aMember, aTable } from '../../test/support/builders';
import { addedBreaches, lostPins } from './edit-warnings';
import { addSlot, pinSlot, placeMember, swapSlots, unpinSlot } from './edits';

const at = (turn: number, slot: number) => ({ turn, slot });
const drums = (...names: string[]) => names.map((name) => ({ drum: [name] }));

describe('the breaches that an edit adds', () => {
  test('include a rest that is cut short before a later turn', () => {
    const table = aTable(drums('Aoi', 'Ben'), { rules: { minRest: 1 } });
    expect(addedBreaches(table, placeMember(table, at(0, 0), 'Ben'))).toEqual([
      { memberId: 'Ben', rule: 'needsRest', turns: [0, 1] },
    ]);
  });

  test('cover both members of a swap between turns', () => {
    const table = aTable(drums('Aoi', 'Ben', 'Chie', 'Aoi', 'Ben'), { rules: { minRest: 1 } });
    expect(addedBreaches(table, swapSlots(table, at(1, 0), at(3, 0)))).toEqual([
      { memberId: 'Aoi', rule: 'needsRest', turns: [0, 1] },
      { memberId: 'Ben', rule: 'needsRest', turns: [3, 4] },
    ]);
  });

  test('cover the occupant who is moved to a role that they cannot play', () => {
    const members = [aMember('Aoi', { roles: ['bell'] }), aMember('Ben')];
    const table = aTable([{ bell: ['Aoi'], drum: ['Ben'] }], { members });
    expect(addedBreaches(table, placeMember(table, at(0, 0), 'Ben'))).toEqual([
      { memberId: 'Aoi', rule: 'lacksSkill', turns: [0] },
    ]);
  });

  test('count a second role that someone cannot play as new', () => {
    const members = [aMember('Aoi', { roles: ['bell'] }), aMember('Ben')];
    const table = aTable([{ drum: ['Aoi'], largeDrum: ['Ben'] }], { members });
    expect(addedBreaches(table, placeMember(table, at(0, 1), 'Aoi'))).toHaveLength(1);
  });

  test('leave out an earlier override that only changes places in its turn', () => {
    const table = aTable([{ drum: ['Aoi', 'Ben'] }, { drum: ['Aoi', 'Chie'] }], {
      rules: { minRest: 1 },
    });
    expect(addedBreaches(table, placeMember(table, at(1, 1), 'Aoi'))).toEqual([]);
  });
});

describe('the pins that an edit loses', () => {
  test('include the pin at the far end of a swap', () => {
    const table = pinSlot(aTable(drums('Aoi', 'Ben')), at(1, 0));
    expect(lostPins(table, swapSlots(table, at(0, 0), at(1, 0)))).toEqual([
      { memberId: 'Ben', turn: 1 },
    ]);
  });

  test('include one whose member changes places within their role', () => {
    const table = pinSlot(aTable([{ drum: ['Aoi', 'Ben'] }]), at(0, 0));
    expect(lostPins(table, placeMember(table, at(0, 1), 'Aoi'))).toHaveLength(1);
  });

  test('leave out a pin that is taken off on purpose', () => {
    const table = pinSlot(aTable(drums('Aoi')), at(0, 0));
    expect(lostPins(table, unpinSlot(table, at(0, 0)))).toEqual([]);
  });

  test('leave out a pin that a new slot pushes along', () => {
    const table = pinSlot(aTable(drums('Aoi')), at(0, 0));
    expect(lostPins(table, addSlot(table, 0, 'bell'))).toEqual([]);
  });
});
