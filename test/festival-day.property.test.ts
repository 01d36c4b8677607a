import fc from 'fast-check';
import { generateTable } from '../src/assigner/generate';
import { replanTable } from '../src/assigner/replan';
import { toReplanDraft, turnsAway, type Attendance } from '../src/domain/attendance';
import { changesBetween } from '../src/domain/changes';
import { addSlot, pinSlot, placeMember } from '../src/domain/edits';
import { awayIds, placementsOf } from '../src/domain/line-up';
import { finish } from '../src/domain/long-work';
import { ROLES } from '../src/domain/roles';
import type { RotationTable } from '../src/domain/table';
import { violationsOf } from '../src/domain/violations';
import { tableSchema } from '../src/formats/files/table-schema';
import { aMember, aTable } from './support/builders';

const NAMES = ['Aoi', 'Ben', 'Chie', 'Dai', 'Emi', 'Fumi', 'Gen', 'Hana'];
const TURN_COUNT = 6;
const SEEDED = { seed: 20270107, numRuns: 100 };

const name = fc.constantFrom(...NAMES);
const turn = fc.nat(TURN_COUNT - 1);
const address = fc.record({ turn, slot: fc.nat(2) });
const names = (minLength: number, maxLength: number) =>
  fc.subarray(NAMES, { minLength, maxLength });
const absence = fc
  .tuple(name, turn, turn)
  .map(([memberId, a, b]) => ({ memberId, from: Math.min(a, b), to: Math.max(a, b) }));

const anyMembers = fc.tuple(
  ...NAMES.map((id) =>
    fc.subarray([...ROLES], { minLength: 1 }).map((roles) => aMember(id, { roles })),
  ),
);

/** Six of the eight members in a generated table, with an added slot, an override and a pin. */
const anyStart = fc
  .record({
    members: anyMembers,
    rules: fc.record({
      minRest: fc.nat(2),
      absences: fc.array(absence, { maxLength: 4 }),
      forbiddenPairs: fc.array(
        names(2, 2).map(([a, b]) => [a, b] as const),
        { maxLength: 3 },
      ),
    }),
    extra: turn,
    override: fc.tuple(address, name),
    pin: address,
  })
  .map(({ members, rules, extra, override, pin }) => {
    const lineUps = Array(TURN_COUNT).fill({ bell: [null], drum: [null] });
    const { table } = finish(
      generateTable(aTable(lineUps, { members: members.slice(0, 6), rules }), 1),
    );
    return {
      members,
      table: pinSlot(placeMember(addSlot(table, extra, 'drum'), ...override), pin),
    };
  });

const anyEvent = fc.record({
  attendance: fc.record({
    kind: fc.constantFrom('left', 'arrived'),
    memberIds: names(1, 3),
    fromTurn: turn,
  }),
  deletedIds: names(0, 1),
});

type Replan = {
  before: RotationTable;
  after: RotationTable;
  attendance: Attendance;
  newcomerIds: string[];
  deletedIds: string[];
};

/** Runs `check` on each re-plan of many days on which people come, go and are deleted. */
function forEveryReplan(check: (replan: Replan) => void) {
  const property = fc.property(
    anyStart,
    fc.array(anyEvent, { minLength: 1, maxLength: 4 }),
    (start, events) => {
      let before = start.table;
      for (const { attendance, deletedIds } of events) {
        const members = start.members.filter(({ id }) => !deletedIds.includes(id));
        const { draft, newcomerIds } = toReplanDraft(before, attendance, { members, tables: [] });
        const after = finish(
          replanTable(draft, { fromTurn: attendance.fromTurn, newcomerIds }, 1),
        ).table;
        check({ before, after, attendance, newcomerIds, deletedIds });
        before = after;
      }
    },
  );
  fc.assert(property, SEEDED);
}

const placementsIn = ({ turns }: RotationTable) =>
  turns.flatMap(({ index, slots }) =>
    slots
      .filter(({ memberId }) => memberId)
      .map(({ role, memberId }) => `${index} ${role} ${memberId}`),
  );

test('a re-planned table can always be saved and shared', () => {
  forEveryReplan(({ after }) => expect(tableSchema.safeParse(after).success).toBe(true));
});

test('earlier turns never change', () => {
  forEveryReplan(({ before, after, attendance: { fromTurn } }) => {
    expect(after.turns.slice(0, fromTurn)).toEqual(before.turns.slice(0, fromTurn));
  });
});

test('who was away in earlier turns never changes', () => {
  forEveryReplan(({ before, after, attendance: { fromTurn } }) => {
    const earlier = (table: RotationTable) =>
      before.rules.memberIds.map((id) => turnsAway(table, id).filter((away) => away < fromTurn));
    expect(earlier(after)).toEqual(earlier(before));
  });
});

test('every slot stays, those added by hand too', () => {
  const slotsOf = ({ turns }: RotationTable) =>
    turns.map(({ slots }) => slots.map(({ role }) => role));
  forEveryReplan(({ before, after }) => expect(slotsOf(after)).toEqual(slotsOf(before)));
});

test('nobody who left or was deleted plays again', () => {
  forEveryReplan(({ after, attendance: { kind, memberIds, fromTurn }, deletedIds }) => {
    const gone = kind === 'left' ? [...memberIds, ...deletedIds] : deletedIds;
    const placements = gone.flatMap((id) => placementsOf(after, id));
    expect(placements.filter((placed) => placed.turn.index >= fromTurn)).toEqual([]);
  });
});

test('everyone who arrived is there for the chosen turn', () => {
  forEveryReplan(({ after: { rules }, attendance, newcomerIds }) => {
    const there = rules.memberIds.filter((id) => !awayIds(rules, attendance.fromTurn).has(id));
    expect(there).toEqual(expect.arrayContaining(newcomerIds));
  });
});

test('nobody is brought into a turn against a rule', () => {
  forEveryReplan(({ before, after }) => {
    const broughtIn = violationsOf(after).filter(
      (violation) =>
        !before.turns[violation.turn].slots.some(({ memberId }) => memberId === violation.memberId),
    );
    expect(broughtIn).toEqual([]);
  });
});

test('writing the listed changes on the old sheet gives the new table', () => {
  forEveryReplan(({ before, after }) => {
    const sheet = new Set(placementsIn(before));
    for (const {
      turn: { index },
      handovers,
    } of changesBetween(before, after)) {
      for (const { role, from, to } of handovers) {
        if (from) sheet.delete(`${index} ${role} ${from}`);
        if (to) sheet.add(`${index} ${role} ${to}`);
      }
    }
    expect(sheet).toEqual(new Set(placementsIn(after)));
  });
});
