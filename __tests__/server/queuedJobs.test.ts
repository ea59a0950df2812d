import { setTimeout as pause } from 'node:timers/promises';

import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';

import type { Context, Job } from '@/server/context';
import { queuedJobs } from '@/server/jobs/queuedJobs';

import { createPostgresDatabase, POSTGRES_URL } from './support/databases';

const LONGER_THAN_A_POLL_MS = 3000;

test('two runners never run a job at the same time, and go on after it fails', async ({ skip }) => {
  if (!POSTGRES_URL) return skip('needs PostgreSQL: npm run test:production');
  const database = await createPostgresDatabase(POSTGRES_URL);
  const runners = [queuedJobs(database.url), queuedJobs(database.url)];
  onTestFinished(() => Promise.all(runners.map((runner) => runner.stop())).then(database.drop));
  const steps: string[] = [];
  const job: Job = {
    name: 'sweep',
    everyMinutes: 60,
    async run() {
      steps.push('begin');
      for (const runner of runners) runner.nudge(job);
      await pause(LONGER_THAN_A_POLL_MS);
      steps.push('end');
      throw new Error('Made to fail');
    },
  };
  const ctx = { log: pino({ enabled: false }) } as unknown as Context;
  await Promise.all(runners.map((runner) => runner.start(ctx, [job])));

  await vi.waitFor(() => expect(steps.length).toBeGreaterThan(3), { timeout: 60_000 });
  expect(steps.slice(0, 4)).toEqual(['begin', 'end', 'begin', 'end']);
});
