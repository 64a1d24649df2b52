import type { FastifyInstance } from 'fastify';
import { messageOf } from '../log';
import type { Services } from '../services';

/**
 * Notes where each user reaches the server whenever they store something, so that links in mail work
 * with no setting. A forged Host header can only spoil the sender's own mail.
 */
export function rememberSiteUrls(api: FastifyInstance, { db, log }: Services): void {
  api.addHook('onSend', (request, reply, _payload, done) => {
    const { method, userId, routeOptions } = request;
    // A scan must not pay for this, and records no hedge.
    if (method !== 'POST' || !userId || reply.statusCode >= 400 || routeOptions.url === '/scans')
      return done();
    const siteUrl = URL.parse(`${request.protocol}://${request.host}`)?.origin;
    if (!siteUrl?.startsWith('http')) return done();
    db.updateTable('users')
      .set({ site_url: siteUrl })
      .where('id', '=', userId)
      .where('site_url', 'is distinct from', siteUrl)
      .execute()
      .catch((error: unknown) =>
        log.warn(`A user's site address was not stored: ${messageOf(error)}`),
      )
      .then(() => done());
  });
}
