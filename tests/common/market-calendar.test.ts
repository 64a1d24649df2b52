import { describe, expect, test } from 'vitest';
import { addDays, MINUTE_MS } from '@/common/dates';
import { isTradingDay, lastMarketClose, marketOpensAt, tooOldAt } from '@/common/market-calendar';
import { priceStamp } from '@/common/price-stamp';

const closedWeekdays = (year: number) =>
  Array.from({ length: 366 }, (_, day) => addDays(`${year}-01-01`, day))
    .filter((date) => date.startsWith(`${year}`) && new Date(date).getUTCDay() % 6 !== 0)
    .filter((date) => !isTradingDay(date))
    .map((date) => date.slice(5))
    .join(' ');

describe('trading days', () => {
  test.each([
    [2021, '01-01 01-18 02-15 04-02 05-31 07-05 09-06 11-25 12-24'],
    [2025, '01-01 01-09 01-20 02-17 04-18 05-26 06-19 07-04 09-01 11-27 12-25'],
    [2026, '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25'],
    [2027, '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24'],
    [2028, '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25'],
  ])('the weekdays closed in %i', (year, closed) => {
    expect(closedWeekdays(year)).toBe(closed);
  });

  test.each(['2008-03-21', '2038-04-23', '2049-04-16', '2076-04-17'])(
    'Good Friday is found in a year with an extreme Easter: %s',
    (date) => expect(isTradingDay(date)).toBe(false),
  );

  test('weekends are closed', () => {
    expect(['2027-01-09', '2027-01-10'].filter(isTradingDay)).toEqual([]);
  });
});

describe('market hours', () => {
  test.each([
    ['just before the open', '2027-01-06T09:29:59-05:00', '2027-01-06T09:30-05:00'],
    ['at the open', '2027-01-06T09:30-05:00', null],
    ['just before the close', '2027-01-06T15:59:59-05:00', null],
    ['at the close', '2027-01-06T16:00-05:00', '2027-01-07T09:30-05:00'],
    ['before a long weekend', '2027-01-15T20:00-05:00', '2027-01-19T09:30-05:00'],
    ['as the clocks go forward', '2027-03-13T12:00-05:00', '2027-03-15T09:30-04:00'],
    ['as the clocks go back', '2026-10-31T12:00-04:00', '2026-11-02T09:30-05:00'],
    ['in summer', '2027-07-14T09:30-04:00', null],
    ['on the morning of a half day', '2027-11-26T12:59-05:00', null],
    ['after Thanksgiving’s half day', '2027-11-26T13:00-05:00', '2027-11-29T09:30-05:00'],
    ['after July 3’s half day', '2028-07-03T13:00-04:00', '2028-07-05T09:30-04:00'],
    ['after Christmas Eve’s half day', '2026-12-24T13:00-05:00', '2026-12-28T09:30-05:00'],
    ['on the eve of a Saturday New Year', '2027-12-31T15:00-05:00', null],
    ['on a one-off closure', '2025-01-09T11:00-05:00', '2025-01-10T09:30-05:00'],
  ])('%s', (_, now, opens) => {
    expect(marketOpensAt(Date.parse(now))).toBe(opens && Date.parse(opens));
  });

  test('the last close before a weekend can be an early one', () => {
    expect(lastMarketClose(Date.parse('2027-11-28T12:00Z'))).toBe(Date.parse('2027-11-26T18:00Z'));
  });
});

describe('a price stamp', () => {
  const open = Date.parse('2027-01-06T16:00:00Z');

  test('is delayed only past 15 minutes', () => {
    expect(priceStamp('market', open - 15 * MINUTE_MS, open).delayed).toBe(false);
    expect(priceStamp('market', open - 15 * MINUTE_MS - 1, open).delayed).toBe(true);
  });

  test('outside market hours says when the market opens instead', () => {
    expect(priceStamp('market', open, Date.parse('2027-01-07T02:00:00Z'))).toEqual({
      source: 'market',
      asOf: '2027-01-06T16:00:00.000Z',
      delayed: false,
      marketOpensAt: '2027-01-07T14:30:00.000Z',
    });
  });
});

test.each([
  ['in a session', '2027-01-05T20:00:00Z', '2027-01-07T14:30:00Z'],
  ['before an open', '2027-01-05T14:29:00Z', '2027-01-06T14:30:00Z'],
  ['at an open', '2027-01-05T14:30:00Z', '2027-01-07T14:30:00Z'],
  ['on a Friday before a holiday', '2027-01-15T21:00:00Z', '2027-01-20T14:30:00Z'],
  ['on a Saturday', '2027-01-09T12:00:00Z', '2027-01-12T14:30:00Z'],
])('prices from %s are too old at the second open after them', (_when, asOf, tooOld) => {
  expect(tooOldAt(Date.parse(asOf))).toBe(Date.parse(tooOld));
});
