import type { Person } from './member';
import { perRole, type Role } from './roles';
import type { RuleSet, Turn } from './table';

/** One member's row of a table, laid out so that a rule can answer without searching. */
export type Player = {
  readonly id: string;
  readonly canPlay: Readonly<Record<Role, boolean>>;
  /** By turn. */
  readonly awayIn: boolean[];
  /** By turn: the role played, or null. */
  readonly roleIn: (Role | null)[];
  readonly keptApartFrom: Player[];
};

/** Fresh rows for `people`, by id, with the placements of `turns` filled in. */
export function toPlayers(
  people: readonly Pick<Person, 'id' | 'roles'>[],
  rules: RuleSet,
  turns: readonly Turn[],
): Map<string, Player> {
  // On Hermes, copying an array is several times quicker than filling one.
  const neverAway = new Array<boolean>(rules.turnCount).fill(false);
  const noRoles = new Array<Role | null>(rules.turnCount).fill(null);
  const players = new Map<string, Player>();
  for (const { id, roles } of people) {
    players.set(id, {
      id,
      canPlay: perRole((role) => roles.includes(role)),
      awayIn: neverAway.slice(),
      roleIn: noRoles.slice(),
      keptApartFrom: [],
    });
  }
  for (const { memberId, from, to } of rules.absences ?? []) {
    players.get(memberId)?.awayIn.fill(true, from, to + 1);
  }
  for (const pair of rules.forbiddenPairs) {
    const [first, second] = pair.map((id) => players.get(id));
    if (!first || !second || first === second || first.keptApartFrom.includes(second)) continue;
    first.keptApartFrom.push(second);
    second.keptApartFrom.push(first);
  }
  for (const { index, slots } of turns) {
    for (const { role, memberId } of slots) {
      const player = memberId === null ? undefined : players.get(memberId);
      if (player) player.roleIn[index] = role;
    }
  }
  return players;
}
