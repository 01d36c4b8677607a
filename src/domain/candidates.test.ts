import { aMember, aTable } from '../../test/support/builders';
import { candidatesForSlot } from './candidates';
import { toBalancedTable } from './fair-share';
import type { RotationTable } from './table';

const FIRST_SLOT = { turn: 0, slot: 0 };
const drums = (...names: (string | null)[]) => names.map((name) => ({ drum: [name] }));
const members = ['Aoi', 'Ben', 'Chie'].map((name) => aMember(name));

const order = (table: RotationTable) =>
  candidatesForSlot(table, FIRST_SLOT).map(({ name }) => name);
const candidate = (table: RotationTable, name: string) =>
  candidatesForSlot(table, FIRST_SLOT).find((other) => other.name === name);

describe('the order of candidates', () => {
  test('leaves out the occupant', () => {
    expect(order(aTable(drums('Aoi'), { members }))).toEqual(['Ben', 'Chie']);
  });

  test('starts with whoever plays least', () => {
    const table = aTable(drums(null, 'Aoi', 'Aoi', 'Ben'), { members });
    expect(order(table)).toEqual(['Chie', 'Ben', 'Aoi']);
  });

  test('puts the eligible before someone who plays less but breaks a rule', () => {
    const table = aTable(drums(null, 'Ben'), {
      members: [aMember('Aoi', { roles: ['bell'] }), aMember('Ben')],
    });
    expect(order(table)).toEqual(['Ben', 'Aoi']);
  });

  test('expects fewer turns of someone who is away for part of the time', () => {
    const absences = [{ memberId: 'Aoi', from: 2, to: 3 }];
    const table = aTable(drums(null, 'Aoi', 'Ben', null), { rules: { absences } });
    expect(order(table)).toEqual(['Ben', 'Aoi']);
  });

  test('counts the tables that this one is balanced with', () => {
    const dayOne = toBalancedTable(aTable(drums('Aoi', 'Aoi', 'Ben'), { members }));
    const table = aTable(drums(null), { members, rules: { balanceWith: [dayOne] } });
    expect(order(table)).toEqual(['Chie', 'Ben', 'Aoi']);
  });
});

describe('a candidate', () => {
  test('lists the turns that they play', () => {
    expect(candidate(aTable(drums(null, 'Ben', 'Aoi', 'Ben')), 'Ben')?.turns).toEqual([1, 3]);
  });

  test('is marked when already in the turn', () => {
    expect(candidate(aTable([{ drum: ['Aoi', 'Ben'] }]), 'Ben')?.inTurn).toBe(true);
  });

  test('breaks a forbidden pair with someone else in the turn', () => {
    const table = aTable([{ drum: ['Aoi', 'Ben'] }], {
      members,
      rules: { forbiddenPairs: [['Ben', 'Chie']] },
    });
    expect(candidate(table, 'Chie')?.broken).toEqual(['isKeptApart']);
  });

  test('may replace the very person that they are kept apart from', () => {
    const table = aTable(drums('Aoi'), { members, rules: { forbiddenPairs: [['Aoi', 'Chie']] } });
    expect(candidate(table, 'Chie')?.broken).toEqual([]);
  });
});
