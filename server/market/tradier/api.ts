import { QuotaExceededError, VendorError } from '../source';
import { checkKey, rateLimitIn, type VendorApi } from '../vendor/vendor-client';

export const tradierSpelling = (symbol: string): string => symbol.replaceAll('.', '/');

function refusalIn({ status }: Response, body: string): Error | undefined {
  const violation = /quota violation(?:\D*(\d{13}))?/i.exec(body);
  if (violation || status === 429) {
    return new QuotaExceededError(Number(violation?.[1]) || undefined);
  }
  if (status !== 401 && status !== 403) return undefined;
  return new VendorError(
    `Tradier refused the token (HTTP ${status}). Check TRADIER_TOKEN, and that TRADIER_URL is the sandbox's for a sandbox token and production's otherwise.`,
  );
}

/** Tradier's market data. The address includes /v1. */
export function tradierApi(token: string, url: string): VendorApi {
  checkKey('TRADIER_TOKEN', token);
  return {
    name: 'Tradier',
    url: `${url.replace(/\/+$/, '')}/markets`,
    urlSetting: 'TRADIER_URL',
    urlRule: 'ends in /v1',
    headers: { authorization: `Bearer ${token}`, accept: 'application/json' },
    secrets: [token],
    quotaIn: (headers) => ({
      allowed: rateLimitIn(headers, 'allowed'),
      available: rateLimitIn(headers, 'available'),
      resetsAtMs: rateLimitIn(headers, 'expiry'),
    }),
    refusalIn,
  };
}
