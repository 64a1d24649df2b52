import * as z from 'zod';
import { emailField } from '@/common/api/auth';

const address = (fallback: string): z.ZodDefault<z.ZodURL> =>
  z.url({ protocol: /^https?$/, error: 'must be an http or https address' }).default(fallback);

const APPLE_ROOT_CA_G3 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

export const storeSettingsShape = {
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: z.string().optional(),
  APPLE_URL: address('https://api.storekit.apple.com'),
  APPLE_SANDBOX_URL: address('https://api.storekit-sandbox.apple.com'),
  APPLE_ROOT_SHA256: z
    .string()
    .overwrite((typed) => typed.replace(/[\s:]/g, '').toLowerCase())
    .regex(/^[\da-f]{64}$/, 'must be a SHA-256 fingerprint in hexadecimal')
    .default(APPLE_ROOT_CA_G3),
  GOOGLE_PACKAGE: z.string().optional(),
  GOOGLE_KEY_FILE: z.string().optional(),
  GOOGLE_URL: address('https://androidpublisher.googleapis.com'),
  GOOGLE_TOKEN_URL: address('https://oauth2.googleapis.com/token'),
  TEST_PURCHASE_EMAILS: z
    .string()
    .transform((text) => text.toLowerCase().match(/[^\s,;]+/g) ?? [])
    .refine(
      (emails) => emails.every((email) => emailField.safeParse(email).success),
      'must list e-mail addresses, with commas between them',
    )
    .default([]),
};

export type StoreSettings = z.infer<z.ZodObject<typeof storeSettingsShape>>;
