import { randomUUID } from 'node:crypto';
import { TOO_FEW_SHARES } from '../../common/api/errors';
import type { Scan, ScanRequest } from '../../common/api/scans';
import { SHARES_PER_CONTRACT } from '../../common/limits';
import { toPercent } from '../../common/money';
import { requireEntitlement } from '../entitlements/require-entitlement';
import { ApiError } from '../http/api-error';
import { getPosition } from '../positions/queries';
import type { Services } from '../services';
import { getScan, insertScan } from './queries';
import { scanMarket, termsOf } from './scan-report';

/** Scans a user's position and stores the result. A repeated id gives the scan stored under it. */
export async function runScan(
  services: Services,
  userId: string,
  request: ScanRequest,
): Promise<Scan> {
  const { db, market, now } = services;
  const {
    id: positionId,
    symbol,
    shares,
    threshold_bp,
  } = await getPosition(db, userId, request.positionId);
  if (shares < SHARES_PER_CONTRACT) throw new ApiError('too_few_shares', TOO_FEW_SHARES);
  if (request.kind === 'collar') await requireEntitlement(services, userId, 'collars');

  const terms = termsOf({ symbol, shares, thresholdPct: toPercent(threshold_bp) }, request);
  const report = await scanMarket(market, terms, now, userId);
  const scan = { id: request.id ?? randomUUID(), positionId, ...report, saved: false };
  if (await insertScan(db, scan)) return scan;

  // Answering a different question with the earlier scan would be a wrong result.
  const earlier = await getScan(db, userId, scan.id);
  if (earlier.positionId !== positionId || !answers(earlier, request)) {
    throw new ApiError('id_in_use', 'This id belongs to a different scan. Send a new one.');
  }
  return earlier;
}

function answers(scan: Scan, request: ScanRequest): boolean {
  const asked = termsOf(scan, request);
  return (Object.keys(asked) as (keyof typeof asked)[]).every((term) => asked[term] === scan[term]);
}
