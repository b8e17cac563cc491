import type { Actor, Role, User } from './user-schema';

export function hasAnyRole(actor: Actor, ...roles: Role[]): boolean {
  return roles.some((role) => actor.roles.includes(role));
}

export function canAdministerPlant(actor: Actor): boolean {
  return hasAnyRole(actor, 'admin');
}

export function coversArea(user: Pick<User, 'areaIds'>, areaId: string): boolean {
  return user.areaIds.length === 0 || user.areaIds.includes(areaId);
}

export function filterUsersByRole(users: readonly User[], ...roles: Role[]): User[] {
  return users.filter((user) => user.active && hasAnyRole(user, ...roles));
}

/** The recipients of an area's alerts: its supervisors, else all supervisors, else the admins. */
export function selectAreaSupervisors(users: readonly User[], areaId: string): User[] {
  const supervisors = filterUsersByRole(users, 'supervisor');
  const areaSupervisors = supervisors.filter((supervisor) => coversArea(supervisor, areaId));
  if (areaSupervisors.length > 0) return areaSupervisors;
  return supervisors.length > 0 ? supervisors : filterUsersByRole(users, 'admin');
}
