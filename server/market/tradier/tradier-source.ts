import { isWithin } from '../expiries';
import type { QuoteAnswer, VendorSource } from '../source';
import { fetchChain } from './chains';
import { tradierClient, tradierSpelling } from './client';
import { historyReply, quotesReply } from './replies';

const PRODUCTION_URL = 'https://api.tradier.com/v1';
/** Keeps the address under the 8 KB that web servers commonly accept. */
const SYMBOLS_PER_REQUEST = 500;

/** Today's market, from Tradier's brokerage API. */
export function tradierSource(token: string, url = PRODUCTION_URL): VendorSource {
  if (!/^[!-~]+$/.test(token)) {
    throw new Error('TRADIER_TOKEN holds a space or an odd character. Copy the token again.');
  }
  const access = { token, url: url.replace(/\/+$/, '') };
  return {
    kind: 'market',
    name: 'Tradier',
    identity: `${access.url} ${token}`,
    requestsPerMinute: 120,
    requestsPerChain: 32,

    async fetchQuotes(symbols, call) {
      const get = tradierClient(access, call);
      const answers = new Map<string, QuoteAnswer>();
      for (let start = 0; start < symbols.length; start += SYMBOLS_PER_REQUEST) {
        const batch = symbols.slice(start, start + SYMBOLS_PER_REQUEST).map(tradierSpelling);
        const fetched = await get('quotes', { symbols: batch.join() }, quotesReply);
        fetched.forEach((answer, symbol) => answers.set(symbol, answer));
      }
      return answers;
    },

    fetchChain: (symbol, wanted, call) =>
      fetchChain(tradierClient(access, call), symbol, wanted, call),

    async fetchCloses(symbol, range, call) {
      const { from: start, to: end } = range;
      const query = { symbol: tradierSpelling(symbol), interval: 'daily', start, end };
      const days = await tradierClient(access, call)('history', query, historyReply);
      return { closes: days.filter(({ date }) => isWithin(range, date)), isSplitAdjusted: true };
    },
  };
}
