import { afterAll } from 'vitest';

import { startTestServer } from './testServer';

/** One server for a whole test file: `const server = await serverForFile();` */
export async function serverForFile(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  afterAll(() => server.stop());
  return server;
}
