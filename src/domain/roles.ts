/** Every role, from the one that most members play to the scarcest. Screens show them in this order. */
export const ROLES = ['bell', 'drum', 'largeDrum'] as const;

export type Role = (typeof ROLES)[number];

export function perRole<T>(valueOf: (role: Role) => T): Record<Role, T> {
  const values = {} as Record<Role, T>;
  for (const role of ROLES) values[role] = valueOf(role);
  return values;
}

/** Each of `roles` once, in the order of `ROLES`. */
export function inRoleOrder(roles: readonly Role[]): Role[] {
  return ROLES.filter((role) => roles.includes(role));
}
