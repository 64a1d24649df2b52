import { type AddressInfo, isIPv6 } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { HOUR_MS } from '@/common/dates';
import { REQUEST_TIMEOUT_MS } from '@/common/limits';
import { deleteExpiredRows } from '../auth/expired-rows';
import { buildApp } from '../build-app';
import { describeLocation, serverDatabase } from '../db/location';
import { findWebBuild } from '../http/web-app';
import { messageOf } from '../log';
import { openServices, type Services } from '../services';
import { checkSettings, type Mode, type Settings } from '../settings';

const PRICE_SOURCES = { sample: 'samples, not real', saved: 'saved chains', market: 'Tradier' };

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  await app.ready();
  await app.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.code === 'EADDRINUSE' ? 'it is in use' : cause.message;
    throw new Error(`Cannot listen on ${host}:${port}: ${reason}. Set another HOST or PORT.`);
  });
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
}

function announce(url: string, settings: Settings, mode: Mode, { market, mailer }: Services): void {
  const lines = [
    `Hedge Finder is running at ${url}${mode === 'demo' ? ' in demo mode' : ''}`,
    `  Database: ${describeLocation(serverDatabase(settings, mode))}`,
    `  Prices: ${PRICE_SOURCES[market.source]}`,
    mailer.printsCodes && '  Sign in with any e-mail address: its code is printed here.',
    !findWebBuild(settings.webDir) && '  There is no web build, so only the API is served.',
  ];
  console.log(lines.filter(Boolean).join('\n'));
}

async function sweepHourly({ db, now, log }: Services): Promise<NodeJS.Timeout> {
  const sweep = (): Promise<void> =>
    deleteExpiredRows(db, now()).catch((error: unknown) =>
      log.warn(`Expired sign-ins were not cleared: ${messageOf(error)}`),
    );
  await sweep();
  return setInterval(sweep, HOUR_MS).unref();
}

const PARENT_CHECK_MS = 200;

const stopSignal = (): Promise<void> =>
  new Promise((stop) => {
    // The handlers stay: under npm, one Ctrl-C arrives twice.
    process.on('SIGTERM', () => stop()).on('SIGINT', () => stop());
    // A signal sent to npm ends the shell that it ran us in, and goes no further.
    if (!process.env.npm_lifecycle_script?.includes('cli/main.')) return;
    const parent = process.ppid;
    setInterval(() => process.ppid !== parent && stop(), PARENT_CHECK_MS).unref();
  });

/** Takes no new connection, and lets requests in flight finish for as long as the app would wait. */
async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection would otherwise hold the server open after its last reply.
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), REQUEST_TIMEOUT_MS);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(deadline);
}

/** Settles when the server has stopped. */
export async function serve({ demo }: { demo?: boolean }): Promise<void> {
  const mode = demo ? 'demo' : 'production';
  const { settings, problems } = checkSettings(process.env);
  const services = await openServices(settings, mode, problems);
  const sweeper = await sweepHourly(services);
  try {
    const app = buildApp(services, settings);
    const url = await listen(app, settings);
    const stopped = stopSignal();
    announce(url, settings, mode, services);
    await stopped;
    await drain(app);
  } finally {
    clearInterval(sweeper);
    await services.db.destroy();
  }
}
