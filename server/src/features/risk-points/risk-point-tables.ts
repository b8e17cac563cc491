import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';

export interface RiskPointTables {
  riskPoints: Omit<RiskPoint, 'equipmentIds'>;
  riskPointEquipment: { riskPointId: string; equipmentId: string; equipmentIndex: number };
}
