import type { FoundScan } from '@/common/api/scans';
import {
  countOf,
  formatCount,
  formatDate,
  formatMoney,
  formatPercent,
  formatStrike,
} from '@/common/format';
import { callOf, coveredSharesOf } from '../scan/found-scan';
import { termOf } from '../scan/phrases';
import type { Cover, Fact } from '../scan/scan-wording';

/** `daysLeft` is null once the contracts have expired. */
export const factsOf = (scan: FoundScan, daysLeft: number | null): Fact[] => [
  costFact(scan),
  worstCaseFact(scan),
  ...boundFacts(scan),
  daysLeft === null
    ? { label: 'Protection ended', value: formatDate(scan.legs[0].expiry) }
    : { label: 'Protection ends', value: daysLeft === 0 ? 'today' : `in ${termOf(daysLeft)}` },
  { label: 'Shares left unhedged', value: formatCount(scan.unhedgedShares) },
];

function costFact({ kind, totalCost, costPct }: FoundScan): Fact {
  const costLabel = kind === 'collar' ? 'Net cost' : 'Cost';
  return {
    label: totalCost < 0 ? 'Net credit' : costLabel,
    value: formatMoney(Math.abs(totalCost)),
    detail: `${formatPercent(Math.abs(costPct))} of your position`,
  };
}

function worstCaseFact({ worstLoss, worstLossPct, unhedgedShares }: FoundScan): Fact {
  const percent = formatPercent(Math.abs(worstLossPct));
  return {
    ...(worstLoss < 0
      ? { label: 'Worst case', value: `a gain of ${percent}` }
      : { label: 'Worst-case loss', value: percent }),
    ...(unhedgedShares > 0 && { detail: 'on the protected shares' }),
  };
}

function boundFacts(scan: FoundScan): Fact[] {
  const call = callOf(scan);
  if (!call) return [];
  return [
    { label: 'Floor', value: `${formatStrike(scan.legs[0].strike)} a share` },
    { label: 'Ceiling', value: `${formatStrike(call.strike)} a share` },
  ];
}

export function coverOf(scan: FoundScan): Cover {
  const covered = coveredSharesOf(scan);
  const isWhole = scan.unhedgedShares === 0;
  return {
    protectedFraction: covered / scan.shares,
    protectedLabel: `${isWhole ? 'All ' : ''}${countOf(covered, 'share')} protected`,
    unprotectedLabel: isWhole ? null : `${formatCount(scan.unhedgedShares)} not protected`,
  };
}
