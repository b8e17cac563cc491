import { ForbiddenError } from '../errors/domain-errors';
import { hasAnyRole } from '../users/user-roles';
import type { Actor } from '../users/user-schema';

/** Covers ledgers, permits by period and labels. Every member can print a single permit or hazard. */
export function canExportRecords(actor: Actor): boolean {
  return hasAnyRole(actor, 'supervisor', 'ehs', 'admin');
}

export function assertCanExportRecords(actor: Actor): void {
  if (!canExportRecords(actor)) throw new ForbiddenError('an export requires the role supervisor, ehs or admin');
}
