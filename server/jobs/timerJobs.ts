import { MINUTE_MS } from '@/core/time/zones';
import type { Context, Job, JobRunner } from '@/server/context';
import { withoutValues } from '@/server/http/errors';

/** Runs jobs one at a time on timers, for the demo's single process. */
export function timerJobs(): JobRunner {
  const waiting = new Set<Job>();
  let running: Context | undefined;
  let timers: NodeJS.Timeout[] = [];
  let queue = Promise.resolve();

  function nudge(job: Job): void {
    const ctx = running;
    if (!ctx || waiting.has(job)) return;
    waiting.add(job);
    queue = queue
      .then(() => (waiting.delete(job) && running ? job.run(ctx) : undefined))
      .catch((error: unknown) =>
        ctx.log.error({ err: withoutValues(error), job: job.name }, 'job failed'),
      );
  }

  return {
    nudge,
    async start(ctx, jobs) {
      running = ctx;
      timers = jobs.map((job) => setInterval(() => nudge(job), job.everyMinutes * MINUTE_MS));
      jobs.forEach(nudge);
    },
    async stop() {
      running = undefined;
      timers.forEach(clearInterval);
      await queue;
    },
  };
}
