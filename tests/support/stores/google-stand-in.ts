import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { readJwt } from './jwt';
import {
  type Answer,
  APP_ID,
  bearerToken,
  type Sale,
  serveOnLoopback,
  writeTempFile,
} from './stand-in';

interface GoogleSale extends Sale {
  isAcknowledged?: boolean;
  /** The token of the purchase that this one replaces. */
  replaces?: string;
}

const CLIENT_EMAIL = 'billing@example.iam.gserviceaccount.com';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const TOKEN_LIFE_MS = 60 * 86_400_000;
const STATE = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  retrying: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

const serviceKey = generateKeyPairSync('rsa', { modulusLength: 2048 });

export const failure = (code: number, reason: string): Answer => [
  code,
  { error: { code, message: reason, errors: [{ domain: 'global', reason }] } },
];

const subscriptionOf = (sale: GoogleSale) => ({
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: `SUBSCRIPTION_STATE_${STATE[sale.state]}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  linkedPurchaseToken: sale.replaces,
  testPurchase: sale.isTest ? {} : undefined,
  externalAccountIdentifiers: sale.buyerId && { obfuscatedExternalAccountId: sale.buyerId },
  lineItems: [
    {
      productId: sale.product,
      expiryTime: sale.state === 'pending' ? undefined : new Date(sale.endsAtMs).toISOString(),
      // Google leaves out a field that is false.
      autoRenewingPlan: ['active', 'grace', 'retrying'].includes(sale.state)
        ? { autoRenewEnabled: true }
        : {},
    },
  ],
});

/** Google's token service, and reading and acknowledging subscriptions in the Play Developer API. */
export async function startGoogleStandIn(now: () => number) {
  const sales: GoogleSale[] = [];
  const accessTokens = new Map<string, number>();
  const faults = { refusesAcknowledgement: false };

  async function issueToken(request: IncomingMessage): Promise<Answer> {
    const form = new URLSearchParams(await text(request));
    const token = readJwt(form.get('assertion') ?? '', serviceKey.publicKey, now());
    const expected = { alg: 'RS256', iss: CLIENT_EMAIL, aud: `${url}/token`, scope: SCOPE };
    const isGood =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      Object.entries(expected).every(([name, value]) => token?.[name] === value);
    if (!isGood) return [400, { error: 'invalid_grant' }];
    const access_token = randomUUID();
    accessTokens.set(access_token, now() + 3_599_000);
    return [200, { access_token, expires_in: 3599, token_type: 'Bearer' }];
  }

  const { url, control } = await serveOnLoopback(async (request): Promise<Answer> => {
    const line = `${request.method} ${request.url}`;
    if (line === 'POST /token') return issueToken(request);
    if ((accessTokens.get(bearerToken(request)) ?? 0) <= now()) return failure(401, 'authError');

    if (!line.includes(PURCHASES)) return failure(404, 'applicationNotFound');

    const sale = sales.find(({ id }) => /\/tokens\/([^:]+)/.exec(line)?.[1] === id);
    if (!sale) return failure(404, 'purchaseTokenNotFound');
    if (sale.app) return failure(400, 'purchaseTokenDoesNotMatchPackageName');
    if (now() > sale.endsAtMs + TOKEN_LIFE_MS) return failure(410, 'purchaseTokenNoLongerValid');
    if (line === `GET ${PURCHASES}/subscriptionsv2/tokens/${sale.id}`) {
      return [200, subscriptionOf(sale)];
    }
    if (line !== `POST ${PURCHASES}/subscriptions/${sale.product}/tokens/${sale.id}:acknowledge`) {
      return failure(404, 'notFound');
    }
    if (faults.refusesAcknowledgement) return failure(503, 'backendError');
    sale.isAcknowledged = true;
    return [204];
  });

  const private_key = serviceKey.privateKey.export({ type: 'pkcs8', format: 'pem' });
  return {
    control,
    faults,
    revokeAccessTokens: () => accessTokens.clear(),
    env: {
      GOOGLE_PACKAGE: APP_ID,
      GOOGLE_KEY_FILE: writeTempFile(
        JSON.stringify({ type: 'service_account', client_email: CLIENT_EMAIL, private_key }),
      ),
      GOOGLE_URL: url,
      GOOGLE_TOKEN_URL: `${url}/token`,
    },
    sell(fields: Omit<GoogleSale, 'id'>) {
      const sale: GoogleSale = { id: `abcdefghijklmnop.AO-J1O_${randomUUID()}`, ...fields };
      sales.push(sale);
      return sale;
    },
  };
}
