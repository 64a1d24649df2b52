import { MAX_CHAIN_BYTES, MAX_CHAIN_ROWS } from '@/common/limits';
import { optionRoot } from '@/common/symbol';
import { readDataFile } from '@/server/files/read-data-file';
import { checkContractCount } from '../chain-values';
import type { Chain } from '../market-data';
import { isSavedWith, ONE_CHAIN_MINUTES, withOlderPart } from './join-chains';
import { readJsonChain } from './json-chain';

/** A chain in our JSON format or Cboe's CSV. An error is one line that names the file and cause. */
export const readChainFile = (path: string): Promise<Chain> =>
  readDataFile(path, {
    maxBytes: MAX_CHAIN_BYTES,
    maxRows: MAX_CHAIN_ROWS,
    fromJson: readJsonChain,
    // The CSV library is slow to load, and a JSON file does not need it.
    fromTable: async (text) => (await import('./cboe-chain')).readCboeChain(text),
  });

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
