export type HedgeTables = Record<never, never>;
