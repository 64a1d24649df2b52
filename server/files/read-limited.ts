import { open } from 'node:fs/promises';

const MEGABYTE = 1024 * 1024;
const PIPE_CHUNK_BYTES = 64 * 1024;

const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  ENOTDIR: 'there is no such file',
  EISDIR: 'it is a folder, not a file',
  EACCES: 'permission to read it was denied',
};

/** Null past the limit. A pipe has no size to check beforehand, so bytes are counted as well. */
async function readUpTo(path: string, maxBytes: number): Promise<Buffer | null> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const chunks: Buffer[] = [];
    for (let total = 0; Math.max(total, size) <= maxBytes;) {
      const room = Buffer.allocUnsafe(total < size ? size - total : PIPE_CHUNK_BYTES);
      const { bytesRead } = await file.read(room, 0, room.length, null);
      if (bytesRead === 0) return Buffer.concat(chunks);
      chunks.push(room.subarray(0, bytesRead));
      total += bytesRead;
    }
    return null;
  } finally {
    await file.close();
  }
}

/** The bytes of a user's file or pipe. An error is one line that names the file and the cause. */
export async function readLimited(path: string, maxBytes: number): Promise<Buffer> {
  const bytes = await readUpTo(path, maxBytes).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot read ${path}: ${CAUSES[cause.code ?? ''] ?? cause.message}.`, {
      cause,
    });
  });
  if (bytes) return bytes;
  throw new Error(`Cannot read ${path}: it is over the limit of ${maxBytes / MEGABYTE} MB.`);
}
