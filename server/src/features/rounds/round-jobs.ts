import type { PlantContext } from '../../database/transaction-context';
import { listRoutesForUpdate } from '../routes/route-repository';
import { notifyRoundOverdue } from './round-notifications';
import { updateOverdueRounds } from './round-repository';
import { rescheduleRounds } from './round-scheduler';

export async function generateRounds(context: PlantContext): Promise<void> {
  await rescheduleRounds(context, await listRoutesForUpdate(context.transaction));
}

export async function markOverdueRounds(context: PlantContext): Promise<void> {
  for (const round of await updateOverdueRounds(context.transaction, context.now))
    await notifyRoundOverdue(context, round);
}
