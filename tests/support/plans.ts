import { expect, vi } from 'vitest';
import { type ApiUser, expectStatus } from './api-user';

export const SIX_MONTHS = { months: 6 };

export const start = async (user: ApiUser, body: object = SIX_MONTHS) =>
  expectStatus(await user.post('/plans', body), 201);

export const until = <Result>(check: () => Promise<Result>) =>
  vi.waitFor(check, { timeout: 20_000, interval: 5 });

export const finished = (user: ApiUser, id: string) =>
  until(async () => {
    const plan = expectStatus(await user.get(`/plans/${id}`), 200);
    expect(plan.status).not.toBe('running');
    return plan;
  });

export const planned = async (user: ApiUser, body?: object) =>
  finished(user, (await start(user, body)).id);
