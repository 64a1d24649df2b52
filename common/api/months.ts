import * as z from 'zod';
import { MONTHS } from '../limits';

const message = `The period must be a whole number of months, from ${MONTHS.min} to ${MONTHS.max}.`;

export const monthsField = z
  .number(message)
  .min(MONTHS.min, { error: message, abort: true })
  .max(MONTHS.max, { error: message, abort: true })
  .int(message);
