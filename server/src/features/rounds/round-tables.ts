export type RoundTables = Record<never, never>;
