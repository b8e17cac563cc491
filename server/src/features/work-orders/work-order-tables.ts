export type WorkOrderTables = Record<never, never>;
