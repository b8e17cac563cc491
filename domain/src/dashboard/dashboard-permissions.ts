import { hasAnyRole } from '../users/user-roles';
import type { Actor } from '../users/user-schema';

export function canReadDashboard(actor: Actor): boolean {
  return hasAnyRole(actor, 'supervisor', 'ehs', 'admin');
}
