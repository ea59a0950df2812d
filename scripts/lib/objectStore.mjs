import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { freePort } from './postgres.mjs';
import { findProgram } from './programs.mjs';
import { ROOT, setUp } from './run.mjs';

const PREFIX = join(ROOT, '.cache/seaweedfs');
const START_DEADLINE_MS = 180_000;

/** A throwaway S3-compatible store on loopback: SeaweedFS, from conda-forge unless it is on the PATH. */
export async function startObjectStore() {
  const weed = findProgram(['weed']) ?? join(PREFIX, 'bin/weed');
  if (!existsSync(weed)) {
    const args = ['create', '-y', '-q', '-p', PREFIX, '-c', 'conda-forge', 'seaweedfs'];
    setUp('Installing SeaweedFS with micromamba', 'micromamba', args);
  }
  const data = mkdtempSync(join(tmpdir(), 'wine-tour-guide-store-'));
  const ports = new Map();
  for (const service of ['master', 'volume', 'filer', 's3'])
    for (const option of ['port', 'port.grpc']) ports.set(`${service}.${option}`, await freePort());
  const credentials = { accessKeyId: 'tester', secretAccessKey: randomUUID() };
  const child = spawn(
    weed,
    [
      'server',
      `-dir=${data}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=100',
      '-s3',
      '-s3.port.iceberg=0',
      ...[...ports].map(([option, port]) => `-${option}=${port}`),
    ],
    {
      cwd: data,
      stdio: 'ignore',
      env: {
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    },
  );
  function stop() {
    child.kill('SIGKILL');
    rmSync(data, { recursive: true, force: true, maxRetries: 3 });
  }

  const endpoint = `http://127.0.0.1:${ports.get('s3.port')}`;
  const deadline = Date.now() + START_DEADLINE_MS;
  while (!(await fetch(endpoint).catch(() => false))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      stop();
      throw new Error('SeaweedFS did not start');
    }
    await pause(250);
  }
  return { account: { endpoint, region: 'us-east-1', credentials }, stop };
}
