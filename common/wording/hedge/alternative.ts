import type { FoundScan } from '@/common/api/scans';
import { formatMoney, formatPercent } from '@/common/format';
import { choiceOf, lossInDollars } from '../scan/phrases';
import type { Alternative } from '../scan/scan-wording';

const MIN_SAVING = { dollars: 10, percent: 2 };

export const alternativeTo = (scan: FoundScan): Alternative | null =>
  scan.kind === 'collar' ? putAlone(scan) : twoStrikes(scan);

function putAlone(scan: FoundScan): Alternative {
  const heading = 'Without a cap';
  if (scan.putAloneCost === null) {
    const threshold = formatPercent(scan.thresholdPct);
    return { heading, text: `There is no optimal put alone for this date at ${threshold}.` };
  }
  return {
    heading,
    text: `A put alone for this date costs ${formatMoney(scan.putAloneCost)}.`,
    followUp: {
      label: 'See the put alone',
      choice: choiceOf(scan, { kind: 'put', capPct: null, expiry: scan.legs[0].expiry }),
    },
  };
}

function twoStrikes(scan: FoundScan): Alternative | null {
  const { totalCost, splitCost, worstLoss, splitWorstLoss } = scan;
  if (splitCost === null || splitWorstLoss === null) return null;
  const costCents = Math.round(totalCost * 100);
  const savedCents = costCents - Math.round(splitCost * 100);
  const isWorthOffering =
    savedCents >= MIN_SAVING.dollars * 100 && savedCents * 100 >= costCents * MIN_SAVING.percent;
  if (!isWorthOffering) return null;

  const saving = formatMoney(savedCents / 100);
  return {
    heading: 'Pay less',
    text:
      `Two strikes instead of one save ${saving}. In return, the most you can lose goes from ` +
      `${lossInDollars(worstLoss)} to ${lossInDollars(splitWorstLoss)}, still within ${formatPercent(scan.thresholdPct)}.`,
    followUp: {
      label: `Pay ${saving} less`,
      choice: choiceOf(scan, { split: true, expiry: scan.legs[0].expiry }),
    },
  };
}
