import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { connectEmbedded } from '@/server/db/embedded';

import { clientFor } from './support/client';
import { ownViews } from './support/livedIn';
import { FIXTURES_DIR, restoreReleased, type ReleasedData } from './support/releasedData';
import { startTestServer } from './support/testServer';

const releases = readdirSync(FIXTURES_DIR).filter((name) => name.startsWith('server-'));

test.each(releases)('%s migrates, and its users see what they saw', async (name) => {
  const data = JSON.parse(readFileSync(join(FIXTURES_DIR, name), 'utf8')) as ReleasedData;
  const server = await startTestServer({
    connection: await connectEmbedded(await restoreReleased(data)),
  });
  onTestFinished(() => server.stop());
  server.setTime(data.now);
  const as = (token: string) => clientFor(server.baseUrl, token);

  const views = await ownViews(as(data.tokens.traveller), as(data.tokens.operator), data.ids);
  expect(views).toMatchObject(data.views);
});
