import { expect, test } from 'vitest';
import { sharesField, symbolField } from '@/common/api/fields';
import { newYorkInstant, newYorkTime } from '@/common/dates';
import { formatInstant, formatMoney, formatPrice, formatStrike } from '@/common/format';
import { priceAtCap, valueOfShares } from '@/common/money';
import { formatOptionSymbol, parseOptionSymbol } from '@/common/symbol';
import { parseTypedNumber, typedNumber } from '@/common/typed-number';

test.each([
  ['1,000', 1000],
  ['1 250', 1250],
  [' $1,234.50 ', 1234.5],
  ['12,5', 12.5],
  ['20 %', 20],
  ['.5', 0.5],
  ['1,00,0', null],
  ['0,125', null],
  ['1e3', null],
  ['', null],
])('the typed number %j is %j', (typed, number) => {
  expect(parseTypedNumber(typed)).toBe(number);
});

test('a blank or unreadable field gets its rule’s message', () => {
  for (const typed of ['', 'many']) {
    expect(typedNumber(sharesField).safeParse(typed).error?.issues[0].message).toBe(
      'Enter the number of shares.',
    );
  }
});

test.each(['brk.b', 'BRK-B', 'BRK/B', ' $brk b '])('%j is BRK.B', (typed) => {
  expect(symbolField.parse(typed)).toBe('BRK.B');
});

test.each([
  ['^SPX', /index/],
  ['SPY251219P00450000', /option contract/],
  ['<b>', /symbol/],
])('%s is no position', (typed, message) => {
  expect(symbolField.safeParse(typed).error?.issues[0].message).toMatch(message);
});

test('an option symbol reads back, with a digit in its root or padding', () => {
  const parts = { root: 'AMD1', expiry: '2027-01-15', type: 'put', strike: 302.5 } as const;
  expect(formatOptionSymbol(parts)).toBe('AMD1270115P00302500');
  expect(parseOptionSymbol('AMD1270115P00302500')).toEqual(parts);
  expect(parseOptionSymbol('AMD1  270115P00302500')).toEqual(parts);
});

test.each([
  ['2027-01-06T05:00:00Z', '2027-01-06', 0],
  ['2027-03-14T07:00:00Z', '2027-03-14', 180],
  ['2027-07-07T03:59:00Z', '2027-07-06', 1439],
  ['2027-11-07T14:30:00Z', '2027-11-07', 570],
])('%s is %s, minute %i in New York', (instant, date, minuteOfDay) => {
  expect(newYorkTime(Date.parse(instant))).toEqual({ date, minuteOfDay });
  expect(newYorkInstant({ date, minuteOfDay })).toBe(Date.parse(instant));
});

test('money is exact where floating point is not', () => {
  expect(priceAtCap(1_000_000, 1000)).toBe(1_100_000);
  expect(valueOfShares(9_999_999, 999_999.9999)).toBe(9_999_998_999_000);
  expect(formatPrice(385.035)).toBe('$385.04');
});

test('figures are written as a statement writes them', () => {
  expect([16, 1020.5, -41_323_586.76].map(formatMoney)).toEqual([
    '$16',
    '$1,020.50',
    '−$41,323,586.76',
  ]);
  expect([310, 302.5, 0.125].map(formatStrike)).toEqual(['$310', '$302.50', '$0.125']);
  expect(formatInstant('2026-07-15T04:05:00Z')).toBe('Jul 15, 2026, 12:05 AM ET');
});
