import type { Permit } from './permit-schema';

/** The permit that a command addresses, and the other permit of its pair. */
export interface PermitGroup {
  permit: Permit;
  linkedPermit: Permit | null;
}

export function listGroupPermits({ permit, linkedPermit }: PermitGroup): Permit[] {
  return linkedPermit ? [permit, linkedPermit] : [permit];
}

/** Omits linked hot work that is closed, after which the confined space continues alone. */
export function listJointPermits({ permit, linkedPermit }: PermitGroup): Permit[] {
  return linkedPermit && linkedPermit.state !== 'closed' ? [permit, linkedPermit] : [permit];
}

export function mapGroupPermits(
  { permit, linkedPermit }: PermitGroup,
  update: (permit: Permit) => Permit,
): PermitGroup {
  return { permit: update(permit), linkedPermit: linkedPermit && update(linkedPermit) };
}
