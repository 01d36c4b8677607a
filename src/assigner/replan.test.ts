import { bestFigures, figuresOf } from '../../test/support/brute-force';
import { aMember, aTable, someMembers } from '../../test/support/builders';
import { aDraft, forTinyDrafts } from '../../test/support/tiny-groups';
import { pinSlot } from '../domain/edits';
import { placementsOf } from '../domain/line-up';
import { finish } from '../domain/long-work';
import { keepPinsFrom } from '../domain/pins';
import { violationsOf } from '../domain/violations';
import { firstTable } from './first-pass';
import { replanTable } from './replan';

const members = ['Aoi', 'Ben', 'Cho', 'Dai'].map((name) => aMember(name));

const replan = (draft, request, seed = 1) => finish(replanTable(draft, request, seed));
const namesIn = ({ turns }) => turns.map(({ slots }) => slots.map(({ memberId }) => memberId));
const withAbsences = (table, absences) => ({ ...table, rules: { ...table.rules, absences } });

function leaves(table, memberId, from) {
  const { absences = [], turnCount } = table.rules;
  return withAbsences(table, [...absences, { memberId, from, to: turnCount - 1 }]);
}

test('a re-plan is fullest, then least changed, then fairest, as brute force confirms', () => {
  forTinyDrafts((group, seed) => {
    const draft = leaves(firstTable(group, seed), 'M0', 1);

    const { table } = replan(draft, { fromTurn: 1 }, seed);

    const cleared = { ...draft, turns: keepPinsFrom(draft, 1).turns };
    expect(figuresOf(table, draft)).toEqual(bestFigures(cleared, 1, draft));
  });
});

test('earlier turns never change, even where they hold an override or a gap', () => {
  const lineUps = [{ bell: ['Aoi', null] }, { bell: ['Aoi'] }, { bell: ['Ben'] }];
  const draft = leaves(aTable(lineUps, { members, rules: { minRest: 1 } }), 'Ben', 2);

  const { table } = replan(draft, { fromTurn: 2 });

  expect(table.turns.slice(0, 2)).toEqual(draft.turns.slice(0, 2));
});

test('those who stay keep their very slots, a slot added by hand included', () => {
  const old = aTable([{ bell: ['Dai'] }, { bell: ['Cho', 'Ben', 'Aoi'] }], { members });

  const { table } = replan(leaves(old, 'Ben', 1), { fromTurn: 1 });

  expect(namesIn(table)[1]).toEqual(['Cho', 'Dai', 'Aoi']);
});

describe('an override in a turn still to come', () => {
  const old = aTable([{ bell: ['Aoi'] }, { bell: ['Aoi'] }], { members, rules: { minRest: 1 } });
  const pinned = pinSlot(old, { turn: 1, slot: 0 });

  test('is mended', () => {
    expect(violationsOf(replan(old, { fromTurn: 1 }).table)).toEqual([]);
  });

  test('stays if it is pinned', () => {
    expect(replan(pinned, { fromTurn: 1 }).table.turns).toEqual(pinned.turns);
  });

  test('is reported as a dropped pin when its member leaves', () => {
    const { droppedPins } = replan(leaves(pinned, 'Aoi', 1), { fromTurn: 1 });

    expect(droppedPins).toEqual([{ turn: 1, role: 'bell', memberId: 'Aoi', reason: 'memberAway' }]);
  });
});

test.each([
  { size: 25, share: 2 },
  { size: 11, share: 5 },
])(
  'a newcomer who makes $size gets $share of the last 50 slots, with no other change',
  ({ size, share }) => {
    const required = { bell: 2, drum: 2, largeDrum: 1 };
    const group = aDraft(someMembers(size), { turnCount: 20, required, minRest: 1 });

    for (let seed = 0; seed < 10; seed++) {
      const old = firstTable(leaves(group, 'M01', 0), seed);
      const draft = withAbsences(old, [{ memberId: 'M01', from: 0, to: 9 }]);

      const { table } = replan(draft, { fromTurn: 10, newcomerIds: ['M01'] }, seed);

      expect(placementsOf(table, 'M01')).toHaveLength(share);
      expect(figuresOf(table, old)).toMatchObject({ empty: 0, changes: share });
    }
  },
);

test('a re-planned table carries no proof', () => {
  const old = aTable([{ bell: ['Aoi'] }], { members, proof: { fullest: true, fairest: true } });

  expect(replan(leaves(old, 'Aoi', 0), { fromTurn: 0 }).table.proof).toBeUndefined();
});

test('a table that was edited by hand is still marked so', () => {
  const old = aTable([{ bell: ['Aoi'] }], { members, state: 'edited' });

  expect(replan(leaves(old, 'Aoi', 0), { fromTurn: 0 }).table.state).toBe('edited');
});
