import { generateKeyPairSync } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { makeSigningChain } from './apple-certificates';
import { readJwt, signJwt } from './jwt';
import {
  type Answer,
  APP_ID,
  bearerToken,
  type Sale,
  serveOnLoopback,
  writeTempFile,
} from './stand-in';

interface AppleSale extends Sale {
  /** Sales with the same customer appear in one another's replies. */
  customer?: string;
  /** The ids that renewals have given it. */
  renewalIds?: string[];
}

const ISSUER_ID = '57246542-96fe-1a63-e053-0824d011072a';
const KEY_ID = '2X9R4HXF34';
const STATUS = { active: 1, cancelled: 1, expired: 2, retrying: 3, grace: 4, refunded: 5 };
const DAY_MS = 86_400_000;

/** "Get All Subscription Statuses" of the App Store Server API, in production and in the sandbox. */
export async function startAppleStandIn(now: () => number, chain = makeSigningChain()) {
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sales: AppleSale[] = [];
  const app = { isReleased: true, signer: chain };

  const signed = (claims: object) =>
    signJwt(
      { alg: 'ES256', x5c: app.signer.x5c },
      { ...claims, signedDate: now() },
      app.signer.privateKey,
    );

  function isAuthorized(request: IncomingMessage) {
    const token = readJwt(bearerToken(request), apiKey.publicKey, now());
    const expected = {
      alg: 'ES256',
      typ: 'JWT',
      kid: KEY_ID,
      iss: ISSUER_ID,
      aud: 'appstoreconnect-v1',
      bid: APP_ID,
    };
    return Object.entries(expected).every(([name, value]) => token?.[name] === value);
  }

  function lastTransaction(sale: AppleSale, environment: string) {
    const shared = { originalTransactionId: sale.id, productId: sale.product, environment };
    const paidUntil = { grace: sale.endsAtMs - 3 * DAY_MS, refunded: sale.endsAtMs + 9 * DAY_MS };
    return {
      originalTransactionId: sale.id,
      status: STATUS[sale.state as keyof typeof STATUS],
      signedTransactionInfo: signed({
        ...shared,
        transactionId: sale.renewalIds?.at(-1) ?? sale.id,
        bundleId: sale.app ?? APP_ID,
        type: 'Auto-Renewable Subscription',
        expiresDate: paidUntil[sale.state as keyof typeof paidUntil] ?? sale.endsAtMs,
        revocationDate: sale.state === 'refunded' ? sale.endsAtMs : undefined,
        appAccountToken: sale.buyerId?.toUpperCase(),
      }),
      signedRenewalInfo: signed({
        ...shared,
        autoRenewStatus: ['active', 'grace', 'retrying'].includes(sale.state) ? 1 : 0,
        gracePeriodExpiresDate: sale.state === 'grace' ? sale.endsAtMs : undefined,
      }),
    };
  }

  const serve = (environment: string) =>
    serveOnLoopback(async (request): Promise<Answer> => {
      const isSandbox = environment === 'Sandbox';
      const isOpen = (isSandbox || app.isReleased) && isAuthorized(request);
      if (!isOpen) return [401, 'Unauthenticated'];

      const id = /^\/inApps\/v1\/subscriptions\/(\d+)$/.exec(request.url!)?.[1];
      if (!id) return [400, { errorCode: 4000006, errorMessage: 'Invalid transaction id.' }];
      const here = sales.filter((sale) => Boolean(sale.isTest) === isSandbox);
      const found = here.find((sale) => sale.id === id || sale.renewalIds?.includes(id));
      if (!found) return [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }];

      const groups = here
        .filter((sale) => sale === found || (found.customer && sale.customer === found.customer))
        .map((sale) => ({
          subscriptionGroupIdentifier: sale.product,
          lastTransactions: [lastTransaction(sale, environment)],
        }));
      return [200, { environment, bundleId: APP_ID, data: groups }];
    });

  const [production, sandbox] = await Promise.all([serve('Production'), serve('Sandbox')]);
  return {
    app,
    control: production.control,
    sandboxControl: sandbox.control,
    env: {
      APPLE_BUNDLE_ID: APP_ID,
      APPLE_ISSUER_ID: ISSUER_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_KEY_FILE: writeTempFile(
        apiKey.privateKey.export({ type: 'pkcs8', format: 'pem' }) as string,
      ),
      APPLE_URL: production.url,
      APPLE_SANDBOX_URL: sandbox.url,
      APPLE_ROOT_SHA256: chain.rootSha256,
    },
    sell(fields: Omit<AppleSale, 'id'> & { id?: string }) {
      const sale: AppleSale = { id: String(2_000_000_000 + sales.length), ...fields };
      sales.push(sale);
      return sale;
    },
  };
}
