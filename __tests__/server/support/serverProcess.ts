import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** DEMO_PROGRAM names an installed copy, to test in place of the checkout's. */
export const BIN =
  process.env.DEMO_PROGRAM ?? join(import.meta.dirname, '../../../bin/wine-tour-guide.mjs');

/** Runs the built program as a user would, and resolves once it prints its address. */
export async function startServerProcess(args: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, [BIN, ...args], { env: { ...process.env, ...env } });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const baseUrl = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /running at (http:\/\/[^/"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then(() => reject(new Error(`The server ended before it listened:\n${output}`)));
  });
  return {
    baseUrl,
    pid: child.pid as number,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode as number | null;
    },
  };
}

/** `demo` on a free port, with a data folder that goes when it stops. */
export async function startDemo(...args: string[]) {
  const dataDir = await mkdtemp(join(tmpdir(), 'wine-tour-guide-'));
  const demo = await startServerProcess(['demo', '--port', '0', '--data', dataDir, ...args]);
  return {
    ...demo,
    stop: () => demo.stop().then(() => rm(dataDir, { recursive: true, force: true })),
  };
}
