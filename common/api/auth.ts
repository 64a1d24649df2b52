import * as z from 'zod';
import { PASSWORD_LENGTH } from '../limits';
import { idField, instantField } from './fields';

const ENTER_AN_EMAIL = 'Enter an e-mail address, such as name@example.com.';

// RFC 5322's unquoted form, so nothing that separates headers or recipients. It leaves out % and !,
// by which a relay can be sent on to another mailbox, and =?, which some decode as other text.
const WORD = "[\\w#$&'*+/=?^`{|}~-]+";
const DOMAIN = '(?:[A-Za-z\\d][A-Za-z\\d-]*\\.)+(?:[A-Za-z]{2,}|xn--[a-z\\d-]+)';
const EMAIL_ADDRESS = new RegExp(`^(?!.*=\\?)${WORD}(?:\\.${WORD})*@${DOMAIN}$`);

export const emailField = z
  .string(ENTER_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, { error: ENTER_AN_EMAIL, abort: true })
  .regex(EMAIL_ADDRESS, ENTER_AN_EMAIL);

/** The one six-digit number in a pasted sentence, or else all that was typed, without its gaps. */
function findCode(typed: string): string {
  const words = typed
    .normalize('NFKC')
    .split(/\s+/)
    .filter((word) => !word.includes('@'));
  const joined = words.join('').replace(/-/g, '');
  const numbers = `${words.join(' ')} ${joined}`.match(/\d+/g) ?? [];
  const [code, another] = new Set(numbers.filter((digits) => digits.length === 6));
  return code && !another ? code : joined;
}

export const codeField = z
  .string('Enter the 6-digit code.')
  .overwrite(findCode)
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

export const passwordField = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(PASSWORD_LENGTH.max, `A password has ${PASSWORD_LENGTH.max} characters at most.`);

export const newPasswordField = z
  .string('Enter a new password.')
  .refine(
    (typed) => [...typed.normalize('NFC')].length >= PASSWORD_LENGTH.min,
    `Use ${PASSWORD_LENGTH.min} characters or more.`,
  )
  .max(PASSWORD_LENGTH.max, `A password has ${PASSWORD_LENGTH.max} characters at most.`);

const userSchema = z.object({ id: z.string(), email: z.string(), createdAt: instantField });
export type User = z.infer<typeof userSchema>;

export const codeRequestSchema = z.object({ email: emailField });

export const verifyRequestSchema = z
  .object({
    email: emailField,
    code: codeField.optional(),
    attemptId: idField
      .optional()
      .describe('Random. With the same one, a code whose reply was lost works again'),
    password: passwordField.optional(),
  })
  .refine(
    ({ code, password }) => (code === undefined) !== (password === undefined),
    'Send either a code or a password.',
  );
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const passwordChangeSchema = z
  .object({
    password: newPasswordField,
    code: codeField.optional(),
    currentPassword: passwordField.optional(),
  })
  .refine(
    ({ code, currentPassword }) => (code === undefined) !== (currentPassword === undefined),
    'Send either a fresh code or the current password.',
  );
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
