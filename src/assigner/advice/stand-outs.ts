import { ROLES, type Role } from '../../domain/roles';
import { mostTurns } from '../../domain/rules';
import { standsOut, type MemberStatistics } from '../../domain/statistics';
import { sumOf } from '../../domain/sum';
import type { RotationTable } from '../../domain/table';
import { playsAnyOf, ROLE_SETS } from '../role-sets';

export type StandOutReason =
  | { kind: 'fewPlayers' | 'fewSlots'; roles: readonly Role[]; players: number; slots: number }
  | { kind: 'pinned' | 'needsRest' | 'playedElsewhere' | 'othersAreLimited' };

/** Members whose skills force them, between them, over or under their fair shares. */
type SkillGroup = {
  members: Set<MemberStatistics>;
  forcedDeviation: number;
  reason: StandOutReason;
};

/**
 * Why each member who stands out has to, by member id.
 * The reasons hold only for a table that is proven to be the fairest.
 */
export function explainStandOuts(
  table: RotationTable,
  members: readonly MemberStatistics[],
): Map<string, StandOutReason> {
  const standOuts = members.filter(standsOut);
  if (standOuts.length === 0) return new Map();

  const groups = ROLE_SETS.flatMap((roles) => skillGroups(roles, members)).sort(
    (a, b) => Math.abs(b.forcedDeviation) - Math.abs(a.forcedDeviation),
  );
  const pins = table.turns.flatMap((turn) => turn.slots.filter((slot) => slot.pinned));

  function reasonFor(member: MemberStatistics): StandOutReason {
    const { player, played, deviation } = member;
    const pinned = pins.filter((slot) => slot.memberId === player.id).length;
    if (deviation > 0 && played === 0) return { kind: 'playedElsewhere' };
    if (deviation > 0 && played === pinned) return { kind: 'pinned' };
    if (deviation < 0 && played >= mostTurns(player, table.rules)) return { kind: 'needsRest' };
    return (
      groups.find((group) => accountsFor(group, member))?.reason ?? { kind: 'othersAreLimited' }
    );
  }

  return new Map(standOuts.map((member) => [member.player.id, reasonFor(member)]));
}

/**
 * Those who play any of `roles` must fill all of their slots, and those who play nothing else can
 * have no more than those slots.
 */
function skillGroups(roles: readonly Role[], everyone: readonly MemberStatistics[]): SkillGroup[] {
  const otherRoles = ROLES.filter((role) => !roles.includes(role));
  const slots = sumOf(everyone, ({ byRole }) => sumOf(roles, (role) => byRole[role]));

  function toGroup(kind: 'fewPlayers' | 'fewSlots', members: MemberStatistics[]): SkillGroup {
    const fairSlots = sumOf(members, ({ played, deviation }) => played - deviation);
    return {
      members: new Set(members),
      forcedDeviation: (slots - fairSlots) / Math.max(1, members.length),
      reason: { kind, roles, players: members.length, slots },
    };
  }

  const able = toGroup(
    'fewPlayers',
    everyone.filter(({ player }) => playsAnyOf(player, roles)),
  );
  const confined = toGroup(
    'fewSlots',
    everyone.filter(({ player }) => !playsAnyOf(player, otherRoles)),
  );
  return [
    ...(able.forcedDeviation > 0 ? [able] : []),
    ...(confined.forcedDeviation < 0 ? [confined] : []),
  ];
}

/** Turns are whole, so a member can be up to one turn further out than their group's average. */
function accountsFor({ members, forcedDeviation }: SkillGroup, member: MemberStatistics): boolean {
  return (
    members.has(member) &&
    Math.sign(forcedDeviation) === Math.sign(member.deviation) &&
    Math.abs(member.deviation) < Math.abs(forcedDeviation) + 1
  );
}
