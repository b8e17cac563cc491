import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';

function compareRiskPoints(first: RiskPoint, second: RiskPoint): number {
  return second.score - first.score || (first.name < second.name ? -1 : 1);
}

/** Highest score first. */
export function useActiveRiskPoints(): RiskPoint[] {
  const riskPoints = useStoredRecords('risk_point');
  return useMemo(
    () => riskPoints.filter(({ archivedAt }) => archivedAt === null).sort(compareRiskPoints),
    [riskPoints],
  );
}
