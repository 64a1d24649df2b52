// A plan is a row before it is any work. The server that runs it renews a short lease, and any server
// takes over one whose lease has run out. It then starts again, so that its prices belong together.
import { randomUUID } from 'node:crypto';
import type { PlanRow } from '../db/tables/plans';
import { messageOf } from '../log';
import type { Services } from '../services';
import { planUserPositions } from './plan-result';
import { listAbandonedPlans, updateRunningPlan } from './queries';

export const PLAN_LEASE_MS = 10_000;
const HEARTBEAT_MS = 1_000;
/** A plan that keeps failing, or killing its server, must not bar its user from making another. */
export const MAX_ATTEMPTS = 5;

interface Run {
  plan: PlanRow;
  progress: Pick<PlanRow, 'done' | 'total'>;
  controller: AbortController;
}

/** The plans that this server is making. */
export class PlanRunner {
  private readonly runs = new Map<string, Run & { ended: Promise<void> }>();
  private isStopping = false;

  constructor(private readonly services: Services) {}

  newLease(): Pick<PlanRow, 'runner' | 'leased_until'> {
    return { runner: randomUUID(), leased_until: this.services.now() + PLAN_LEASE_MS };
  }

  /** Runs a plan whose lease this server holds. Settles when the run ends, and never fails. */
  start(plan: PlanRow): Promise<void> {
    if (this.isStopping) return Promise.resolve();
    const run = {
      plan,
      progress: { done: 0, total: plan.total },
      controller: new AbortController(),
    };
    const ended = this.work(run)
      .catch((error: unknown) => this.report(error))
      .finally(() => this.runs.delete(plan.runner));
    this.runs.set(plan.runner, { ...run, ended });
    return ended;
  }

  /** The plan as it stands, which is taken over here if it has been abandoned. */
  async attend(plan: PlanRow): Promise<PlanRow> {
    if (plan.status !== 'running') return plan;
    const run = this.runs.get(plan.runner);
    if (run) return { ...plan, ...run.progress };
    if (plan.leased_until > this.services.now()) return plan;

    const change: Partial<PlanRow> =
      plan.attempts < MAX_ATTEMPTS
        ? { ...this.newLease(), attempts: plan.attempts + 1, done: 0 }
        : { status: 'failed' };
    if (!(await updateRunningPlan(this.services.db, plan, change))) return plan;
    const taken = { ...plan, ...change };
    if (taken.status === 'running') void this.start(taken);
    return taken;
  }

  async resumeAbandoned(): Promise<void> {
    const { db, now } = this.services;
    try {
      for (const plan of await listAbandonedPlans(db, now())) await this.attend(plan);
    } catch (error) {
      this.report(error);
    }
  }

  /** A run on another server ends at its next heartbeat. */
  cancel(id: string): void {
    for (const { plan, controller } of this.runs.values()) if (plan.id === id) controller.abort();
  }

  /** Hands the runs back, for another server or the next start. */
  async stop(): Promise<void> {
    this.isStopping = true;
    const runs = [...this.runs.values()];
    for (const { controller } of runs) controller.abort();
    await Promise.all(runs.map(({ ended }) => ended));
  }

  private async work({ plan, progress, controller }: Run): Promise<void> {
    const { db, now } = this.services;
    let beat: Promise<unknown> | undefined;
    const heartbeat = setInterval(() => {
      beat ??= updateRunningPlan(db, plan, { ...progress, leased_until: now() + PLAN_LEASE_MS })
        .then(
          (isStillOurs) => isStillOurs || controller.abort(),
          (error: unknown) => this.report(error),
        )
        .finally(() => (beat = undefined));
    }, HEARTBEAT_MS);

    let outcome: Partial<PlanRow>;
    try {
      const result = await planUserPositions(this.services, plan, progress, controller.signal);
      outcome = { status: 'done', ...progress, result: JSON.stringify(result) };
    } catch (error) {
      // After a failure the lease is left to run out, which spaces the tries.
      if (!controller.signal.aborted) throw error;
      outcome = { leased_until: 0, attempts: plan.attempts - 1 };
    } finally {
      controller.abort();
      clearInterval(heartbeat);
      await beat;
    }
    await updateRunningPlan(db, plan, outcome);
  }

  private report(error: unknown): void {
    this.services.log.warn(`A plan failed, and will be tried again: ${messageOf(error)}`);
  }
}
