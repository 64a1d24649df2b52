import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { Store } from '@/common/api/entitlements';
import { appleStore } from './apple-store';
import { googleStore } from './google-store';
import { localStore } from './local-store';
import type { StoreClient } from './store-client';
import type { StoreSettings } from './store-settings';

/** The stores whose purchases this server accepts, and the users whose test purchases it does. */
export interface Stores extends Partial<Record<Store, StoreClient>> {
  testPurchaseEmails: string[];
}

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

/** A store's settings, or nothing if none is set. Half a set stops the start, not a purchase. */
function allOrNone<Name extends keyof StoreSettings>(
  settings: StoreSettings,
  names: Name[],
): Record<Name, string> | undefined {
  const missing = names.filter((name) => !settings[name]);
  if (missing.length === 0) return settings as Record<Name, string>;
  if (missing.length === names.length) return undefined;
  throw new Error(`Set ${missing.join(' and ')} too: a store needs all of its settings.`);
}

function readKeyFile<Key>(path: string, complaint: string, parse: (text: string) => Key): Key {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch (cause) {
    throw new Error(`${complaint}: ${path} cannot be read as one.`, { cause });
  }
}

function privateKey(pem: string, type: 'ec' | 'rsa'): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== type) throw new Error(`The key is not of type ${type}.`);
  return key;
}

function openApple(settings: StoreSettings, now: () => number): StoreClient | undefined {
  const apple = allOrNone(settings, [
    'APPLE_BUNDLE_ID',
    'APPLE_ISSUER_ID',
    'APPLE_KEY_ID',
    'APPLE_KEY_FILE',
  ]);
  if (!apple) return undefined;
  const key = readKeyFile(
    apple.APPLE_KEY_FILE,
    'APPLE_KEY_FILE must be an In-App Purchase key (.p8)',
    (text) => privateKey(text, 'ec'),
  );
  return appleStore(
    {
      bundleId: apple.APPLE_BUNDLE_ID,
      issuerId: apple.APPLE_ISSUER_ID,
      keyId: apple.APPLE_KEY_ID,
      key,
      urls: { Production: settings.APPLE_URL, Sandbox: settings.APPLE_SANDBOX_URL },
      rootSha256: settings.APPLE_ROOT_SHA256,
    },
    now,
  );
}

function openGoogle(settings: StoreSettings, now: () => number): StoreClient | undefined {
  const google = allOrNone(settings, ['GOOGLE_PACKAGE', 'GOOGLE_KEY_FILE']);
  if (!google) return undefined;
  const credentials = readKeyFile(
    google.GOOGLE_KEY_FILE,
    "GOOGLE_KEY_FILE must be a service account's JSON key",
    (text) => {
      const { client_email, private_key } = serviceAccountSchema.parse(JSON.parse(text));
      return { clientEmail: client_email, key: privateKey(private_key, 'rsa') };
    },
  );
  return googleStore(
    {
      ...credentials,
      packageName: google.GOOGLE_PACKAGE,
      url: settings.GOOGLE_URL,
      tokenUrl: settings.GOOGLE_TOKEN_URL,
    },
    now,
  );
}

export function openStores(
  settings: StoreSettings,
  { demo, now }: { demo: boolean; now: () => number },
): Stores {
  return {
    local: demo ? localStore(now) : undefined,
    apple: openApple(settings, now),
    google: openGoogle(settings, now),
    testPurchaseEmails: settings.TEST_PURCHASE_EMAILS,
  };
}
