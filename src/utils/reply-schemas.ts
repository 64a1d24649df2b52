import * as z from 'zod';
import { positionSchema } from '@/common/api/positions';
import { quoteSchema } from '@/common/api/quotes';

// A later server may send values that this app does not know. Each of these schemas then gives up
// the smallest part that the rest stays true without.

/** A list without the items that cannot be read. */
export const readableItems = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> =>
  z.array(item.nullable().catch(null)).transform((items) => items.filter((read) => read !== null));

/** A price that cannot be labelled is not shown. */
export const quoteIfReadable = quoteSchema.nullable().catch(null);

export const positionReply = positionSchema.extend({ quote: quoteIfReadable });
