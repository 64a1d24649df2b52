export const MODES = ['demo', 'production'] as const;

/** Each has a database of its own, because a demo accepts purchases that nobody paid for. */
export type Mode = (typeof MODES)[number];
