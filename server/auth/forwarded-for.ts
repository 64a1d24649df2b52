import { isIP } from 'node:net';
import type { onRequestHookHandler } from 'fastify';

const withoutPort = (hop: string): string =>
  isIP(hop) ? hop : hop.replace(/:\d+$/, '').replace(/^\[|\]$/g, '');

/**
 * Some proxies forward `ip:port`. Each connection would then count as a new client, and no hop
 * would match TRUST_PROXY. Must run before anything reads `request.ip`.
 */
export const dropForwardedPorts: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  const hops = headers['x-forwarded-for']?.toString().split(',');
  if (hops) headers['x-forwarded-for'] = hops.map((hop) => withoutPort(hop.trim())).join(',');
  done();
};
