import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/** Runs a program from the project's root and ends this process if it fails. */
export function run(command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    shell: process.platform === 'win32',
    env: {
      ...process.env,
      PATH: join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
    ...options,
  });
  if (status === 0) return;
  console.error(`\nFailed: ${[command, ...args].join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}

/** Set-up speaks on standard error, which leaves standard output to a command's own JSON. */
export function setUp(title, command, args, options) {
  console.error(`· ${title}`);
  run(command, args, { stdio: ['ignore', 2, 2], ...options });
}
