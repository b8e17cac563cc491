import type { Route } from '../routes/route-schema';
import { hasAnyRole, selectAreaSupervisors } from '../users/user-roles';
import type { Actor, User } from '../users/user-schema';
import type { Round } from './round-schema';

/** A user who is removed from the route can still finish the round that they started. */
export function canRunRound(actor: Actor, round: Round, route: Route): boolean {
  return route.assigneeIds.includes(actor.id) || round.assigneeId === actor.id || hasAnyRole(actor, 'supervisor');
}

/** The users who are expected to run the route: its assignees, else the supervisors of its area. */
export function listInspectorIds(route: Route, users: readonly User[]): string[] {
  if (route.assigneeIds.length > 0) return route.assigneeIds;
  return selectAreaSupervisors(users, route.areaId)
    .filter((user) => hasAnyRole(user, 'supervisor'))
    .map(({ id }) => id);
}
