import * as z from 'zod';
import { priceSourceSchema } from './quotes';

export const healthSchema = z.object({
  status: z.literal('ok'),
  demo: z.boolean(),
  codesInTerminal: z.boolean().describe('Sign-in codes are printed by the server, not mailed'),
  priceSource: priceSourceSchema,
});
