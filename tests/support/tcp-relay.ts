import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands between a server and its test database, so that a test can break the way there. */
export async function startTcpRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<net.Socket>();
  let state: 'up' | 'down' | 'silent' = 'up';

  function forward(from: net.Socket, to: net.Socket) {
    sockets.add(from);
    from.on('data', (bytes) => state === 'up' && to.write(bytes));
    from.on('error', () => {}).on('close', () => to.destroy());
  }
  const relay = net.createServer((client) => {
    if (state === 'down') return void client.destroy();
    const database = net.connect(target);
    forward(client, database);
    forward(database, client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function set(next: typeof state) {
    state = next;
    if (next === 'down') for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    set('down');
    relay.close();
  });

  url.host = `127.0.0.1:${(relay.address() as net.AddressInfo).port}`;
  return { url: url.href, set };
}
