import { figuresOf } from '../../test/support/brute-force';
import { aMember, aTable, someMembers } from '../../test/support/builders';
import { aDraft, membersWhoPlay } from '../../test/support/tiny-groups';
import { talliesElsewhere, talliesOf, toBalancedTable } from '../domain/fair-share';
import { finish } from '../domain/long-work';
import { violationsOf } from '../domain/violations';
import { generateTable } from './generate';

const FIVE_SLOTS = { bell: 2, drum: 2, largeDrum: 1 };
const SEEDS = Array.from({ length: 30 }, (_, seed) => seed);

const generate = (draft, seed = 1) => finish(generateTable(draft, seed)).table;
const countsIn = (tallies) => new Set([...tallies].map(({ played }) => played));

describe.each([
  ['with no pair', []],
  ['with a pair kept apart', [['M01', 'M02']]],
])('6 turns of 5 slots, %s, for every seed', (_, forbiddenPairs) => {
  test.each([
    { members: 10, minRest: 1, empty: 0, counts: [3] },
    { members: 8, minRest: 0, empty: 0, counts: [3, 4] },
    { members: 8, minRest: 1, empty: 6, counts: [3] },
  ])(
    '$members members who rest $minRest share out all but $empty slots evenly',
    ({ members, minRest, empty, counts }) => {
      const rules = {
        turnCount: 6,
        required: FIVE_SLOTS,
        minRest,
        maxConsecutive: 2,
        forbiddenPairs,
      };

      for (const seed of SEEDS) {
        const table = generate(aDraft(someMembers(members), rules), seed);

        expect(violationsOf(table)).toEqual([]);
        expect(figuresOf(table)).toMatchObject({ silent: 0, empty });
        expect(countsIn(talliesOf(table))).toEqual(new Set(counts));
      }
    },
  );
});

test('a lone large drummer who must rest leaves a partial table, proved fullest', () => {
  const required = { bell: 0, drum: 0, largeDrum: 1 };

  for (const seed of SEEDS) {
    const table = generate(aDraft(someMembers(1), { turnCount: 4, required, minRest: 1 }), seed);

    expect(figuresOf(table).empty).toBe(2);
    expect(table).toMatchObject({ state: 'partial', proof: { fullest: true } });
  }
});

test('a slot is given up to keep a role from falling silent', () => {
  const required = { bell: 0, drum: 0, largeDrum: 2 };

  const table = generate(aDraft(someMembers(2), { turnCount: 3, required, minRest: 1 }));

  expect(figuresOf(table)).toMatchObject({ silent: 0, empty: 3 });
});

test('pairs that allow only one split into teams still give a full table', () => {
  const members = someMembers(10);
  const forbiddenPairs = members.slice(1).map(({ id }, index) => [members[index].id, id]);

  const table = generate(
    aDraft(members, { turnCount: 30, required: FIVE_SLOTS, minRest: 1, forbiddenPairs }),
  );

  expect(table.state).toBe('generated');
});

test('someone there for half the turns plays half as many', () => {
  const absences = [{ memberId: 'M01', from: 0, to: 4 }];
  const required = { bell: 1, drum: 0, largeDrum: 0 };

  const table = generate(aDraft(someMembers(3), { turnCount: 10, required, absences }));

  expect(talliesOf(table).map(({ played }) => played)).toEqual([2, 4, 4]);
});

test('balanced over two tables of 50 slots, each of 35 members plays 2 or 3', () => {
  const members = someMembers(35);
  const rules = { turnCount: 10, required: FIVE_SLOTS, minRest: 1 };
  const dayOne = toBalancedTable(generate(aDraft(members, rules)));

  const dayTwo = toBalancedTable(generate(aDraft(members, { ...rules, balanceWith: [dayOne] })));

  expect(countsIn(talliesElsewhere([dayOne, dayTwo]).values())).toEqual(new Set([2, 3]));
});

test.each([
  { edge: 'nobody in it', members: [], empty: 10 },
  { edge: 'one turn', members: someMembers(5), rules: { turnCount: 1, minRest: 3 }, empty: 0 },
  { edge: 'no large drummer', members: membersWhoPlay('b b b b d d d d'), empty: 2 },
  {
    edge: 'everyone away',
    members: someMembers(1),
    rules: { absences: [{ memberId: 'M01', from: 0, to: 1 }] },
    empty: 10,
  },
])('a table with $edge has $empty empty slots, and is proved best', ({ members, rules, empty }) => {
  const table = generate(aDraft(members, { turnCount: 2, required: FIVE_SLOTS, ...rules }));

  expect(figuresOf(table).empty).toBe(empty);
  expect(table.proof).toEqual({ fullest: true, fairest: true });
});

test('turns keep their labels when more turns are added', () => {
  const old = aTable([{ bell: ['Aoi'] }], { members: [aMember('Aoi')], rules: { turnCount: 2 } });

  const table = generate({ ...old, turns: [{ ...old.turns[0], label: '神社前' }] });

  expect(table.turns.map(({ label }) => label)).toEqual(['神社前', undefined]);
});

describe('a group of mixed skills', () => {
  const members = membersWhoPlay('b b b b b b b b bd bd bd d d dl bdl');
  const draft = aDraft(members, { turnCount: 30, required: FIVE_SLOTS, minRest: 1 });

  test('gets the same table from the same seed', () => {
    expect(generate(draft, 7)).toEqual(generate(draft, 7));
  });

  test('gets another table from another seed', () => {
    expect(generate(draft, 8).turns).not.toEqual(generate(draft, 7).turns);
  });
});

test('a large table is worked on in slices, with progress that rises from 0 towards 1', () => {
  const draft = aDraft(someMembers(90), { turnCount: 60, required: FIVE_SLOTS });

  const progress = [...generateTable(draft, 1)];

  expect(progress.length).toBeGreaterThan(2);
  expect([0, ...progress, 1]).toEqual([0, ...progress, 1].sort((a, b) => a - b));
});
