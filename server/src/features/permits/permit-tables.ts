export type PermitTables = Record<never, never>;
