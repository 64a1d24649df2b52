export type ShareCheckTables = Record<never, never>;
