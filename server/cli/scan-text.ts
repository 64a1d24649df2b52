import { describePrices } from '@/common/wording/prices';
import type {
  EndDates,
  FollowUp,
  FoundWording,
  NoneWording,
  ScanChoice,
} from '@/common/wording/scan/scan-wording';

type Line = string | null | undefined | false;

/** A scan's wording laid out for a terminal, with options in place of the app's buttons. */
export function scanText(wording: FoundWording | NoneWording): string {
  const prices = describePrices(wording.stamp);
  const sections: Line[][] = [
    [wording.subject, prices.time, prices.warning],
    ...(wording.status === 'found' ? foundSections(wording) : noneSections(wording)),
  ];
  return sections
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

const foundSections = (found: FoundWording): Line[][] => [
  [found.alert],
  [found.outcome, found.givenUp],
  found.orders.flatMap((order) => [order.instruction, order.explanation]),
  found.facts.map(
    ({ label, value, detail }) => `${label}: ${value}${detail ? ` (${detail})` : ''}`,
  ),
  found.cautions.flatMap(({ text, remedy }) => [
    `- ${text}`,
    remedy && `  ${followUpText(remedy)}`,
  ]),
  endDateLines(found.endDates),
  [
    found.alternative?.text,
    found.alternative?.followUp && followUpText(found.alternative.followUp),
  ],
  [found.brokerOrder && `For your broker:\n${found.brokerOrder.replace(/^/gm, '  ')}`],
  found.smallPrint,
];

const noneSections = (none: NoneWording): Line[][] => [
  [none.heading, none.explanation, none.advice],
  [none.needsLowerCap && 'Try a lower cap with --cap.', ...none.followUps.map(followUpText)],
  endDateLines(none.endDates),
];

function endDateLines(endDates: EndDates | null): Line[] {
  if (!endDates) return [];
  const rows = endDates.dates.filter((date) => date.isHighlight);
  return [
    `${endDates.heading}:`,
    ...rows.map(
      ({ date, cost, costPerMonth, choice }) =>
        `  ${date.padEnd(12)}  ${cost}${costPerMonth ? ` (${costPerMonth})` : ''}`.padEnd(48) +
        `  --expiry ${choice.expiry}`,
    ),
  ];
}

const followUpText = ({ label, choice }: FollowUp): string => `${label}: ${optionsFor(choice)}`;

const optionsFor = ({
  thresholdPct,
  capPct,
  months,
  expiry,
  coverAll,
  split,
}: ScanChoice): string =>
  [
    `--threshold ${thresholdPct}`,
    capPct && `--cap ${capPct}`,
    months && `--months ${months}`,
    expiry && `--expiry ${expiry}`,
    coverAll && '--cover-all',
    split && '--split',
  ]
    .filter(Boolean)
    .join(' ');
