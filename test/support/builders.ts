import { toPerson, type Member } from '../../src/domain/member';
import { perRole, ROLES, type Role } from '../../src/domain/roles';
import { countEmptySlots, type RotationTable, type RuleSet } from '../../src/domain/table';

export const LONG_AGO = '2026-04-01T00:00:00.000Z';

/** A member who plays every role. Their id is their name, so tests can use either. */
export function aMember(name: string, changes: Partial<Member> = {}): Member {
  return {
    id: name,
    name,
    grade: 'E5',
    roles: ROLES,
    note: '',
    createdAt: LONG_AGO,
    updatedAt: LONG_AGO,
    ...changes,
  };
}

/** Members called M01, M02 and so on. */
export function someMembers(count: number, changes: Partial<Member> = {}): Member[] {
  return Array.from({ length: count }, (_, i) =>
    aMember(`M${String(i + 1).padStart(2, '0')}`, changes),
  );
}

/** Rules that forbid nothing until a test says so. */
export function someRules(changes: Partial<RuleSet> = {}): RuleSet {
  return {
    turnCount: 1,
    required: { bell: 1, drum: 0, largeDrum: 0 },
    minRest: 0,
    maxConsecutive: 10,
    memberIds: [],
    forbiddenPairs: [],
    ...changes,
  };
}

/** Who plays each role in one turn. Null is an empty slot. */
type LineUp = Partial<Record<Role, (string | null)[]>>;

type TableChanges = Partial<Omit<RotationTable, 'rules'>> & {
  rules?: Partial<RuleSet>;
  /** Defaults to everyone named in the line-ups. */
  members?: Member[];
};

/** `aTable([{ drum: ['Aoi'] }, { drum: ['Ben'] }])` is two turns of one drum. */
export function aTable(lineUps: LineUp[], changes: TableChanges = {}): RotationTable {
  const turns = lineUps.map((lineUp, index) => ({
    index,
    slots: ROLES.flatMap((role) => (lineUp[role] ?? []).map((memberId) => ({ role, memberId }))),
  }));
  const named = new Set(turns.flatMap((turn) => turn.slots.flatMap((slot) => slot.memberId ?? [])));
  const { members = [...named].map((name) => aMember(name)), rules, ...rest } = changes;
  return {
    id: rest.title ?? 'table',
    title: 'Summer festival',
    eventDate: null,
    rules: someRules({
      turnCount: turns.length,
      required: perRole((role) => lineUps[0][role]?.length ?? 0),
      memberIds: members.map((member) => member.id),
      ...rules,
    }),
    turns,
    memberSnapshot: members.map(toPerson),
    source: 'local',
    state: countEmptySlots(turns) > 0 ? 'partial' : 'generated',
    createdAt: LONG_AGO,
    updatedAt: LONG_AGO,
    ...rest,
  };
}
