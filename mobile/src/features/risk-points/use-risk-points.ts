import { countActiveRoutes } from '@plant-safety/domain/risk-points/risk-coverage';
import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';

/** Highest score first. */
export function compareRiskPoints(first: RiskPoint, second: RiskPoint): number {
  return second.score - first.score || (first.name < second.name ? -1 : 1);
}

export function useActiveRiskPoints(): RiskPoint[] {
  const riskPoints = useStoredRecords('risk_point');
  return useMemo(
    () => riskPoints.filter(({ archivedAt }) => archivedAt === null).sort(compareRiskPoints),
    [riskPoints],
  );
}

export function useActiveRouteCounts(): Map<string, number> {
  const routes = useStoredRecords('route');
  return useMemo(() => countActiveRoutes(routes), [routes]);
}
