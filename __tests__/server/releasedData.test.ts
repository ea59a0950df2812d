import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { diskMedia } from '@/server/adapters/diskMedia';
import { connectEmbedded } from '@/server/db/embedded';

import {
  FIXTURES_DIR,
  releasedViews,
  restoreReleased,
  type ReleasedData,
} from './support/releasedData';
import { startTestServer } from './support/testServer';

const releases = readdirSync(FIXTURES_DIR).filter((name) => name.startsWith('server-'));

describe.each(releases)('%s', (name) => {
  const data = JSON.parse(readFileSync(join(FIXTURES_DIR, name), 'utf8')) as ReleasedData;

  test('has rows in every table of its release', async () => {
    const database = await restoreReleased(data);
    onTestFinished(() => database.close());
    const { rows } = await database.query<{ tablename: string }>(
      `select tablename from pg_tables where schemaname = 'public'`,
    );
    expect(rows).not.toEqual([]);
    expect(rows.filter(({ tablename }) => !data.tables[tablename]?.length)).toEqual([]);
  });

  test('migrates, and its users see what they saw', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'wine-tour-guide-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const media = diskMedia(folder);
    for (const [key, bytes] of Object.entries(data.media))
      await media.put(key, Buffer.from(bytes, 'base64'));
    const connection = await connectEmbedded(await restoreReleased(data));
    const server = await startTestServer({ connection, media });
    onTestFinished(() => server.stop());
    server.setTime(data.now);

    expect(await releasedViews(server.baseUrl, data)).toMatchObject(data.views);
  });
});
