import { readFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { expectStatus, withToken } from '../support/api-user';
import { folderForTest } from '../support/test-folder';
import { serverForTest } from '../support/test-server';

it('serves all that a database of release 1.0.0 holds, and writes to it', async () => {
  const DATA_DIR = folderForTest();
  const dump = readFileSync('tests/fixtures/database-1.0.0.sql', 'utf8');
  new Sqlite(path.join(DATA_DIR, 'demo.db')).exec(dump).close();
  const server = await serverForTest({ env: { DATA_DIR, DATABASE_URL: undefined } });

  const body = { email: 'ada@example.com', password: 'the first release of the app' };
  const { token } = expectStatus(await server.request('POST', '/auth/verify', { body }), 200);
  const user = withToken(server.request, token);
  const read = async (route: string) => expectStatus(await user.get(route), 200);

  const [xyz, corner] = await read('/positions');
  expect(xyz).toMatchObject({ symbol: 'XYZ', shares: 250, costBasis: 85.5, thresholdPct: 20 });
  expect(corner).toMatchObject({ symbol: 'CORNER', costBasis: null, thresholdPct: 12.5 });
  expect(await read(`/positions/${xyz.id}/scans`)).toMatchObject([
    { status: 'none', noneReason: 'costs_more_than_it_protects' },
    { kind: 'collar', totalCost: -2810, legs: [{ strike: 67.5 }, { strike: 110, side: 'sell' }] },
    { kind: 'put', totalCost: 4, saved: true, legs: [{ strike: 82.5, expiry: '2027-01-15' }] },
  ]);
  expect(await read(`/positions/${corner.id}/scans`)).toMatchObject([{ errorCode: 'no_chain' }]);
  expect(await read('/entitlements')).toMatchObject([
    { product: 'collars', status: 'active', source: 'local' },
    { product: 'topnames', status: 'active', source: 'grant' },
  ]);
  const list = await read('/top-names/today');
  expect(list).toMatchObject({ listDate: '2027-01-06', isSample: false });
  expect(list.items[0]).toMatchObject({ symbol: 'GADGET', posted: { price: 587.3 } });

  expect((await user.post('/scans', { positionId: xyz.id, kind: 'collar' })).status).toBe(201);
  expect((await user.delete('/account')).status).toBe(204);
});
