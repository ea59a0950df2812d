import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { addEntry, getEntry } from '@/core/api/journal';

import { clientFor } from './support/client';
import { signInToDemo } from './support/demoUser';
import { runProgram } from './support/deployment';
import { startServerProcess } from './support/serverProcess';

test('the demo holds its folder even while frozen, and keeps its data when killed', async () => {
  const data = await mkdtemp(join(tmpdir(), 'wine-tour-guide-'));
  const start = () => startServerProcess(['demo', '--port', '0', '--data', data]);
  let demo = await start();
  onTestFinished(() =>
    demo.stop('SIGKILL').then(() => rm(data, { recursive: true, maxRetries: 5 })),
  );
  const { call, token } = await signInToDemo(demo.baseUrl);
  const entry = await call(addEntry, {
    body: { id: randomUUID(), wineName: 'Kept', note: '', rating: 4 },
  });

  process.kill(demo.pid, 'SIGSTOP');
  await expect(runProgram(['admin', 'me@example.com', '--data', data], {})).rejects.toThrow(
    'Another process is using',
  );

  await demo.stop('SIGKILL');
  demo = await start();
  const callAgain = clientFor(demo.baseUrl, token);
  expect(await callAgain(getEntry, { params: { id: entry.id } })).toEqual(entry);
}, 300_000);
