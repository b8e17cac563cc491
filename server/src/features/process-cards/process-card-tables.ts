export type ProcessCardTables = Record<never, never>;
