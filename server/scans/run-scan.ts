import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { TOO_FEW_SHARES } from '@/common/api/errors';
import type { Scan, ScanRequest } from '@/common/api/scans';
import { canBeHedged } from '@/common/limits';
import { toPercent } from '@/common/money';
import type { Db } from '../db/tables';
import { requireEntitlement } from '../entitlements/require-entitlement';
import { ApiError } from '../http/api-error';
import { getPosition, requireCheckedShares } from '../positions/queries';
import type { Services } from '../services';
import { checkDailyLimit } from './daily-limit';
import { holderOf } from './holder';
import { getScan, insertScan, isScanStored } from './queries';
import { scanMarket } from './scan-record';
import { termsOf, toScan } from './scan-report';

/** Scans a user's position and stores the result. A repeated id gives the scan stored under it. */
export async function runScan(
  services: Services,
  scansPerDay: number,
  userId: string,
  request: ScanRequest,
): Promise<Scan> {
  const { db, market, now } = services;
  if (request.id && (await isScanStored(db, request.id)))
    return repeatOf(db, userId, request.id, request);

  const position = await getPosition(db, userId, request.positionId);
  const { id: positionId, symbol, shares, threshold_bp } = position;
  requireCheckedShares(position);
  if (!canBeHedged(shares)) throw new ApiError('too_few_shares', TOO_FEW_SHARES);
  if (request.kind === 'collar') await requireEntitlement(services, userId, 'collars');
  const limit = { userId, scansPerDay, nowMs: now() };
  await checkDailyLimit(db, limit);

  const terms = termsOf({ symbol, shares, thresholdPct: toPercent(threshold_bp) }, request);
  const record = await scanMarket(market, terms, now, holderOf(services, position, request.kind));
  const scan = {
    id: request.id ?? randomUUID(),
    positionId,
    saved: false,
    hedgeVersion: position.hedge_version,
    splitCount: position.split_count,
    ...record,
  };
  const isWaiting = record.result.status === 'error' && record.result.retryAfterSeconds !== null;
  if (isWaiting || (await insertScan(db, scan, limit))) return toScan(scan);
  // The repeat arrived while the first request was still waiting for prices.
  return repeatOf(db, userId, scan.id, request);
}

/** Answering a different question with the earlier scan would be a wrong result. */
async function repeatOf(db: Db, userId: string, id: string, request: ScanRequest): Promise<Scan> {
  const earlier = await getScan(db, userId, id);
  const asked = { positionId: request.positionId, ...termsOf(earlier, request) };
  if (isDeepStrictEqual(earlier, { ...earlier, ...asked })) return earlier;
  throw new ApiError('id_in_use', 'This id belongs to a different scan. Send a new one.');
}
