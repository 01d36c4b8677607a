import type { Role } from '../domain/roles';
import type { Strings } from './strings';

/** "Bell, Drum". */
export function roleList(roles: readonly Role[], { common }: Strings): string {
  return common.list(roles.map((role) => common.roles[role]));
}
