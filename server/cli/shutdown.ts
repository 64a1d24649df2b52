import closeWithGrace from 'close-with-grace';
import { REQUEST_TIMEOUT_MS } from '@/common/limits';
import type { Log } from '../log';

const PARENT_CHECK_MS = 200;

/** A signal sent to npm ends the shell that it ran us in, and goes no further. */
function whenNpmEnds(stop: () => void): void {
  if (!process.env.npm_lifecycle_script?.includes('cli/main.')) return;
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && stop(), PARENT_CHECK_MS).unref();
}

/** On a signal or an uncaught error, gives `close` as long as the app waits for a reply, and exits. */
export function closeOnExit(log: Log, close: () => Promise<void>): void {
  // Under npm these arrive twice, and the library takes a second signal as an order to exit at once.
  const repeatedSignals = ['SIGINT', 'SIGTERM'] as const;
  let isClosing = false;
  const graceful = closeWithGrace(
    {
      delay: REQUEST_TIMEOUT_MS,
      skip: [...repeatedSignals],
      onTimeout() {
        log.warn('The server stopped before every request had finished.');
        process.exit();
      },
    },
    async ({ err }) => {
      isClosing = true;
      if (err) {
        log.error(`The server is stopping after a fault: ${err.stack ?? err}`);
        process.exitCode = 1;
      }
      await close();
    },
  );

  const stop = (): void => void (isClosing || graceful.close());
  for (const signal of repeatedSignals) process.on(signal, stop);
  whenNpmEnds(stop);
}
