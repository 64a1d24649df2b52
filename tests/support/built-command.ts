import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { runCli, startServerProcess } from './server-process';
import { removeFolder } from './temp-folder';

type Env = Record<string, string | undefined>;

/** Builds the command as it ships, once for the calling test file. It starts far sooner than the source. */
export function withBuiltCommand() {
  // Inside the project, where its packages resolve.
  const folder = path.resolve('dist', `test-${randomUUID()}`);
  beforeAll(() => {
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-cli.ts', folder]);
  });
  afterAll(() => removeFolder(folder));
  const command = [process.execPath, path.join(folder, 'main.cjs')];

  return {
    command,
    run: (args: string[], env: Env) => runCli(args, { env, command }),
    /** A server that is killed, if it still runs, when the test ends. */
    async serve(env: Env = {}, options: { demo?: boolean; command?: string[] } = {}) {
      const server = await startServerProcess({ env, command, ...options });
      onTestFinished(async () => void (await server.stop('SIGKILL')));
      return server;
    },
  };
}
