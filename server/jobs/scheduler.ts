import { randomUUID } from 'node:crypto';
import { Cron } from 'croner';
import { messageOf } from '../log';
import type { Services } from '../services';
import { LEASE_MS, takeLease, updateLease } from './leases';

/** Work that runs when a server starts and then on a schedule, on one server at a time. */
export interface Job {
  /** Its key in the database, and its name in the log. */
  name: string;
  /** A cron pattern, to the minute, in New York time. */
  schedule: string;
  /**
   * Does whatever is due by now, and must be safe to repeat: a run that fails or is cut off is made
   * again, and missed times give one run in all. The signal asks a long run to end early.
   */
  run(signal: AbortSignal): Promise<void>;
}

export interface Scheduler {
  /** Runs what is due, as happens by itself each minute. Settles when those runs have ended. */
  runDue(): Promise<void>;
  /** Ends the runs in progress, and leaves them to another server or the next start. */
  stop(): Promise<void>;
}

type Context = Pick<Services, 'db' | 'log' | 'now'>;

function scheduleJob(job: Job, { db, log, now }: Context): Scheduler {
  const lease = { name: job.name, runner: randomUUID() };
  const schedule = new Cron(job.schedule, { timezone: 'America/New_York' });
  const serverStartMs = now();
  let current: { controller: AbortController; ended: Promise<void>; isLeased: boolean } | undefined;

  const isDue = (lastRunMs: number): boolean =>
    lastRunMs < serverStartMs || Number(schedule.nextRun(new Date(lastRunMs)) ?? Infinity) <= now();
  const report = (error: unknown): void =>
    log.warn(`The job ${job.name} failed, and will be tried again: ${messageOf(error)}`);

  async function runIfDue(signal: AbortSignal): Promise<void> {
    const startMs = now();
    if (!(await takeLease(db, lease, startMs, isDue))) return;
    current!.isLeased = true;
    try {
      await job.run(signal);
    } catch (error) {
      // The lease is left to run out, which spaces the tries.
      if (!signal.aborted) throw error;
    } finally {
      current!.isLeased = false;
    }
    await updateLease(db, lease, {
      leased_until: 0,
      ...(!signal.aborted && { last_run_at: startMs }),
    });
  }

  return {
    async runDue() {
      if (!current) {
        const controller = new AbortController();
        const ended = runIfDue(controller.signal)
          .catch(report)
          .finally(() => (current = undefined));
        current = { controller, ended, isLeased: false };
        await ended;
      } else if (current.isLeased) {
        const { controller } = current;
        await updateLease(db, lease, { leased_until: now() + LEASE_MS }).then(
          (isStillOurs) => isStillOurs || controller.abort(),
          report,
        );
      }
    },
    async stop() {
      current?.controller.abort();
      await current?.ended;
    },
  };
}

/** Every server looks each minute, so any of them makes up for a run that another did not finish. */
export function startJobs(jobs: Job[], context: Context): Scheduler {
  const scheduled = jobs.map((job) => scheduleJob(job, context));
  const runDue = async (): Promise<void> =>
    void (await Promise.all(scheduled.map((job) => job.runDue())));
  const everyMinute = new Cron('* * * * *', { unref: true }, runDue);
  return {
    runDue,
    async stop() {
      everyMinute.stop();
      await Promise.all(scheduled.map((job) => job.stop()));
    },
  };
}
