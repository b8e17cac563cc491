export type MaintenancePlanTables = Record<never, never>;
