import { install } from './lib/install.mjs';
import { run } from './lib/run.mjs';

const SOURCE = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'i18n',
  'constants',
  'core',
  'server',
  'console',
];

const CHECKS = [
  ['Formatting', 'prettier', '--check', '--log-level=warn', '.'],
  ['Lint', 'eslint', '--max-warnings=0', '.'],
  ['Import rules', 'depcruise', ...SOURCE],
  ['Types: app', 'tsc', '--noEmit'],
  ['Types: server', 'tsc', '--noEmit', '-p', 'server'],
  ['Types: console', 'tsc', '--noEmit', '-p', 'console'],
  ['Rules and API', 'vitest', 'run'],
  ['Native screens and services', 'jest'],
  ['App and console in Chromium', 'playwright', 'test'],
];

install();
for (const [title, command, ...args] of CHECKS) {
  console.log(`\n== ${title}`);
  run(command, args);
}
