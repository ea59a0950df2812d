import { install } from './lib/install.mjs';
import { build } from './lib/targets.mjs';

const servesPages = ['demo', 'serve'].includes(process.argv[2]);
install();
await build(servesPages ? undefined : ['server']);
// npm runs scripts from the project's root; paths that the user typed are relative to their own folder.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../bin/wine-tour-guide.mjs');
