export type RiskPointTables = Record<never, never>;
