import { scanSchema } from '@/common/api/scans';
import { termsOf, toReport } from '@/server/scans/scan-report';

/** A real scan's reply, turned into the one that the server gives for this failure. */
export const asFailure = (scan: any, errorCode: any, retryAfterSeconds: number | null = null) =>
  scanSchema.parse({
    ...scan,
    ...toReport({
      terms: termsOf(scan, scan),
      source: scan.source,
      createdAtMs: Date.parse(scan.createdAt),
      result: { status: 'error', errorCode, noLongerQuoted: false, retryAfterSeconds },
    }),
  });
