import { isRetestPromptDue } from '@plant-safety/domain/permits/gas-test-status';
import { listCrewIds } from '@plant-safety/domain/permits/permit-status';
import { expirePermit } from '@plant-safety/domain/permits/permit-transitions';
import type { PlantContext } from '../../database/transaction-context';
import { notifyAboutPermit, notifyIfOccupied } from './permit-notifications';
import {
  listActiveConfinedSpacesForUpdate,
  listPermitsToExpireForUpdate,
  listPermitsToWarnForUpdate,
} from './permit-repository';
import { savePermit } from './permit-writes';

/** The permits of a pair have one `endAt`, so they expire in one transaction. */
export async function expirePermits(context: PlantContext): Promise<void> {
  for (const permit of await listPermitsToExpireForUpdate(context.transaction, context.now)) {
    await savePermit(context.transaction, permit, expirePermit(permit, context));
    if (permit.startedAt) await notifyAboutPermit(context, permit, 'expiredAfterStart', listCrewIds(permit));
    else await notifyAboutPermit(context, permit, 'expired', [permit.requesterId]);
    await notifyIfOccupied(context, permit);
  }
}

export async function warnExpiringPermits(context: PlantContext): Promise<void> {
  const { transaction, now } = context;
  for (const permit of await listPermitsToWarnForUpdate(transaction, now)) {
    await savePermit(transaction, permit, { ...permit, expiryWarnedAt: now });
    await notifyAboutPermit(context, permit, 'expiring', [permit.requesterId]);
  }
}

export async function promptGasRetests(context: PlantContext): Promise<void> {
  const { transaction, now } = context;
  for (const permit of await listActiveConfinedSpacesForUpdate(transaction)) {
    if (!isRetestPromptDue(permit, now)) continue;
    await savePermit(transaction, permit, { ...permit, retestPromptedAt: now });
    await notifyAboutPermit(context, permit, 'retestDue', [permit.requesterId, permit.attendantId]);
  }
}
