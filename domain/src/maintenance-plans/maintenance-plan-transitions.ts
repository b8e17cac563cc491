import type { ActionContext } from '../records/action-context';
import { assertNotArchived } from '../records/record-archival';
import { assertCurrentVersion } from '../records/record-assertions';
import { getLeadDays } from './maintenance-plan-schedule';
import type { MaintenancePlan, MaintenancePlanInput, MaintenancePlanUpdate } from './maintenance-plan-schema';

export function createMaintenancePlan(
  input: MaintenancePlanInput,
  context: ActionContext & { plantId: string },
): MaintenancePlan {
  const { id = context.commandId, kind = 'preventive', description = '', intervalDays } = input;
  return {
    ...input,
    id,
    plantId: context.plantId,
    kind,
    description,
    leadDays: getLeadDays({ kind, intervalDays }),
    version: 1,
    archivedAt: null,
    createdAt: context.now,
  };
}

/** Returns the plan's next version. */
export function reviseMaintenancePlan(plan: MaintenancePlan, input: MaintenancePlanUpdate): MaintenancePlan {
  assertNotArchived(plan);
  assertCurrentVersion(plan, input.version);
  const fields = { ...plan, ...input };
  return { ...fields, leadDays: getLeadDays(fields), version: plan.version + 1 };
}
