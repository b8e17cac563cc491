import type { Result } from '@plant-safety/domain/rounds/round-schema';
import { formatResultValue } from '@plant-safety/locales/reading-formatter';
import { createTimeFormatter } from '@plant-safety/locales/time-formatter';
import type { Transaction } from '../../database/tables';
import type { PlantContext } from '../../database/transaction-context';
import { listAreaSupervisorIds, notifyUsers } from '../notifications/notification-service';
import { getPlant } from '../plants/plant-repository';
import type { RoundRow } from './round-repository';

async function hasOpenHazard(transaction: Transaction, checkpointId: string): Promise<boolean> {
  const hazard = await transaction
    .selectFrom('hazards')
    .select('id')
    .where('closedAt', 'is', null)
    .where('checkpointId', '=', checkpointId)
    .limit(1)
    .executeTakeFirst();
  return hazard !== undefined;
}

export async function notifyAbnormalResult(context: PlantContext, round: RoundRow, result: Result): Promise<void> {
  if (await hasOpenHazard(context.transaction, result.checkpointId)) return;
  await notifyUsers(context, await listAreaSupervisorIds(context, round.areaId), {
    recordType: 'round',
    recordId: round.id,
    getText: (t) => ({
      title: t('rounds.notifications.abnormal', { route: round.routeName }),
      body: `${result.checkpointName} · ${formatResultValue(result, t)}`,
    }),
  });
}

export async function notifyRoundOverdue(context: PlantContext, round: RoundRow): Promise<void> {
  const { timeZone } = await getPlant(context.transaction, context.plantId);
  const supervisorIds = await listAreaSupervisorIds(context, round.areaId);
  await notifyUsers(context, [...supervisorIds, round.assigneeId], {
    recordType: 'round',
    recordId: round.id,
    getText(t) {
      const time = createTimeFormatter(t, timeZone, context.now).formatShortDateTime(round.dueAt);
      return { title: t('rounds.notifications.overdue'), body: `${round.routeName} · ${t('rounds.due', { time })}` };
    },
  });
}
