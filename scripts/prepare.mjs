// npm runs this when it installs the package from a git address, where nothing is built yet. It also
// runs it after every install in a checkout, where there is nothing to do.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { install } from './lib/install.mjs';
import { ROOT } from './lib/run.mjs';
import { build } from './lib/targets.mjs';

if (process.env.npm_config_local_prefix !== ROOT) {
  if (!existsSync(join(ROOT, 'node_modules'))) install();
  await build();
}
