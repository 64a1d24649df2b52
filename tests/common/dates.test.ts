import { expect, test } from 'vitest';
import { addMonths } from '@/common/dates';

test.each([
  ['2027-01-05', 24, '2029-01-05'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2027-12-31', 12, '2028-12-31'],
])('%s plus %d months is %s', (date, months, later) => expect(addMonths(date, months)).toBe(later));
