import type { ScanErrorCode } from '../api/scans';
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
      };
    case 'offline':
      return {
        heading: "You're offline",
        explanation: 'A scan needs a connection to get current prices.',
      };
    case 'unavailable':
      return {
        heading: 'Prices are unavailable',
        explanation:
          'The source of option prices is busy or not answering. Wait a minute, then try again.',
      };
  }
}
