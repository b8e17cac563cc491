import { hasAnyRole } from '../users/user-roles';
import type { Actor } from '../users/user-schema';

export function canEditRiskPoints(actor: Actor): boolean {
  return hasAnyRole(actor, 'ehs', 'admin');
}
