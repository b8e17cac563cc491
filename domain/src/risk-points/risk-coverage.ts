import { MAX_NAME_LENGTH } from '../records/field-schemas';
import { isRouteActive } from '../routes/route-schedule';
import type { CheckpointInput, Route } from '../routes/route-schema';
import { requiresControl } from './risk-level';
import type { RiskPoint } from './risk-point-schema';

export function hasRiskCheckpoint(route: Route, riskPointId: string): boolean {
  return route.checkpoints.some((checkpoint) => checkpoint.riskPointId === riskPointId);
}

/** The number of active routes that check each risk point id. */
export function countActiveRoutes(routes: readonly Route[]): Map<string, number> {
  const routeCounts = new Map<string, number>();
  for (const route of routes.filter(isRouteActive)) {
    const riskPointIds = new Set(route.checkpoints.flatMap(({ riskPointId }) => riskPointId ?? []));
    for (const id of riskPointIds) routeCounts.set(id, (routeCounts.get(id) ?? 0) + 1);
  }
  return routeCounts;
}

/** `routeCounts` is the result of `countActiveRoutes`. */
export function isUncovered(riskPoint: RiskPoint, routeCounts: Map<string, number>): boolean {
  return riskPoint.archivedAt === null && requiresControl(riskPoint.level) && !routeCounts.has(riskPoint.id);
}

/** Truncates a long measure without splitting a surrogate pair. */
function toCheckpointName(measure: string): string {
  if (measure.length <= MAX_NAME_LENGTH) return measure;
  return `${measure.slice(0, MAX_NAME_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function hasMeasureCheckpoint(route: Route, riskPointId: string, measure: string): boolean {
  const name = toCheckpointName(measure);
  return route.checkpoints.some((checkpoint) => checkpoint.riskPointId === riskPointId && checkpoint.name === name);
}

/** The route's checkpoints, then an OK / Abnormal checkpoint for each of `measures` that the route lacks. */
export function appendMeasureCheckpoints(
  route: Route,
  riskPointId: string,
  measures: string[],
  equipmentId: string | null,
): CheckpointInput[] {
  const addedCheckpoints = [...new Set(measures)]
    .filter((measure) => !hasMeasureCheckpoint(route, riskPointId, measure))
    .map((measure): CheckpointInput => ({
      name: toCheckpointName(measure),
      kind: 'boolean',
      riskPointId,
      equipmentId,
    }));
  return [...route.checkpoints, ...addedCheckpoints];
}
