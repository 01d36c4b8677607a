import fc from 'fast-check';
import { aMember, aTable } from '../../test/support/builders';
import { candidatesForSlot } from './candidates';
import { addedBreaches } from './edit-warnings';
import * as edits from './edits';
import { ROLES } from './roles';
import { swapPartnersFor } from './swap-partners';
import type { RotationTable, SlotAddress } from './table';
import { violationsOf } from './violations';

const NAMES = ['Aoi', 'Ben', 'Chie', 'Dai', 'Emi', 'Fumi'];
const TURN_COUNT = 5;
const SEEDED = { seed: 20270107, numRuns: 300 };

const name = fc.constantFrom(...NAMES);
const turn = fc.nat(TURN_COUNT - 1);
const address = fc.record({ turn, slot: fc.nat(3) });

const lineUp = fc
  .shuffledSubarray([...NAMES, null, null], { minLength: 3, maxLength: 3 })
  .map(([first, second, third]) => ({ bell: [first, second], drum: [third] }));

const anyTable = fc
  .record({
    lineUps: fc.array(lineUp, { minLength: TURN_COUNT, maxLength: TURN_COUNT }),
    members: fc.tuple(
      ...NAMES.map((id) =>
        fc.subarray([...ROLES], { minLength: 1 }).map((roles) => aMember(id, { roles })),
      ),
    ),
    rules: fc.record({
      minRest: fc.nat(2),
      maxConsecutive: fc.integer({ min: 1, max: 3 }),
      forbiddenPairs: fc.array(
        fc.tuple(name, name).filter(([a, b]) => a !== b),
        { maxLength: 2 },
      ),
      absences: fc.array(fc.record({ memberId: name, from: fc.constant(0), to: turn }), {
        maxLength: 2,
      }),
    }),
  })
  .map(({ lineUps, members, rules }) => aTable(lineUps, { members, rules }));

const anyEdit = fc.oneof(
  fc.tuple(fc.constant('placeMember'), address, name),
  fc.tuple(fc.constant('swapSlots'), address, address),
  fc.tuple(fc.constant('addSlot'), turn, fc.constantFrom(...ROLES)),
  fc.tuple(fc.constantFrom('clearSlot', 'removeSlot', 'pinSlot', 'unpinSlot'), address),
);

const editedTable = fc
  .tuple(anyTable, fc.array(anyEdit, { maxLength: 30, size: 'max' }))
  .map(([table, steps]) =>
    steps.reduce((current, [edit, ...inputs]) => edits[edit](current, ...inputs), table),
  );

const allSlots = (table: RotationTable) => table.turns.flatMap(({ slots }) => slots);
const occupants = (table: RotationTable) => allSlots(table).map((slot) => slot.memberId);
const violationsAt = (table: RotationTable, at: SlotAddress) =>
  violationsOf(table)
    .filter((violation) => violation.turn === at.turn && violation.slot === at.slot)
    .map(({ memberId, rule }) => ({ memberId, rule }));

describe('after any run of edits', () => {
  const always = (check: (table: RotationTable) => void) =>
    fc.assert(fc.property(editedTable, check), SEEDED);

  test('nobody holds two slots in a turn', () => {
    always((table) => {
      for (const { slots } of table.turns) {
        const ids = slots.flatMap((slot) => slot.memberId ?? []);
        expect(new Set(ids).size).toBe(ids.length);
      }
    });
  });

  test('every turn still has the slots that the rules ask for', () => {
    always((table) => {
      for (const { slots } of table.turns) {
        for (const role of ROLES) {
          const count = slots.filter((slot) => slot.role === role).length;
          expect(count).toBeGreaterThanOrEqual(table.rules.required[role]);
        }
      }
    });
  });

  test('no empty slot is pinned', () => {
    always((table) => {
      expect(allSlots(table).filter((slot) => slot.pinned && !slot.memberId)).toEqual([]);
    });
  });
});

describe('for any slot', () => {
  const always = (check: (table: RotationTable, at: SlotAddress) => void) =>
    fc.assert(fc.property(anyTable, address, check), SEEDED);

  test("a candidate's reasons are the markers that the slot gets when they are picked", () => {
    always((table, at) => {
      for (const { id, broken } of candidatesForSlot(table, at).filter(({ inTurn }) => !inTurn)) {
        const markers = violationsAt(edits.placeMember(table, at, id), at);
        expect(markers.map(({ rule }) => rule)).toEqual(broken);
      }
    });
  });

  test('picking from outside the turn warns exactly when the candidate has a reason', () => {
    always((table, at) => {
      for (const { id, broken } of candidatesForSlot(table, at).filter(({ inTurn }) => !inTurn)) {
        const breaches = addedBreaches(table, edits.placeMember(table, at, id));
        expect(breaches.length > 0).toBe(broken.length > 0);
      }
    });
  });

  test("a swap partner's objections are the markers that the two slots get", () => {
    always((table, at) => {
      for (const partner of swapPartnersFor(table, at)) {
        const swapped = edits.swapSlots(table, at, partner.at);
        const markers = [...violationsAt(swapped, partner.at), ...violationsAt(swapped, at)];
        expect(markers).toEqual(partner.objections);
      }
    });
  });

  test('every swap on offer can be made', () => {
    always((table, at) => {
      for (const partner of swapPartnersFor(table, at)) {
        const swapped = edits.swapSlots(table, at, partner.at);
        expect(edits.slotAt(swapped, at)?.memberId).toBe(partner.memberId);
      }
    });
  });

  test('a swap leaves everyone with as many turns as before', () => {
    always((table, at) => {
      for (const partner of swapPartnersFor(table, at)) {
        const swapped = edits.swapSlots(table, at, partner.at);
        expect(occupants(swapped).sort()).toEqual(occupants(table).sort());
      }
    });
  });
});
