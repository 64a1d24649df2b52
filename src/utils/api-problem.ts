import type { ApiErrorCode } from '@/common/api/errors';

/** `offline` is any failure to reach the server. Only `refused` is the server's own answer. */
type ProblemKind = 'offline' | 'timeout' | 'refused';

const PASSING_REFUSALS: ApiErrorCode[] = ['internal', 'unavailable', 'rate_limited'];

export const YOU_ARE_OFFLINE = 'You are offline. Connect and try again.';

/** Every way that a request can fail. The message is fit to show. */
export class ApiProblem extends Error {
  override name = 'ApiProblem';

  constructor(
    readonly kind: ProblemKind,
    message: string,
    readonly code: string | null = null,
    /** The subscription for want of which the server refused. */
    readonly product?: string,
  ) {
    super(message);
  }
}

export const isRefusal = (error: unknown, code: ApiErrorCode): boolean =>
  error instanceof ApiProblem && error.code === code;

/** The server may still have carried out such a request, so a second try keeps its id. */
export const gotNoReply = (error: unknown): boolean =>
  error instanceof ApiProblem && error.kind !== 'refused';

/** A failure that passes by itself, so that the same request is worth making again later. */
export const isOutage = (error: unknown): boolean =>
  gotNoReply(error) || PASSING_REFUSALS.some((code) => isRefusal(error, code));

export const messageOf = (error: unknown): string =>
  error instanceof ApiProblem ? error.message : 'Something went wrong. Try again.';
