/** Merges two sorted lists. Of equals, those of `first` come first. */
export function mergeSorted<Item>(
  first: readonly Item[],
  second: readonly Item[],
  isBefore: (a: Item, b: Item) => boolean,
): Item[] {
  const merged: Item[] = [];
  let at = 0;
  for (const item of first) {
    while (at < second.length && isBefore(second[at]!, item)) merged.push(second[at++]!);
    merged.push(item);
  }
  while (at < second.length) merged.push(second[at++]!);
  return merged;
}

/** Something to buy: what it costs, and what it gains towards a need. */
export interface Choice<Gain extends bigint | number = bigint> {
  cost: number;
  gain: Gain;
}

const isPreferred = (a: Choice<bigint | number>, b: Choice<bigint | number>): boolean =>
  a.cost < b.cost || (a.cost === b.cost && a.gain > b.gain);

/** Of two lists by rising cost, the items that gain more than every one that costs no more. */
export function mergeFrontiers<Item extends Choice<bigint | number>>(
  first: readonly Item[],
  second: readonly Item[],
): Item[] {
  const frontier: Item[] = [];
  let last: Item | undefined;
  for (const item of mergeSorted(first, second, isPreferred)) {
    if (!last || item.gain > last.gain) frontier.push((last = item));
  }
  return frontier;
}
