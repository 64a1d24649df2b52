import { MAX_CHAIN_BYTES } from '@/common/limits';
import { optionRoot } from '@/common/symbol';
import { decodeText } from '@/server/files/decode-text';
import { readLimited } from '@/server/files/read-limited';
import type { Chain } from '../market-data';
import { isSavedWith, joinChains, newestFirst, ONE_CHAIN_MINUTES } from './join-chains';
import { parseJsonChain } from './json-chain';

async function parseChain(path: string, text: string): Promise<Chain> {
  if (!/\S/.test(text)) throw new Error('The file is empty.');
  if (/\.json$/i.test(path) || /^\s*\{/.test(text)) return parseJsonChain(text);
  // The CSV and date libraries are slow to load, and a JSON file needs neither.
  const { parseCboeChain } = await import('./cboe-chain');
  return parseCboeChain(text);
}

/** A chain in our JSON format or Cboe's CSV. An error is one line that names the file and cause. */
export async function readChainFile(path: string): Promise<Chain> {
  const bytes = await readLimited(path, MAX_CHAIN_BYTES);
  try {
    return await parseChain(path, decodeText(bytes));
  } catch (cause) {
    const oneLine = (cause as Error).message.replace(/[\s\p{Cc}]+/gu, ' ');
    throw new Error(`${path}: ${oneLine}`, { cause });
  }
}

/** One chain from the files that hold its parts. A file that does not belong is an error. */
export async function readChainFiles(paths: string[]): Promise<Chain> {
  const parts: (Chain & { path: string })[] = [];
  for (const path of paths) parts.push({ ...(await readChainFile(path)), path });
  const [newest] = parts.sort(newestFirst);
  for (const { path, quote } of parts) {
    if (optionRoot(quote.symbol) !== optionRoot(newest!.quote.symbol)) {
      throw new Error(
        `${path} holds ${quote.symbol}'s chain and ${newest!.path} holds ${newest!.quote.symbol}'s. Give files of one symbol.`,
      );
    }
    if (!isSavedWith(newest!.quote, quote)) {
      throw new Error(
        `${path} was saved over ${ONE_CHAIN_MINUTES} minutes before ${newest!.path}, so their prices are not one chain. Save it again, or leave it out.`,
      );
    }
  }
  return joinChains(parts);
}
