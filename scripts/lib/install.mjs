import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, setUp } from './run.mjs';

const STAMP = join(ROOT, 'node_modules/.installed-lock');

/** Installs the locked packages unless exactly those are installed. */
export function install() {
  const lock = createHash('sha256')
    .update(readFileSync(join(ROOT, 'package-lock.json')))
    .digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === lock) return;
  setUp('Installing packages (about a minute)', 'npm', [
    'ci',
    '--include=dev',
    '--global=false',
    '--ignore-scripts',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ]);
  writeFileSync(STAMP, lock);
}
