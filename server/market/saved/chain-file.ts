import { MAX_CHAIN_BYTES } from '@/common/limits';
import { decodeText } from '@/server/files/decode-text';
import { readLimited } from '@/server/files/read-limited';
import type { Chain } from '../market-data';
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
