import { MAX_CHAIN_BYTES } from '@/common/limits';
import { VendorError } from '../source';

async function readBody({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_CHAIN_BYTES) return 'A reply past the size limit';
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** One GET, of limited size. It follows no redirect, which could carry a key elsewhere. */
export async function getText(
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
  adviceIfUnreachable: (cause: string) => string,
): Promise<{ response: Response; body: string }> {
  try {
    const response = await fetch(url, { ...init, redirect: 'manual' });
    return { response, body: await readBody(response) };
  } catch (error) {
    // Only the code: fetch's messages can quote the address and the headers.
    const code = ((error as Error).cause as NodeJS.ErrnoException | undefined)?.code;
    throw new VendorError(adviceIfUnreachable(code ?? 'no reply'), true);
  }
}
