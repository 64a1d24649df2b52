import { MAX_CHAIN_BYTES, MAX_CHAIN_ROWS } from '@/common/limits';
import { optionRoot } from '@/common/symbol';
import { decodeText } from '@/server/files/decode-text';
import { isJson, readDataFile } from '@/server/files/read-data-file';
import { readStart } from '@/server/files/read-limited';
import { checkContractCount } from '../chain-values';
import type { Chain, MarketQuote } from '../market-data';
import { isSavedWith, ONE_CHAIN_MINUTES, withOlderPart } from './join-chains';
import { readJsonChain, readJsonQuote } from './json-chain';

const PREVIEW_BYTES = 2048;
const JSON_QUOTE = /^\s*\{[^{]*"quote"\s*:\s*(\{[^}]*\})/;

// The CSV library is slow to load, and a JSON file does not need it.
let cboeReader: Promise<typeof import('./cboe-chain')> | undefined;
const cboe = (): NonNullable<typeof cboeReader> => (cboeReader ??= import('./cboe-chain'));

/** A chain in our JSON format or Cboe's CSV. An error is one line that names the file and cause. */
export const readChainFile = (path: string): Promise<Chain> =>
  readDataFile(path, {
    maxBytes: MAX_CHAIN_BYTES,
    maxRows: MAX_CHAIN_ROWS,
    fromJson: readJsonChain,
    fromTable: async (text) => (await cboe()).readCboeChain(text),
  });

/** A file's quote from its first lines. Null if only the whole file can give it, or the fault. */
export async function previewQuote(path: string): Promise<MarketQuote | null> {
  try {
    const start = await decodeText(await readStart(path, PREVIEW_BYTES));
    return isJson(path, start)
      ? readJsonQuote(JSON.parse(JSON_QUOTE.exec(start)?.[1] ?? ''))
      : (await cboe()).previewCboeQuote(start);
  } catch {
    return null;
  }
}

/** One chain from the files that hold its parts. A file that does not belong is an error. */
export async function readChainFiles(paths: string[]): Promise<Chain> {
  const parts: { path: string; chain: Chain }[] = [];
  for (const path of paths) parts.push({ path, chain: await readChainFile(path) });
  const [newest, ...older] = parts.sort(
    ({ chain: a }, { chain: b }) =>
      b.quote.asOfMs - a.quote.asOfMs || b.contracts.length - a.contracts.length,
  );
  if (!newest) throw new Error('Name at least one chain file.');
  const { quote } = newest.chain;
  let joined = newest.chain;
  for (const { path, chain } of older) {
    if (optionRoot(chain.quote.symbol) !== optionRoot(quote.symbol)) {
      throw new Error(
        `${path} holds ${chain.quote.symbol}'s chain and ${newest.path} holds ${quote.symbol}'s. Give files of one symbol.`,
      );
    }
    if (!isSavedWith(quote, chain.quote)) {
      throw new Error(
        `${path} was saved over ${ONE_CHAIN_MINUTES} minutes before ${newest.path}, so their prices are not one chain. Save it again, or leave it out.`,
      );
    }
    joined = withOlderPart(joined, chain);
    checkContractCount(joined.contracts.length);
  }
  return joined;
}
