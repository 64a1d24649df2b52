import type { Generated } from 'kysely';

export interface AuthTables {
  users: {
    id: string;
    email: string;
    password_hash: string | null;
    created_at: number;
    wants_reminders: Generated<number>;
    /** Lets a mail's link turn reminders off, and nothing else. Made for the first mail. */
    stop_token: string | null;
    /** Where this user last reached the server, for the links in their mail. */
    site_url: string | null;
  };
  sessions: { token_hash: string; user_id: string; expires_at: number };
  /** Keyed by address, as there may be no account yet. `used_by` is the hash of an attempt's id. */
  sign_in_codes: {
    email: string;
    code_hash: string;
    tries: number;
    used_by: string | null;
    expires_at: number;
  };
  /** `email` or `client` is empty where the rule does not count by it. */
  sign_in_counts: { email: string; client: string; rule: string; count: number; resets_at: number };
}
