import { useCallback, useMemo, useState } from 'react';
import type { WayName } from '@/common/api/plans';
import type { WayWording } from '@/common/wording/plan/plan-wording';

export interface Ticks {
  /** The positions whose orders can be recorded, and those of them that are ticked. */
  openIds: string[];
  tickedIds: Set<string>;
  toggle: (positionId: string) => void;
  set: (positionIds: string[]) => void;
}

/** The orders that the user has marked as bought. Each way keeps its own. */
export function useTicks(way: WayWording): Ticks {
  const { name } = way;
  const [byWay, setByWay] = useState<Record<WayName, string[]>>({ together: [], each: [] });
  const openIds = useMemo(
    () =>
      (way.status === 'found' ? way.accounts : [])
        .flatMap(({ positions }) => positions)
        .flatMap(({ order, positionId }) => (order === 'open' ? positionId : [])),
    [way],
  );
  const toggle = useCallback(
    (id: string) =>
      setByWay((ticks) => {
        const ids = ticks[name];
        return {
          ...ticks,
          [name]: ids.includes(id) ? ids.filter((it) => it !== id) : [...ids, id],
        };
      }),
    [name],
  );
  const marked = new Set(byWay[name]);
  return {
    openIds,
    tickedIds: new Set(openIds.filter((id) => marked.has(id))),
    toggle,
    set: (ids) => setByWay((ticks) => ({ ...ticks, [name]: ids })),
  };
}
