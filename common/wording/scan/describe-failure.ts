import type { ScanErrorCode } from '@/common/api/scans';
import type { Failure } from './scan-wording';

/** Also for a scan that never reached the server, and so has no record. */
export function describeFailure(code: ScanErrorCode, symbol: string): Failure {
  switch (code) {
    case 'timeout':
      return {
        heading: 'The scan took too long',
        explanation: 'Option prices did not arrive in time.',
      };
    case 'no_chain':
      return {
        heading: 'No options found',
        explanation: `The price source lists no standard options on ${symbol}. Not every stock or ETF has them.`,
        remedy: 'edit',
      };
    case 'offline':
      return {
        heading: 'No connection',
        explanation:
          'The app is offline or cannot reach its server, and a scan needs current prices.',
      };
    case 'unavailable':
      return {
        heading: 'Prices are unavailable',
        explanation:
          'The source of option prices is busy or not answering. Wait a minute, then try again.',
      };
  }
}

/** For a scan that the server turned down, with the reason that it gave. */
export const describeRefusal = (reason: string, remedy?: Failure['remedy']): Failure => ({
  heading: 'The scan did not run',
  explanation: reason,
  remedy,
});
