import { createReadStream } from 'node:fs';

const MEGABYTE = 1024 * 1024;

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  ENOTDIR: 'there is no such file',
  EISDIR: 'it is a folder, not a file',
  EACCES: 'permission to read it was denied',
};

/** The bytes of a user's file or pipe. An error is one line that names the file and the cause. */
export async function readLimited(path: string, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  try {
    // `end` is inclusive, so one byte too many is read from a file past the limit.
    const stream = createReadStream(path, { end: maxBytes, highWaterMark: MEGABYTE / 4 });
    for await (const chunk of stream) chunks.push(chunk);
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot read ${path}: ${CAUSES[code] ?? message}.`, { cause });
  }
  const bytes = Buffer.concat(chunks);
  if (bytes.length > maxBytes) {
    throw new Error(`Cannot read ${path}: it is over the limit of ${maxBytes / MEGABYTE} MB.`);
  }
  return bytes;
}
