import type { Certificate } from '../certificates/certificate-schema';
import { getCertificateStatus, getExpiryState, type CertificateStatus } from '../certificates/certificate-status';
import { ConflictError } from '../errors/domain-errors';
import type { Instant } from '../time/instant';
import type { LocalDate } from '../time/plant-time';
import {
  listGasBlockers,
  listInheritedGasBlockers,
  MAX_GAS_TEST_AGE_MINUTES,
  type GasBlocker,
} from './gas-test-status';
import { listJointPermits, type PermitGroup } from './permit-group';
import type { Permit, PermitState, PermitWorker } from './permit-schema';
import { isMeasureComplete } from './permit-status';

/** The inputs of a start that are not part of the permit. */
export interface StartFacts {
  now: Instant;
  /** The plant's date at `now`. */
  today: LocalDate;
  /** At least those of the workers. */
  certificates: readonly Certificate[];
  /** The permits' work orders that are verified or cancelled. */
  closedWorkOrderIds: readonly string[];
}

type Blocker =
  | GasBlocker
  | { code: 'measures_unchecked'; uncheckedCount: number }
  | { code: 'certificate_expired'; workerName: string; expiresOn: LocalDate }
  | { code: 'not_approved'; state: PermitState }
  | {
      code:
        | 'attendant_required'
        | 'release_required'
        | 'window_not_open'
        | 'window_ended'
        | 'work_order_closed'
        | 'briefing_unconfirmed';
    };

export type StartBlocker = Blocker & { permitId: string };

const BLOCKER_ORDER: Blocker['code'][] = [
  'gas_test_failed',
  'gas_test_missing',
  'gas_test_incomplete',
  'gas_test_stale',
  'measures_unchecked',
  'certificate_expired',
  'attendant_required',
  'not_approved',
  'release_required',
  'window_not_open',
  'window_ended',
  'work_order_closed',
  'briefing_unconfirmed',
];

/** Of a member's registered certificates and the date on the permit, the one that expires first decides. */
export function getWorkerCertificateStatus(
  { userId, certificateExpiresOn }: PermitWorker,
  { certificates, today }: Pick<StartFacts, 'certificates' | 'today'>,
): CertificateStatus {
  const registeredStatus: CertificateStatus = userId
    ? getCertificateStatus(certificates, userId, today)
    : { state: 'none', expiresOn: null };
  if (certificateExpiresOn === null) return registeredStatus;
  if (registeredStatus.expiresOn !== null && registeredStatus.expiresOn < certificateExpiresOn) return registeredStatus;
  return { state: getExpiryState(certificateExpiresOn, today), expiresOn: certificateExpiresOn };
}

// GB 30871-2022 4.9.
function listCertificateBlockers({ workers }: Permit, facts: StartFacts): Blocker[] {
  return workers.flatMap((worker): Blocker[] => {
    const { state, expiresOn } = getWorkerCertificateStatus(worker, facts);
    return state === 'expired' ? [{ code: 'certificate_expired', workerName: worker.name, expiresOn }] : [];
  });
}

function listPermitBlockers(permit: Permit, facts: StartFacts): Blocker[] {
  const { state, workOrderId } = permit;
  const blockers: Blocker[] = [...listGasBlockers(permit, facts.now), ...listCertificateBlockers(permit, facts)];
  const uncheckedCount = permit.measures.filter((measure) => !isMeasureComplete(measure)).length;
  if (uncheckedCount > 0) blockers.push({ code: 'measures_unchecked', uncheckedCount });
  if (permit.attendantId === null) blockers.push({ code: 'attendant_required' });
  if (state !== 'approved' && state !== 'suspended') blockers.push({ code: 'not_approved', state });
  if (permit.needsRelease) blockers.push({ code: 'release_required' });
  if (facts.now < permit.startAt) blockers.push({ code: 'window_not_open' });
  if (facts.now >= permit.endAt) blockers.push({ code: 'window_ended' });
  if (workOrderId && facts.closedWorkOrderIds.includes(workOrderId)) blockers.push({ code: 'work_order_closed' });
  return blockers;
}

function listInheritedBlockers({ permit, linkedPermit }: PermitGroup): StartBlocker[] {
  if (linkedPermit?.state !== 'closed') return [];
  return listInheritedGasBlockers(permit, linkedPermit).map((blocker) => ({ ...blocker, permitId: permit.id }));
}

/** Everything that prevents a start or a resumption, for both permits of a pair, gas first. */
export function listStartBlockers(group: PermitGroup, facts: StartFacts): StartBlocker[] {
  return listJointPermits(group)
    .flatMap((permit) => listPermitBlockers(permit, facts).map((blocker) => ({ ...blocker, permitId: permit.id })))
    .concat(listInheritedBlockers(group))
    .sort((first, second) => BLOCKER_ORDER.indexOf(first.code) - BLOCKER_ORDER.indexOf(second.code));
}

export function isGasBlocker({ code }: StartBlocker): boolean {
  return code.startsWith('gas_test_');
}

function describeBlocker(blocker: StartBlocker): string {
  switch (blocker.code) {
    case 'gas_test_failed':
      return blocker.failedReadings
        .map(({ gas, value, min, max, unit }) => `gas test: ${gas} ${value} is outside ${min} to ${max} ${unit}`)
        .join('; ');
    case 'gas_test_incomplete':
      return `gas test lacks ${blocker.missingGases.join(', ')}`;
    case 'gas_test_stale':
      return `gas test of ${blocker.sampledAt} precedes a failure or is older than ${MAX_GAS_TEST_AGE_MINUTES} min`;
    default:
      return blocker.code;
  }
}

/** The error has the first blocker's code, and every blocker in its `details`. */
export function assertNoBlockers(blockers: StartBlocker[]): void {
  if (blockers[0]) throw new ConflictError(blockers[0].code, blockers.map(describeBlocker).join('; '), blockers);
}
