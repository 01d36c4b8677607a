import fc from 'fast-check';
import { createBoard } from '../../src/assigner/board';
import { enter } from '../../src/assigner/steps';
import { carryPins } from '../../src/domain/pins';
import { perRole, ROLES, type Role } from '../../src/domain/roles';
import type { RotationTable, RuleSet } from '../../src/domain/table';
import type { Member } from '../../src/domain/member';
import { sumOf } from '../../src/domain/sum';
import { aMember, aTable } from './builders';

/** A table of empty slots, as Rule setup would hand it to the assigner. */
export function aDraft(
  members: Member[],
  rules: Pick<RuleSet, 'turnCount' | 'required'> & Partial<RuleSet>,
) {
  const emptyTurn = perRole((role) => new Array(rules.required[role]).fill(null));
  return aTable(new Array(rules.turnCount).fill(emptyTurn), { members, rules });
}

/** `membersWhoPlay('b bd l')` is M0 on bell, M1 on bell and drum, and M2 on large drum. */
export function membersWhoPlay(initials: string): Member[] {
  return initials
    .split(' ')
    .map((skills, index) =>
      aMember(`M${index}`, { roles: ROLES.filter((role) => skills.includes(role[0])) }),
    );
}

/** A board on which every placement of the line-ups is free to move. */
export function aBoard(
  skills: string,
  lineUps: Partial<Record<Role, string[]>>[],
  rules?: Partial<RuleSet>,
) {
  const members = membersWhoPlay(skills);
  const board = createBoard(aDraft(members, aTable(lineUps, { members, rules }).rules), 1);
  for (const section of board.sections) {
    const ids = lineUps[section.turn]?.[section.role] ?? [];
    for (const musician of board.musicians) {
      if (ids.includes(musician.id)) enter(board, musician, section);
    }
  }
  return board;
}

function withPins(draft: RotationTable, pins: { turn: number; role: Role; memberId: string }[]) {
  const pinned = pins.map(({ turn, ...slot }) => ({
    index: turn,
    slots: [{ ...slot, pinned: true }],
  }));
  return { ...draft, turns: carryPins({ ...draft, turns: pinned }, draft.turns).turns };
}

const anId = fc.constantFrom('M0', 'M1', 'M2', 'M3', 'M4');
const aTurn = fc.nat(3);
const anAbsence = fc
  .tuple(anId, aTurn, fc.nat(2))
  .map(([memberId, from, more]) => ({ memberId, from, to: from + more }));
const aTally = fc.record({
  memberId: anId,
  played: fc.nat(3),
  present: fc.integer({ min: 3, max: 5 }),
});
const aPin = fc.record({ turn: aTurn, role: fc.constantFrom(...ROLES), memberId: anId });

/** Small enough to try every table. Its pins are placed without regard to the rules. */
export const tinyDrafts: fc.Arbitrary<RotationTable> = fc
  .record({
    skills: fc.array(fc.constantFrom('b', 'd', 'l', 'bd', 'dl', 'bdl'), {
      minLength: 2,
      maxLength: 5,
    }),
    turnCount: fc.integer({ min: 1, max: 4 }),
    required: fc.constantFrom(
      { bell: 1, drum: 1, largeDrum: 0 },
      { bell: 0, drum: 2, largeDrum: 0 },
      { bell: 0, drum: 2, largeDrum: 1 },
      { bell: 1, drum: 1, largeDrum: 1 },
    ),
    minRest: fc.nat(2),
    maxConsecutive: fc.integer({ min: 1, max: 3 }),
    forbiddenPairs: fc.array(
      fc.tuple(anId, anId).filter(([a, b]) => a !== b),
      { maxLength: 4 },
    ),
    absences: fc.array(anAbsence, { maxLength: 2 }),
    tallies: fc.array(aTally, { maxLength: 3 }),
    pins: fc.uniqueArray(aPin, { maxLength: 3, selector: ({ turn, memberId }) => turn + memberId }),
  })
  .filter(({ turnCount, required }) => turnCount * sumOf(ROLES, (role) => required[role]) <= 9)
  .map(({ skills, tallies, pins, ...rules }) => {
    const balanceWith = [{ tableId: 'day one', title: 'Day one', tallies }];
    return withPins(aDraft(membersWhoPlay(skills.join(' ')), { ...rules, balanceWith }), pins);
  });

export function forTinyDrafts(check: (draft: RotationTable, seed: number) => void): void {
  fc.assert(fc.property(tinyDrafts, fc.nat(), check), { seed: 1, numRuns: 80, unbiased: true });
}
