import type * as z from 'zod';
import { QuotaExceededError, type VendorCall, VendorError } from '../source';
import { getText } from '../vendor/get-text';

export interface TradierAccess {
  token: string;
  /** Includes /v1. */
  url: string;
}

export type TradierGet = <Reply>(
  route: string,
  query: Record<string, string>,
  schema: z.ZodType<Reply>,
) => Promise<Reply>;

const LONGEST_EXCERPT = 120;

export const tradierSpelling = (symbol: string): string => symbol.replaceAll('.', '/');

const unreachable = (cause: string): string =>
  `Tradier could not be reached (${cause}). Check TRADIER_URL, this server's connection and Tradier's status page.`;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function faultIn(status: number, body: string, issue: z.core.$ZodIssue | undefined): Error {
  const violation = /quota violation(?:\D*(\d{13}))?/i.exec(body);
  if (violation || status === 429)
    return new QuotaExceededError(Number(violation?.[1]) || undefined);
  if (status === 401 || status === 403) {
    return new VendorError(
      `Tradier refused the token (HTTP ${status}). Check TRADIER_TOKEN, and that TRADIER_URL is the sandbox's for a sandbox token and production's otherwise.`,
    );
  }
  const excerpt = JSON.stringify(body.slice(0, LONGEST_EXCERPT));
  if (status >= 500) {
    const advice = `Tradier failed with HTTP ${status}: ${excerpt}. If it lasts, see Tradier's status page.`;
    return new VendorError(advice, true);
  }
  const flaw = issue?.path.length ? `${issue.path.join('.')}: ${issue.message}` : excerpt;
  return new VendorError(
    `Tradier's reply could not be used (HTTP ${status}, ${flaw}). Check that TRADIER_URL ends in /v1 and that no proxy alters replies.`,
  );
}

/** Tradier's market data over HTTP, for one fetch. No error shows the token. */
export function tradierClient({ token, url }: TradierAccess, call: VendorCall): TradierGet {
  const headers = { authorization: `Bearer ${token}`, accept: 'application/json' };
  return (route, query, schema) =>
    call.request(async (signal) => {
      const address = `${url}/markets/${route}?${new URLSearchParams(query)}`;
      const { response, body } = await getText(address, { headers, signal }, unreachable);
      const limit = (name: string): number =>
        parseInt(response.headers.get(`x-ratelimit-${name}`) ?? '', 10);
      call.reportQuota({
        allowed: limit('allowed'),
        available: limit('available'),
        resetsAtMs: limit('expiry'),
      });
      const parsed = response.ok ? schema.safeParse(parseJson(body)) : undefined;
      if (parsed?.success) return parsed.data;
      throw faultIn(response.status, body.replaceAll(token, '[token]'), parsed?.error.issues[0]);
    });
}
