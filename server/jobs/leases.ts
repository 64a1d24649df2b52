import { MINUTE_MS } from '@/common/dates';
import type { Db } from '../db/tables';

/** How long after a failure, or after its server was killed, a job is run again. */
export const LEASE_MS = 5 * MINUTE_MS;

/** One server's right to run one job. */
export interface Lease {
  name: string;
  runner: string;
}

/** False if the job is not due, or another server has it. Of servers that try at once, one wins. */
export async function takeLease(
  db: Db,
  { name, runner }: Lease,
  nowMs: number,
  isDue: (lastRunMs: number) => boolean,
): Promise<boolean> {
  const job = await db.selectFrom('jobs').selectAll().where('name', '=', name).executeTakeFirst();
  if (job && (job.leased_until > nowMs || !isDue(job.last_run_at))) return false;

  const lease = { runner, leased_until: nowMs + LEASE_MS };
  const taken = await db
    .insertInto('jobs')
    .values({ name, last_run_at: 0, ...lease })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet(lease)
        .where('jobs.leased_until', '<=', nowMs)
        .where('jobs.last_run_at', '=', job?.last_run_at ?? 0),
    )
    .returning('name')
    .executeTakeFirst();
  return taken !== undefined;
}

/** False if the lease ran out and another server has taken the job. */
export async function updateLease(
  db: Db,
  { name, runner }: Lease,
  change: { leased_until: number; last_run_at?: number },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('jobs')
    .set(change)
    .where('name', '=', name)
    .where('runner', '=', runner)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
