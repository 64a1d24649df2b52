import { expect, test } from 'vitest';
import { scanOf, smallChain } from '../market/support';

test('a chain whose listed expiries all came without prices has no prices, and names them', () => {
  const empty = smallChain('ABC', 0);
  expect(scanOf({ ...empty, expiriesWithoutPrices: ['2027-01-15'] })).toMatchObject({
    noneReason: 'no_prices',
    priceProblem: 'unquoted',
    expiriesWithoutPrices: ['2027-01-15'],
  });
  expect(scanOf(empty)).toMatchObject({ errorCode: 'no_chain' });
});
