import * as z from 'zod';
import { THRESHOLD_PCT } from '../limits';
import {
  costBasisField,
  idField,
  instantField,
  sharesField,
  symbolField,
  thresholdField,
} from './fields';
import { monthsField } from './months';
import { quoteSchema } from './quotes';

export const positionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  symbol: z.string(),
  shares: z.number(),
  costBasis: z.number().nullable().describe('Dollars per share'),
  thresholdPct: z.number(),
  months: z.number().nullable().describe('How long the user likes a hedge to last'),
  createdAt: instantField,
  updatedAt: instantField,
  quote: quoteSchema.nullable(),
});
export type Position = z.infer<typeof positionSchema>;

// Requests are strict: a misspelt field would otherwise fall back on its default in silence.
export const newPositionSchema = z.strictObject({
  id: idField.optional(),
  symbol: symbolField,
  shares: sharesField,
  thresholdPct: thresholdField.default(THRESHOLD_PCT.default),
  costBasis: costBasisField.nullish(),
  months: monthsField.nullish(),
});

export const positionChangeSchema = z.strictObject({
  symbol: symbolField.optional(),
  shares: sharesField.optional(),
  thresholdPct: thresholdField.optional(),
  costBasis: costBasisField.nullish(),
  months: monthsField.nullish(),
});
export type PositionChange = z.infer<typeof positionChangeSchema>;
