import { expect, test } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { folderForTest } from '../support/test-folder';

test('stopping npm stops the server that it started', async () => {
  const server = await startServerProcess({
    command: ['npm', '--prefix', process.cwd(), 'run', '-s', 'cli', '--'],
    // npm runs it in the checkout, so a developer's .env is overruled.
    env: { DATA_DIR: folderForTest(), DATABASE_URL: '', HOST: '127.0.0.1' },
  });
  expect((await server.request('GET', '/health')).status).toBe(200);
  await server.stop('SIGTERM');
  await expect(server.request('GET', '/health')).rejects.toThrow();
});
