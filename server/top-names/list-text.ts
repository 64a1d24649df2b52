import type { TopName } from '@/common/api/top-names';
import { formatInstant, formatPrice } from '@/common/format';
import { describePrices } from '@/common/wording/prices';
import { describeMove, describeProtection, postedStampOf } from '@/common/wording/top-names';
import type { ListRow } from './list-store';
import { type DatedNames, withMoves } from './posted-list';

/** A list for the terminal. The name comes last, so that its length upsets no other column. */
export function listText(list: DatedNames, previous: DatedNames | undefined): string {
  const items = withMoves(list, previous);
  const column = (cellOf: (item: TopName) => string, pad: 'padStart' | 'padEnd'): string[] => {
    const cells = items.map(cellOf);
    const width = Math.max(...cells.map((cell) => cell.length));
    return cells.map((cell) => cell[pad](width));
  };
  const columns = [
    column(({ rank }) => String(rank), 'padStart'),
    column(({ symbol }) => symbol, 'padEnd'),
    column((item) => describeMove(item) ?? '', 'padEnd'),
    column(({ posted }) => formatPrice(posted.price), 'padStart'),
    column(({ posted }) => describeProtection(posted.protection), 'padEnd'),
  ];
  const lines = items.map(({ name }, row) =>
    [...columns.map((cells) => cells[row]), name].filter(Boolean).join('  '),
  );

  const { warning, time } = describePrices(postedStampOf(items)!);
  return [...lines, '', warning ? `${time}. ${warning}.` : `${time}.`].join('\n');
}

const timeOf = (instantMs: number): string => formatInstant(new Date(instantMs).toISOString());

/** "Posted Jan 5, 2027, 8:00 AM ET, replaced Jan 5, 2027, 8:10 AM ET." */
export const recordText = ({ posted_at, status, ended_at }: ListRow): string =>
  `Posted ${timeOf(posted_at)}${ended_at === null ? '' : `, ${status} ${timeOf(ended_at)}`}.`;
