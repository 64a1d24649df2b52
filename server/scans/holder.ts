import type { ScanKind } from '@/common/api/scans';
import { hedgeCalendarAt } from '@/common/hedge-calendar';
import { isStandard } from '../hedge/owned-legs';
import { liveLegsOf } from '../hedge/protection';
import { ApiError } from '../http/api-error';
import { type PositionRow, requireCheckedShares, sharesInDoubt } from '../positions/queries';
import { openHedgesOf } from '../protection/queries';
import type { Services } from '../services';
import { possibleReverseSplit, seenInMarket, watchOf } from '../share-checks/price-watch';
import { raiseShareCheck, reviewShares } from '../share-checks/review-shares';
import type { Holder } from './scan-record';

/** It costs no query or request: the row holds the legs, and the review uses the chain's quote. */
export function holderOf(services: Services, row: PositionRow, kind: ScanKind): Holder {
  const hedges = openHedgesOf(row);
  const calendar = hedgeCalendarAt(services.now());
  const liveLegs = liveLegsOf(hedges, calendar);
  if (kind === 'collar' && liveLegs.some((leg) => leg.type === 'call' && !isStandard(leg))) {
    throw new ApiError(
      'check_shares',
      'You have sold calls from before a split. Buy them back and close that hedge before a new collar.',
    );
  }
  return {
    userId: row.user_id,
    liveLegs,
    async vetQuote(quote) {
      const position = { row, hedges, seen: seenInMarket(quote, services.market) };
      await reviewShares(services, row.user_id, [position], calendar, 'action');
      requireCheckedShares(position.row);

      // After a reverse split, a collar's calls would be sold on shares that are gone.
      const check = kind === 'collar' && possibleReverseSplit(watchOf(position.row), position.seen);
      if (!check) return;
      await raiseShareCheck(services.db, position.row, check, calendar);
      throw sharesInDoubt(row.symbol);
    },
  };
}
