import { afterAll } from 'vitest';

import { startTestServer } from './testServer';

/** Far from the turn of a day, month or year in the zones that tests use. */
const AN_ORDINARY_MOMENT = '2027-01-13T01:00:00.000Z';

/** One server for a whole test file, on the same date whenever it runs. */
export async function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer({ startsAt: AN_ORDINARY_MOMENT, ...options });
  afterAll(() => server.stop());
  return server;
}
