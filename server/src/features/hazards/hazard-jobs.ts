import { escalateHazard } from '@plant-safety/domain/hazards/hazard-transitions';
import type { PlantContext } from '../../database/transaction-context';
import { notifyHazardEscalated, notifyHazardOverdue } from './hazard-notifications';
import {
  listHazardsToEscalateForUpdate,
  listNewlyOverdueHazardsForUpdate,
  saveHazardTransition,
  updateHazardRow,
} from './hazard-repository';

export async function escalateMajorHazards(context: PlantContext): Promise<void> {
  const { transaction, now } = context;
  for (const hazard of await listHazardsToEscalateForUpdate(transaction, now)) {
    await saveHazardTransition(transaction, escalateHazard(hazard, context));
    await notifyHazardEscalated(context, hazard);
  }
}

export async function notifyOverdueHazards(context: PlantContext): Promise<void> {
  const { transaction, now } = context;
  for (const hazard of await listNewlyOverdueHazardsForUpdate(transaction, now)) {
    await updateHazardRow(transaction, { ...hazard, overdueNotifiedAt: now });
    await notifyHazardOverdue(context, hazard);
  }
}
