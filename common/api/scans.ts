import * as z from 'zod';
import { SCAN_PAGE_SIZE } from '../limits';
import { capField, dateField, idField, instantField, thresholdField } from './fields';
import { priceStampSchema } from './quotes';
import { conflictIn } from './scan-conflicts';

const scanKindSchema = z.enum(['put', 'collar']);
export type ScanKind = z.infer<typeof scanKindSchema>;

const legSchema = z.object({
  side: z.enum(['buy', 'sell']),
  type: z.enum(['put', 'call']),
  strike: z.number(),
  expiry: z.string(),
  price: z.number().describe('Per share: the ask of a put, the bid of a call'),
  contracts: z.number(),
  optionSymbol: z.string(),
  thinMarket: z.boolean().describe('Nobody holds the contract, or its bid and ask are far apart'),
});
export type HedgeLeg = z.infer<typeof legSchema>;

const expiryResultSchema = z.object({
  expiry: z.string(),
  days: z.number(),
  totalCost: z.number(),
  costPct: z.number(),
  worstLossPct: z.number(),
});
export type ExpiryResult = z.infer<typeof expiryResultSchema>;

const noneReasonSchema = z.enum([
  'no_prices',
  'no_call_to_sell',
  'none_qualifies',
  'costs_more_than_it_protects',
]);
export type NoneReason = z.infer<typeof noneReasonSchema>;

const scanErrorCodeSchema = z.enum(['timeout', 'no_chain', 'offline', 'unavailable']);
export type ScanErrorCode = z.infer<typeof scanErrorCodeSchema>;

const figure = z.number().nullable();

/** What the engine works out. A figure that does not apply to the status is null. */
const scanOutcomeSchema = z.object({
  status: z.enum(['found', 'none', 'error']),
  legs: z.array(legSchema),
  totalCost: figure.describe('Dollars; negative for a credit'),
  costPct: figure.describe("Of the whole position's value"),
  worstLoss: figure.describe('Dollars on the covered shares, cost included; negative for a gain'),
  worstLossPct: figure,
  wholePositionLossPct: figure.describe('The same with the unhedged shares falling to zero'),
  unhedgedShares: figure,
  bestGain: figure.describe('Collar: the most that the covered shares can gain, cost included'),
  putAloneCost: figure.describe('Collar: the cheapest put for the same date, if one is a result'),
  splitCost: figure.describe('Plain put: the total over two strikes of this expiry'),
  splitWorstLoss: figure.describe('Plain put: worstLoss over those two strikes'),
  byExpiry: z.array(expiryResultSchema),
  expiriesWithoutHedge: z.array(z.string()),
  noneReason: noneReasonSchema.nullable(),
  suggestedThresholdPct: figure,
});
export type ScanOutcome = z.infer<typeof scanOutcomeSchema>;

/** What was asked, with every default filled in. */
const scanTermsSchema = z.object({
  symbol: z.string(),
  shares: z.number(),
  kind: scanKindSchema,
  thresholdPct: z.number(),
  capPct: figure,
  expiry: z.string().nullable().describe('The expiry that the request named'),
  coverAll: z.boolean(),
  split: z.boolean(),
});
export type ScanTerms = z.infer<typeof scanTermsSchema>;

/** A finished scan. The price and its stamp are null when it ended in an error. */
const scanReportSchema = z.object({
  ...scanTermsSchema.shape,
  ...scanOutcomeSchema.shape,
  errorCode: scanErrorCodeSchema.nullable(),
  spot: figure,
  ...priceStampSchema.shape,
  asOf: instantField.nullable(),
  createdAt: instantField,
});
export type ScanReport = z.infer<typeof scanReportSchema>;

export const scanSchema = z.object({
  id: z.string(),
  positionId: z.string(),
  ...scanReportSchema.shape,
  saved: z.boolean(),
});
export type Scan = z.infer<typeof scanSchema>;

export const scanRequestSchema = z
  .strictObject({
    id: idField.optional(),
    positionId: idField,
    kind: scanKindSchema,
    thresholdPct: thresholdField.nullish(),
    capPct: capField.nullish(),
    expiry: dateField.nullish(),
    coverAll: z.boolean().optional(),
    split: z.boolean().optional(),
  })
  .superRefine((request, context) => {
    const message = conflictIn(request);
    if (message) context.addIssue({ code: 'custom', message });
  });
export type ScanRequest = z.infer<typeof scanRequestSchema>;

export const scanHistoryQuery = z.object({
  before: z
    .union([idField, instantField], "Give a scan's id or an ISO time.")
    .optional()
    .describe('The id of the last scan on the page before, or an ISO time'),
  limit: z.coerce.number().int().min(1).max(SCAN_PAGE_SIZE.max).default(SCAN_PAGE_SIZE.default),
  saved: z.stringbool().optional().describe('Only saved scans, or only the others'),
});
export type ScanHistoryQuery = z.infer<typeof scanHistoryQuery>;

export const scanChangeSchema = z.strictObject({ saved: z.boolean() });
