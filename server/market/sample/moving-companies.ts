// Two companies that change by the minute, so that a newcomer sees a hedge age without waiting.
import { MINUTE_MS } from '@/common/dates';
import { listing, type SampleCompany } from './sample-companies';

const CLIMB_MINUTES = 20;
const MINUTES_BETWEEN_SPLITS = 5;

/** From $100 it gains $2 a minute, and then starts again. */
const climbing = (minute: number): SampleCompany => ({
  symbol: 'CLIMBS',
  name: 'Wishful Ladder Company',
  price: 100 + 2 * (minute % CLIMB_MINUTES),
  prevClose: 100,
  listing: listing(0.3, 2.5, { strikeRange: [0.4, 1.8] }),
  isFlatInPast: true,
});

/** It splits 2-for-1 twice, and then 1-for-4. Its strikes and its history split with it. */
function splitting(minute: number): SampleCompany {
  const ratio = 2 ** (Math.floor(minute / MINUTES_BETWEEN_SPLITS) % 3);
  return {
    symbol: 'HALVES',
    name: 'Fanciful Amoeba Farms',
    price: 240 / ratio,
    prevClose: 238 / ratio,
    listing: listing(0.3, 10 / ratio),
    isFlatInPast: true,
  };
}

export const movingCompaniesAt = (nowMs: number): SampleCompany[] =>
  [climbing, splitting].map((companyAt) => companyAt(Math.floor(nowMs / MINUTE_MS)));
