import { ConflictError, ForbiddenError } from '../errors/domain-errors';
import type { Actor } from '../users/user-schema';

/** `action` completes the sentence "user … is not allowed to". */
export function assertAllowed(isAllowed: boolean, actor: Actor, action: string): void {
  if (isAllowed) return;
  throw new ForbiddenError(`user ${actor.id} with roles [${actor.roles.join(', ')}] is not allowed to ${action}`);
}

export function assertState<State extends string>(
  record: { id: string; state: State },
  expectedStates: readonly NoInfer<State>[],
): void {
  if (expectedStates.includes(record.state)) return;
  throw new ConflictError(
    'invalid_state',
    `record ${record.id} has state ${record.state}, expected ${expectedStates.join(' or ')}`,
  );
}

export function assertCurrentVersion(record: { id: string; version: number }, expectedVersion?: number): void {
  if (expectedVersion === undefined || expectedVersion === record.version) return;
  throw new ConflictError(
    'stale_version',
    `record ${record.id} has version ${record.version}, expected ${expectedVersion}`,
  );
}
