export interface RiskPoint {
  id: string;
}
