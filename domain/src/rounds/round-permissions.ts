import type { Route } from '../routes/route-schema';
import { hasAnyRole } from '../users/user-roles';
import type { Actor } from '../users/user-schema';
import type { Round } from './round-schema';

/** A user who is removed from the route can still finish the round that they started. */
export function canRunRound(actor: Actor, round: Round, route: Route): boolean {
  return route.assigneeIds.includes(actor.id) || round.assigneeId === actor.id || hasAnyRole(actor, 'supervisor');
}
