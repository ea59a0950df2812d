import PgBoss from 'pg-boss';

import type { Context, Job, JobRunner } from '@/server/context';
import { whileLocked } from '@/server/db/postgres';
import { withoutValues } from '@/server/http/errors';

const STOP_WAIT_MS = 10_000;

/**
 * Runs each job on one of the processes that share a database. A queue holds at most one waiting
 * run. A lock keeps runs apart, where pg-boss's own rule would stall a job after a crash.
 */
export function queuedJobs(connectionString: string): JobRunner {
  const boss = new PgBoss({ connectionString, max: 3, retryLimit: 0, deleteAfterDays: 1 });
  let running: Context | undefined;

  function complain(error: unknown, job?: Job): void {
    running?.log.error({ err: withoutValues(error), job: job?.name }, 'job failed');
  }

  function nudge(job: Job): void {
    if (running) boss.send(job.name, {}).catch((error: unknown) => complain(error, job));
  }

  return {
    nudge,
    async start(ctx, jobs) {
      boss.on('error', complain);
      await whileLocked(connectionString, 'job queues', async () => {
        await boss.start();
        for (const { name, everyMinutes } of jobs) {
          await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
          await boss.schedule(name, cronFor(everyMinutes));
        }
      });
      running = ctx;
      for (const job of jobs) {
        await boss.work(job.name, () =>
          whileLocked(connectionString, `job ${job.name}`, () => job.run(ctx)).catch(
            (error: unknown) => complain(error, job),
          ),
        );
        nudge(job);
      }
    },
    async stop() {
      running = undefined;
      await boss.stop({ timeout: STOP_WAIT_MS });
    },
  };
}

function cronFor(everyMinutes: number): string {
  return everyMinutes < 60
    ? `*/${everyMinutes} * * * *`
    : `0 */${Math.floor(everyMinutes / 60)} * * *`;
}
