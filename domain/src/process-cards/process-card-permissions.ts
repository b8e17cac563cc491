import { hasAnyRole } from '../users/user-roles';
import type { Actor } from '../users/user-schema';

export function canEditProcessCards(actor: Actor): boolean {
  return hasAnyRole(actor, 'ehs', 'admin');
}
