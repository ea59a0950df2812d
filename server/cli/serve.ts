import { pino } from 'pino';

import { readEnvironment } from '@/server/cli/environment';
import { listen } from '@/server/cli/listen';
import { openProductionParts } from '@/server/cli/productionParts';
import { withoutValues } from '@/server/http/errors';
import { startServer } from '@/server/startServer';

/** Fields in which libraries put addresses, rows and query values. */
const PRIVATE_FIELDS = ['req', 'res', 'err.detail', 'err.params', 'err.client'];

export async function runServe(): Promise<void> {
  const environment = readEnvironment(process.env);
  const log = pino({
    level: environment.LOG_LEVEL,
    redact: { paths: PRIVATE_FIELDS, remove: true },
  });
  const server = await startServer({ ...(await openProductionParts(environment)), log });
  // pg-boss does not wait for the query that marks a job as done. If the database is away just
  // then, the rejection would end every process that was running a job.
  process.on('unhandledRejection', (error) =>
    log.error({ err: withoutValues(error) }, 'background work failed'),
  );
  const address = await listen(server, environment.HOST, environment.PORT);
  log.child({}, { level: 'info' }).info(`Wine Tour Guide is running at ${address}/`);
}
