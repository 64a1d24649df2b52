import { BENCHMARK_SYMBOL, type TrackRecord } from '@/common/api/top-names-record';
import type { CalendarDate } from '@/common/dates';
import { formatDate } from '@/common/format';
import {
  describeMarks,
  describeOrigin,
  describeSummary,
  formatReturn,
  NO_PROMISE,
} from '@/common/wording/top-names-record';
import { textTable } from '../text-table';
import type { Placing } from './placing';

/** The record for the terminal. The summary comes last, where a long table leaves it in view. */
export function recordText(record: TrackRecord): string {
  const rows = [...record.lists]
    .reverse()
    .map((list) => [
      list.listDate,
      list.startDate,
      list.endDate,
      formatReturn(list.returnPct),
      formatReturn(list.spyReturnPct),
      [!list.complete && 'Running', ...describeMarks(list)].filter(Boolean).join('; '),
    ]);
  const headings = ['List', 'Start', 'End', 'Return', BENCHMARK_SYMBOL, ''];
  const { sentences, details } = describeSummary(record.summary);
  return [
    ...(rows.length > 0 ? [...textTable([headings, ...rows], { alignRight: [3, 4] }), ''] : []),
    ...[describeOrigin(record), sentences.join(' '), ...details, NO_PROMISE].filter(Boolean),
  ].join('\n');
}

const closeOn = ({ startDate }: Placing): string => `the close of ${formatDate(startDate)}`;

/** What the record makes of a date's list, for the publisher who has just posted or withdrawn it. */
export function effectText(
  placings: Placing[],
  listDate: CalendarDate,
  lastClosed: CalendarDate,
): string {
  const decisive = placings.find(
    ({ place, version }) =>
      version.listDate === listDate && (place === 'counted' || place === 'superseded'),
  );
  if (!decisive) return 'No version of it stood at a close, so the record has no return for it.';

  const rivals = placings.filter((it) => it !== decisive && it.startDate === decisive.startDate);
  const datesOf = (place: Placing['place']): string =>
    rivals
      .filter((rival) => rival.place === place)
      .map(({ version }) => formatDate(version.listDate))
      .join(' and ');
  if (decisive.place === 'superseded') {
    return `It does not count in the record: the list of ${datesOf('counted')} also starts at ${closeOn(decisive)}, and is dated later.`;
  }
  if (decisive.startDate <= lastClosed) {
    return `The record keeps the version that stood at ${closeOn(decisive)}, whatever is replaced or withdrawn since.`;
  }
  const superseded = datesOf('superseded');
  return `In the record it starts at ${closeOn(decisive)}${superseded && `, in place of the list of ${superseded}`}.`;
}
