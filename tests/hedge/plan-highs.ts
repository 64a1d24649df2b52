import type { Choice } from '@/server/hedge/plan/merge';

const UNITS_PER_DOLLAR = 10_000;

/** The knapsack in the LP format that HiGHS reads, in dollars. */
export function knapsackModel(groups: Choice[][], need: bigint) {
  const sumOf = (amount: (choice: Choice) => number) =>
    groups
      .flatMap((choices, g) =>
        choices.map((choice, c) => `${amount(choice) / UNITS_PER_DOLLAR} x${g}_${c}`),
      )
      .join('\n + ');
  const names = groups.map((choices, g) => choices.map((_, c) => `x${g}_${c}`));
  return [
    `Minimize\n cost: ${sumOf(({ cost }) => cost)}`,
    `Subject To\n need: ${sumOf(({ gain }) => Number(gain))} >= ${Number(need) / UNITS_PER_DOLLAR}`,
    ...names.map((group, g) => ` one${g}: ${group.join(' + ')} = 1`),
    `Binary\n ${names.flat().join('\n ')}`,
    'End',
  ].join('\n');
}
