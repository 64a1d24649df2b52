import { expect } from 'vitest';
import { expectStatus, withToken } from './api-user';
import type { ServerProcess } from './server-process';

/** Writes through a server as one user, and remembers what was acknowledged. */
export function writeLedger(token: string) {
  const positions: any[] = [];
  const scans: any[] = [];
  const deleted: string[] = [];
  let rounds = 0;

  /** Adds a position and scans it three times; every second one is then deleted. */
  async function writeRound(server: ServerProcess) {
    const user = withToken(server.request, token);
    const isKept = rounds++ % 2 === 0;
    const position = await user.addPosition({ shares: 1000 + rounds });
    if (isKept) positions.push({ ...position, quote: expect.anything() });
    for (const thresholdPct of [20, 25, 30]) {
      const request = { positionId: position.id, kind: 'put', thresholdPct };
      const scan = expectStatus(await user.post('/scans', request), 201);
      if (isKept) scans.push(scan);
    }
    if (isKept) return;
    expectStatus(await user.delete(`/positions/${position.id}`), 204);
    deleted.push(position.id);
  }

  return {
    acknowledged: () => ({ positions: [...positions], scans: [...scans], deleted: [...deleted] }),

    /** Settles with the error that ended the writing. */
    async writeUntilRefused(server: ServerProcess): Promise<Error> {
      try {
        for (;;) await writeRound(server);
      } catch (error) {
        return error as Error;
      }
    },

    /** All that was acknowledged is there, and no scan is there in part. */
    async expectAllIn(server: ServerProcess, expected = { positions, scans, deleted }) {
      const user = withToken(server.request, token);
      const stored = new Map<string, any>();
      for (const position of expectStatus(await user.get('/positions'), 200)) {
        stored.set(position.id, position);
        for (const scan of expectStatus(await user.get(`/positions/${position.id}/scans`), 200)) {
          expect(scan).toMatchObject({ status: 'found', legs: [{ type: 'put' }] });
          stored.set(scan.id, scan);
        }
      }
      expect(expected.scans.length).toBeGreaterThan(0);
      for (const row of [...expected.positions, ...expected.scans]) {
        expect(stored.get(row.id)).toEqual(row);
      }
      expect(expected.deleted.filter((id) => stored.has(id))).toEqual([]);
    },
  };
}
