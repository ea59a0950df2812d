import { install } from './lib/install.mjs';
import { build } from './lib/targets.mjs';

const names = process.argv.slice(2);
install();
await build(names.length > 0 ? names : undefined);
