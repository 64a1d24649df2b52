import { MarketError } from './market-data';

export const timedOut = (): MarketError =>
  new MarketError('timeout', 'The price source took too long to answer.');

/** Stops waiting for work that carries on regardless. */
export function within<Result>(timeoutMs: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timedOut()), timeoutMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
