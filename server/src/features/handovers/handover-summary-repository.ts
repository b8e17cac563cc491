import type { HandoverSummary } from '@plant-safety/domain/handovers/handover-schema';
import { getGraceEnd } from '@plant-safety/domain/handovers/handover-shifts';
import { getEffectiveState } from '@plant-safety/domain/permits/permit-status';
import type { Shift } from '@plant-safety/domain/plants/plant-shifts';
import { sql } from 'kysely';
import type { PlantContext } from '../../database/transaction-context';
import { listUnclosedPermits } from '../permits/permit-repository';
import { isLatestResult } from '../rounds/result-repository';

interface SummaryContext extends PlantContext {
  areaId: string;
  shift: Shift;
}

function listMajorHazards({ transaction, areaId }: SummaryContext): Promise<HandoverSummary['majorHazards']> {
  return transaction
    .selectFrom('hazards')
    .select(['id', 'number', 'title', 'state'])
    .where('closedAt', 'is', null)
    .where('areaId', '=', areaId)
    .where('grade', '=', 'major')
    .orderBy('createdAt')
    .execute();
}

async function listPermits({ transaction, areaId, now }: SummaryContext): Promise<HandoverSummary['unclosedPermits']> {
  const permits = await listUnclosedPermits(transaction, { areaId });
  return permits.map((permit) => {
    const { id, number, type, description } = permit;
    return { id, number, type, description, state: getEffectiveState(permit, now) };
  });
}

/** Adds the previous shift's results that arrived after its handover, which would otherwise be in no handover. */
async function listAbnormalResults({
  transaction,
  areaId,
  shift,
}: SummaryContext): Promise<HandoverSummary['abnormalResults']> {
  const previousHandover = await transaction
    .selectFrom('handovers')
    .select(['shiftStartAt', 'createdAt'])
    .where('areaId', '=', areaId)
    .where('shiftEndAt', '=', shift.startAt)
    .orderBy('createdAt', 'desc')
    .executeTakeFirst();
  return transaction
    .selectFrom('results')
    .select(['id', 'roundId', 'checkpointName', 'equipmentId', 'value', 'unit', 'min', 'max', 'at'])
    .where('abnormal', '=', true)
    .where('at', '>=', previousHandover?.shiftStartAt ?? shift.startAt)
    .where('at', '<', getGraceEnd(shift))
    .where(sql<boolean>`(at >= ${shift.startAt} or received_at > ${previousHandover?.createdAt ?? null})`)
    .where(sql<boolean>`(select area_id from rounds where rounds.id = round_id) = ${areaId}`)
    .where(isLatestResult)
    .orderBy('at')
    .orderBy('receiptIndex')
    .execute();
}

/** Includes an open round that is due by the end of the shift, because the outgoing crew leaves it unfinished. */
function listMissedRounds({
  transaction,
  areaId,
  shift,
  now,
}: SummaryContext): Promise<HandoverSummary['missedRounds']> {
  return transaction
    .selectFrom('rounds')
    .select(['id', 'routeName', 'dueAt'])
    .where('areaId', '=', areaId)
    .where('state', 'in', ['pending', 'in_progress', 'overdue'])
    .where('dueAt', '>', shift.startAt)
    .where('dueAt', '<=', shift.endAt)
    .where('opensAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('routeName')
    .execute();
}

function listEquipmentUnderRepair({
  transaction,
  areaId,
}: SummaryContext): Promise<HandoverSummary['equipmentUnderRepair']> {
  return transaction
    .selectFrom('equipment')
    .select(['id', 'tag', 'name'])
    .where('areaId', '=', areaId)
    .where('status', '=', 'under_repair')
    .where('archivedAt', 'is', null)
    .orderBy('tag')
    .execute();
}

export async function assembleSummary(context: SummaryContext): Promise<HandoverSummary> {
  return {
    majorHazards: await listMajorHazards(context),
    unclosedPermits: await listPermits(context),
    abnormalResults: await listAbnormalResults(context),
    missedRounds: await listMissedRounds(context),
    equipmentUnderRepair: await listEquipmentUnderRepair(context),
  };
}
