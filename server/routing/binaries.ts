import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

const PACKAGE_DIR = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
const BINARY_DIR = join(PACKAGE_DIR, process.platform, process.arch);

/** Why this computer cannot route, if it cannot. */
export const PLATFORM_PROBLEM = existsSync(BINARY_DIR)
  ? undefined
  : `Tours cannot be routed here: Valhalla has no build for ${process.platform} on ${process.arch}. ` +
    'Run the server on Linux (WSL on Windows) or on a Mac with Apple silicon';

type RunOptions = { signal?: AbortSignal; onLine?: (line: string) => void };

/** Runs the binary itself, because the package's wrapper exits 0 when a builder crashes. */
export async function runBuilder(
  name: 'valhalla_build_admins' | 'valhalla_build_tiles',
  config: object,
  inputs: string[],
  { signal, onLine }: RunOptions,
): Promise<void> {
  const logged = JSON.stringify({ ...config, logging: { type: 'std_out', color: false } });
  const builder = spawn(join(BINARY_DIR, name), ['--inline-config', logged, ...inputs], { signal });
  let lastComplaint = '';
  createInterface(builder.stdout).on('line', (line) => onLine?.(line));
  createInterface(builder.stderr).on(
    'line',
    (line) => (lastComplaint = line.trim() || lastComplaint),
  );
  const [exitCode, killedBy] = (await once(builder, 'close')) as [number | null, string | null];
  if (exitCode !== 0) {
    const reason = lastComplaint.replace(/^what\(\):\s*/, '');
    throw new Error(reason || `The road builder stopped (${killedBy ?? exitCode})`);
  }
}
