import fc from 'fast-check';
import { aMember, someRules } from '../../../test/support/builders';
import { peopleAmong } from '../../domain/member';
import { toPlayers } from '../../domain/players';
import { ROLES } from '../../domain/roles';
import { mayPlay } from '../../domain/rules';
import { diagnose } from './diagnose';
import { applyChange, findRemedies } from './remedies';

const IDS = ['A', 'B', 'C', 'D', 'E', 'F'];
const upTo = (max: number) => fc.integer({ min: 0, max });

/** Six members, of whom at least three take part, and a table small enough to try every way. */
const tinySetups = fc
  .record({
    skills: fc.tuple(...IDS.map(() => fc.subarray([...ROLES], { minLength: 1 }))),
    memberIds: fc.subarray(IDS, { minLength: 3 }),
    turnCount: fc.integer({ min: 1, max: 4 }),
    required: fc.record({ bell: upTo(1), drum: fc.constantFrom(1, 2), largeDrum: upTo(1) }),
    minRest: upTo(2),
    maxConsecutive: fc.integer({ min: 1, max: 3 }),
    forbiddenPairs: fc.array(fc.subarray(IDS, { minLength: 2, maxLength: 2 }), { maxLength: 7 }),
    absences: fc.array(
      fc
        .tuple(fc.constantFrom(...IDS), upTo(3), upTo(2))
        .map(([memberId, from, more]) => ({ memberId, from, to: from + more })),
      { maxLength: 2 },
    ),
  })
  .map(({ skills, ...rules }) => ({
    members: IDS.map((id, i) => aMember(id, { roles: skills[i] })),
    rules: someRules(rules),
  }));

/** Tries every table that breaks no rule. */
function canLeaveAtMost(gaps: number, members, rules): boolean {
  const players = [...toPlayers(peopleAmong(members, rules.memberIds), rules, []).values()];
  const roles = ROLES.flatMap((role) => new Array(rules.required[role]).fill(role));

  function fillFrom(slot: number, gapsLeft: number): boolean {
    if (gapsLeft < 0) return false;
    if (slot === roles.length * rules.turnCount) return true;
    const [turn, role] = [Math.floor(slot / roles.length), roles[slot % roles.length]];
    for (const player of players.filter((candidate) => mayPlay(candidate, turn, role, rules))) {
      player.roleIn[turn] = role;
      const done = fillFrom(slot + 1, gapsLeft);
      player.roleIn[turn] = null;
      if (done) return true;
    }
    return fillFrom(slot + 1, gapsLeft - 1);
  }
  return fillFrom(0, gaps);
}

function forTinySetups(check) {
  fc.assert(fc.property(tinySetups, check), { seed: 7, numRuns: 200 });
}

test('no table has fewer gaps than a warning says', () => {
  forTinySetups(({ members, rules }) => {
    const { leastEmpty } = diagnose(members, rules);
    fc.pre(leastEmpty > 0);
    expect(canLeaveAtMost(leastEmpty - 1, members, rules)).toBe(false);
  });
});

test('the pairs that are named rule out a full table by themselves', () => {
  forTinySetups(({ members, rules }) => {
    const forbiddenPairs = diagnose(members, rules).blockingPairs;
    fc.pre(forbiddenPairs.length > 0);
    expect(canLeaveAtMost(0, members, { ...rules, forbiddenPairs })).toBe(false);
  });
});

test('with nobody away, no warning means that a full table exists', () => {
  forTinySetups(({ members, rules: drawn }) => {
    const rules = { ...drawn, absences: [] };
    fc.pre(diagnose(members, rules).leastEmpty === 0);
    expect(canLeaveAtMost(0, members, rules)).toBe(true);
  });
});

test('each remedy lowers the warning to the figure that it gives', () => {
  forTinySetups(({ members, rules }) => {
    const remedies = findRemedies(members, rules);
    fc.pre(remedies.length > 0);
    for (const { change, leastEmpty } of remedies) {
      expect(leastEmpty).toBeLessThan(diagnose(members, rules).leastEmpty);
      expect(diagnose(members, applyChange(rules, change)).leastEmpty).toBe(leastEmpty);
    }
  });
});

test('with nobody away, a remedy that is said to be enough makes a full table possible', () => {
  forTinySetups(({ members, rules: drawn }) => {
    const rules = { ...drawn, absences: [] };
    const enough = findRemedies(members, rules).filter(({ leastEmpty }) => leastEmpty === 0);
    fc.pre(enough.length > 0);
    for (const { change } of enough) {
      expect(canLeaveAtMost(0, members, applyChange(rules, change))).toBe(true);
    }
  });
});
