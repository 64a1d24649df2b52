export type PriceTables = Record<never, never>;
