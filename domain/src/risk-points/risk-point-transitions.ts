import { ValidationError } from '../errors/domain-errors';
import type { ActionContext } from '../records/action-context';
import { assertNotArchived } from '../records/record-archival';
import { assertCurrentVersion } from '../records/record-assertions';
import { assessRisk } from './risk-level';
import { hasRequiredMeasures, type RiskPoint, type RiskPointInput, type RiskPointUpdate } from './risk-point-schema';

export function createRiskPoint(input: RiskPointInput, context: ActionContext & { plantId: string }): RiskPoint {
  return {
    ...input,
    ...assessRisk(input),
    id: input.id ?? context.commandId,
    plantId: context.plantId,
    equipmentIds: input.equipmentIds ?? [],
    ownerId: input.ownerId ?? context.actor.id,
    version: 1,
    archivedAt: null,
    createdAt: context.now,
  };
}

/** Returns the risk point's next version. */
export function reviseRiskPoint(previousRiskPoint: RiskPoint, input: RiskPointUpdate): RiskPoint {
  assertNotArchived(previousRiskPoint);
  assertCurrentVersion(previousRiskPoint, input.version);
  const fields = { ...previousRiskPoint, ...input, version: previousRiskPoint.version + 1 };
  const riskPoint = { ...fields, ...assessRisk(fields) };
  if (hasRequiredMeasures(riskPoint)) return riskPoint;
  throw new ValidationError('measure_required', `measures is empty at level ${riskPoint.level}`, 'measures');
}
