import { existsSync } from 'node:fs';
import path from 'node:path';

// Real chains and vendors' replies belong to their vendors, so they live outside the repository.
const folder = path.resolve(process.env.REFERENCE_DATA_DIR ?? '../shared');

export const referencePath = (...parts: string[]) => path.join(folder, ...parts);

/** Tests that need the folder skip without it, except where it is required, as in CI. */
export const hasReferenceData = existsSync(referencePath('chains', 'answers.jsonl'));

if (!hasReferenceData && process.env.REQUIRE_REFERENCE_DATA) {
  throw new Error(`The real chains are required, but ${folder} does not hold them.`);
}

/** The title of tests that need the folder. Without it, the title says why they were skipped. */
export const withReferenceData = (title: string) =>
  hasReferenceData ? title : `${title} (skipped: REFERENCE_DATA_DIR holds no real chains)`;
