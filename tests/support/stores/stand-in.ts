import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { makeTempFolder, removeFolder } from '../temp-folder';

// Loaded by vitest and by Jest, so the stand-ins use neither, nor any package that is ESM only.

/** A subscription as a store holds it. Tests change its fields as time passes. */
export interface Sale {
  /** What the app would send as the transaction id. */
  id: string;
  product: string;
  state: 'active' | 'cancelled' | 'grace' | 'retrying' | 'expired' | 'refunded' | 'pending';
  /** The end of the paid period, of the grace period, or the time of the refund. */
  endsAtMs: number;
  buyerId?: string;
  isTest?: boolean;
  /** The bundle id or package name, if it is not ours. */
  app?: string;
}

export const APP_ID = 'com.example.hedgefinder';

/** A status, and a body that is sent as JSON unless it is text. */
export type Answer = [number, unknown?];

const cleanUps: (() => void)[] = [];

/** Stops every stand-in, and removes their files. */
export const closeStandIns = () => cleanUps.splice(0).forEach((cleanUp) => cleanUp());

/** A server on loopback, which can be made to fail or to keep callers waiting. */
export async function serveOnLoopback(answer: (request: IncomingMessage) => Promise<Answer>) {
  const control = {
    requests: [] as string[],
    failWith: undefined as Answer | undefined,
    holdUntil: undefined as Promise<void> | undefined,
  };
  const server = createServer(async (request, response) => {
    control.requests.push(`${request.method} ${request.url}`);
    const [status, body = ''] = control.failWith ?? (await answer(request));
    await control.holdUntil;
    const isText = typeof body === 'string';
    response.writeHead(status, { 'content-type': isText ? 'text/plain' : 'application/json' });
    response.end(isText ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanUps.push(() => {
    server.close();
    server.closeAllConnections();
  });
  return { control, url: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}

export function writeTempFile(contents: string) {
  const folder = makeTempFolder();
  cleanUps.push(() => removeFolder(folder));
  const file = path.join(folder, 'file');
  writeFileSync(file, contents);
  return file;
}

export const bearerToken = ({ headers }: IncomingMessage) =>
  /^Bearer (.+)$/.exec(headers.authorization ?? '')?.[1] ?? '';
