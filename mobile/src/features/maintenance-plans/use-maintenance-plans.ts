import { compareNextDueDates } from '@plant-safety/domain/maintenance-plans/maintenance-plan-schedule';
import type { MaintenancePlan } from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';

/** Earliest due date first. */
export function useEquipmentPlans(equipmentId: string): MaintenancePlan[] {
  const plans = useStoredRecords('maintenance_plan');
  return useMemo(
    () => plans.filter((plan) => plan.equipmentId === equipmentId).sort(compareNextDueDates),
    [plans, equipmentId],
  );
}

/** The due date of the equipment's next statutory inspection. It is in the past while that is overdue. */
export function useNextInspectionDate(equipmentId: string): LocalDate | null {
  return useEquipmentPlans(equipmentId).find((plan) => plan.kind === 'statutory')?.nextDueOn ?? null;
}
