import { NULL_SCAN_FIELDS, scanSchema } from '@/common/api/scans';

/** A real scan's reply, turned into the one that the server gives for this failure. */
export const asFailure = (
  scan: object,
  errorCode: string,
  retryAfterSeconds: number | null = null,
) =>
  scanSchema.parse({
    ...scan,
    ...NULL_SCAN_FIELDS,
    legs: [],
    status: 'error',
    errorCode,
    noLongerQuoted: false,
    retryAfterSeconds,
  });
