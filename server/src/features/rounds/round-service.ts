import { getCaptureTime } from '@plant-safety/domain/records/action-context';
import type { ResultInput, Round, RoundSubmission, Trend } from '@plant-safety/domain/rounds/round-schema';
import { getLatestResults, isAmendment } from '@plant-safety/domain/rounds/round-status';
import * as transitions from '@plant-safety/domain/rounds/round-transitions';
import type { RequestContext } from '../../database/transaction-context';
import { getEquipment } from '../equipment/equipment-repository';
import { getRouteAtVersion } from '../routes/route-repository';
import { insertResult, listPreviousReadings, listTrends } from './result-repository';
import { notifyAbnormalResult } from './round-notifications';
import { getRoundForUpdate, updateRoundProgress } from './round-repository';

export async function recordResult(context: RequestContext, roundId: string, input: ResultInput): Promise<Round> {
  const { transaction, now } = context;
  const previousRound = await getRoundForUpdate(transaction, roundId);
  const route = await getRouteAtVersion(transaction, previousRound.routeId, input.routeVersion);
  const checkpoint = transitions.getCheckpoint(route, input.checkpointId);
  const previousReadings = await listPreviousReadings(transaction, checkpoint, roundId, getCaptureTime(input, now));

  const result = transitions.createResult(previousRound, input, { ...context, route }, previousReadings);
  const round = transitions.appendResult(previousRound, result);
  await insertResult(transaction, result);
  await updateRoundProgress(transaction, round);
  const earlierResult = getLatestResults(previousRound).get(checkpoint.id);
  if (result.abnormal && !isAmendment(result, earlierResult)) await notifyAbnormalResult(context, round, result);
  return round;
}

export async function submitRound(context: RequestContext, roundId: string, input: RoundSubmission): Promise<Round> {
  const { transaction } = context;
  const previousRound = await getRoundForUpdate(transaction, roundId);
  const route = await getRouteAtVersion(transaction, previousRound.routeId, input.routeVersion);
  const round = transitions.submitRound(previousRound, input, { ...context, route });
  await updateRoundProgress(transaction, round);
  return round;
}

export async function listEquipmentTrends(context: RequestContext, equipmentId: string): Promise<Trend[]> {
  const equipment = await getEquipment(context.transaction, equipmentId);
  return listTrends(context, 'equipmentId', [equipment.id]);
}
