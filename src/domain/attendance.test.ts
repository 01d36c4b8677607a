import { aMember, aTable } from '../../test/support/builders';
import { toReplanDraft, turnsAway, whoCanArrive, type Attendance } from './attendance';
import { toBalancedTable } from './fair-share';
import type { Absence, RotationTable } from './table';

const [aoi, ben, chie] = ['Aoi', 'Ben', 'Chie'].map((name) => aMember(name));
const everyone = [aoi, ben, chie];

/** Aoi plays all six turns, Ben is in the table too, and Chie isn't. */
function sixTurns(...bensAbsences: Omit<Absence, 'memberId'>[]) {
  const absences = bensAbsences.map((absence) => ({ ...absence, memberId: 'Ben' }));
  return aTable(Array(6).fill({ bell: ['Aoi'] }), { members: [aoi, ben], rules: { absences } });
}

function after(
  table: RotationTable,
  name: string,
  kind: Attendance['kind'],
  fromTurn: number,
  members = everyone,
) {
  return toReplanDraft(table, { kind, memberIds: [name], fromTurn }, { members, tables: [] }).draft;
}

describe('someone who leaves', () => {
  test('is away from that turn to the end', () => {
    expect(turnsAway(after(sixTurns(), 'Ben', 'left', 3), 'Ben')).toEqual([3, 4, 5]);
  });

  test('keeps an earlier absence', () => {
    const draft = after(sixTurns({ from: 0, to: 1 }), 'Ben', 'left', 4);
    expect(turnsAway(draft, 'Ben')).toEqual([0, 1, 4, 5]);
  });

  test('a second time gets no second absence', () => {
    const once = after(sixTurns(), 'Ben', 'left', 2);
    expect(after(once, 'Ben', 'left', 3).rules.absences).toHaveLength(1);
  });
});

describe('someone who arrives', () => {
  test('early is away only until that turn', () => {
    const draft = after(sixTurns({ from: 0, to: 3 }), 'Ben', 'arrived', 2);
    expect(turnsAway(draft, 'Ben')).toEqual([0, 1]);
  });

  test('in the first turn of an absence was never away', () => {
    expect(after(sixTurns({ from: 2, to: 5 }), 'Ben', 'arrived', 2).rules.absences).toEqual([]);
  });

  test('still goes home at the planned turn', () => {
    const draft = after(sixTurns({ from: 0, to: 5 }, { from: 4, to: 5 }), 'Ben', 'arrived', 1);
    expect(turnsAway(draft, 'Ben')).toEqual([0, 4, 5]);
  });

  test('after leaving for a while still goes home at the planned turn', () => {
    const left = after(sixTurns({ from: 5, to: 5 }), 'Ben', 'left', 1);
    expect(turnsAway(after(left, 'Ben', 'arrived', 3), 'Ben')).toEqual([1, 2, 5]);
  });

  test('from outside the table joins it', () => {
    const draft = after(sixTurns(), 'Chie', 'arrived', 2);
    expect(draft.rules.memberIds).toContain('Chie');
  });

  test('from outside the table was away until that turn', () => {
    const draft = after(sixTurns(), 'Chie', 'arrived', 2);
    expect(turnsAway(draft, 'Chie')).toEqual([0, 1]);
  });

  test('from outside the table brings no private note into it', () => {
    const members = [aoi, ben, { ...chie, note: 'Asthma' }];
    expect(JSON.stringify(after(sixTurns(), 'Chie', 'arrived', 2, members))).not.toContain(
      'Asthma',
    );
  });

  test("is no newcomer if they weren't away", () => {
    const attendance = { kind: 'arrived', memberIds: ['Ben', 'Chie'], fromTurn: 2 } as const;
    const { newcomerIds } = toReplanDraft(sixTurns(), attendance, {
      members: everyone,
      tables: [],
    });
    expect(newcomerIds).toEqual(['Chie']);
  });
});

describe('those who can arrive', () => {
  const namesAt = (table: RotationTable, turn: number, members = everyone) =>
    whoCanArrive(table, members, turn).map(({ name }) => name);

  test("are those away in the turn, then those who aren't in the table", () => {
    const members = [aMember('Abe'), aoi, ben];
    expect(namesAt(sixTurns({ from: 0, to: 3 }), 3, members)).toEqual(['Ben', 'Abe']);
  });

  test('leave out a deleted member', () => {
    expect(namesAt(sixTurns({ from: 0, to: 3 }), 3, [aoi])).toEqual([]);
  });

  test("at an imported table are only the table's own people", () => {
    expect(namesAt({ ...sixTurns({ from: 0, to: 3 }), source: 'imported' }, 3)).toEqual(['Ben']);
  });
});

test('a deleted member stays in the table', () => {
  const draft = after(sixTurns(), 'Chie', 'arrived', 4, [ben, chie]);
  expect(draft.rules.memberIds).toContain('Aoi');
});

test('a deleted member is away from the re-planned turn on', () => {
  const draft = after(sixTurns(), 'Chie', 'arrived', 4, [ben, chie]);
  expect(turnsAway(draft, 'Aoi')).toEqual([4, 5]);
});

test("an imported table's people don't count as deleted", () => {
  const draft = after({ ...sixTurns(), source: 'imported' }, 'Ben', 'left', 4, []);
  expect(turnsAway(draft, 'Aoi')).toEqual([]);
});

test("a later change to a member's roles doesn't reach the table", () => {
  const draft = after(sixTurns(), 'Ben', 'left', 4, [aMember('Aoi', { roles: ['drum'] }), ben]);
  expect(draft.memberSnapshot).toEqual(sixTurns().memberSnapshot);
});

test('a table to balance with is counted as it is today', () => {
  const dayOne = aTable([{ bell: ['Ben'] }], { title: 'Day one' });
  const balanceWith = [{ ...toBalancedTable(dayOne), tallies: [] }];
  const dayTwo = aTable([{ bell: ['Aoi'] }], { rules: { balanceWith } });
  const attendance = { kind: 'left', memberIds: ['Aoi'], fromTurn: 0 } as const;
  const { draft } = toReplanDraft(dayTwo, attendance, { members: everyone, tables: [dayOne] });
  expect(draft.rules.balanceWith).toEqual([toBalancedTable(dayOne)]);
});

test('someone who was renamed since can arrive under the name that the table shows', () => {
  const absences = [{ memberId: 'Ben', from: 0, to: 0 }];
  const benIsLate = aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }], { rules: { absences } });
  const renamed = aMember('Benji', { id: 'Ben' });
  expect(whoCanArrive(benIsLate, [renamed], 0)).toMatchObject([{ name: 'Ben' }]);
});
