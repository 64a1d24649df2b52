import type { PriceSource } from '@/common/api/quotes';
import { servedMode, servedPriceSource } from '../db/served';
import type { Db } from '../db/tables';
import { storedQuoteSources } from '../quotes/stored-quotes';

const SOURCE_NAMES: Record<PriceSource, string> = {
  sample: 'sample prices (no source is set)',
  saved: 'saved chains (CHAINS_DIR)',
  market: "a vendor's prices (ALPACA_KEY_ID or TRADIER_TOKEN)",
};

const USE_SAME_SETTINGS = "Run it with the server's settings (the same folder and .env).";

/** Why a list priced from `source` must not go to this database's server, if it must not. */
export async function sourceMismatch(db: Db, source: PriceSource): Promise<string | null> {
  const ours = `This command would use ${SOURCE_NAMES[source]}`;
  const served = await servedPriceSource(db);
  if (served === source || !(await servedMode(db))) return null;
  if (served) return `${ours}, but the server uses ${SOURCE_NAMES[served]}. ${USE_SAME_SETTINGS}`;

  // Release 1.0.0 did not record its source, so its quotes are the only evidence.
  const quoted = await storedQuoteSources(db);
  const other = quoted.find((each) => each !== source);
  if (other) {
    return `${ours}, but the server has used ${SOURCE_NAMES[other]}. ${USE_SAME_SETTINGS} If these are its settings, restart the server first.`;
  }
  return source === 'sample' && quoted.length === 0
    ? `${ours}, and the server has not recorded its own source. Restart the server first.`
    : null;
}
