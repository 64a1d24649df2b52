import { isUtf8 } from 'node:buffer';

const SAMPLE_BYTES = 256 * 1024;
/** Out of 100. A short list with one accent gives little to go on, and lesser guesses garble it. */
const SURE_CONFIDENCE = 80;
const EXCEL_ENCODING = 'windows-1252';

/** A file's text, without its byte-order mark. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  // The two libraries take longer to load than a scan takes.
  if (isUtf8(bytes)) return new TextDecoder().decode(bytes);
  const [{ analyse }, { decode }] = await Promise.all([import('chardet'), import('iconv-lite')]);
  const guess = analyse(bytes.subarray(0, SAMPLE_BYTES)).find(
    ({ name, confidence }) => confidence >= SURE_CONFIDENCE && name !== 'ASCII',
  );
  return decode(bytes, guess?.name ?? EXCEL_ENCODING);
}
