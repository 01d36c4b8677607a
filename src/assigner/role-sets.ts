import type { Player } from '../domain/players';
import { ROLES, type Role } from '../domain/roles';

/** Every set of roles, the empty one first, and each after all of its subsets. */
export const ROLE_SETS: readonly (readonly Role[])[] = ROLES.reduce<Role[][]>(
  (sets, role) => [...sets, ...sets.map((set) => [...set, role])],
  [[]],
);

export function playsAnyOf({ canPlay }: Pick<Player, 'canPlay'>, roles: readonly Role[]): boolean {
  return roles.some((role) => canPlay[role]);
}
