// Runs the server's tests, or those whose names hold an argument, on PostgreSQL and an S3-compatible store.
import { install } from './lib/install.mjs';
import { startObjectStore } from './lib/objectStore.mjs';
import { startPostgres } from './lib/postgres.mjs';
import { run } from './lib/run.mjs';

install();
const postgres = await startPostgres();
process.on('exit', postgres.stop).on('SIGINT', () => process.exit(1));
const store = await startObjectStore();
process.on('exit', store.stop);

const wanted = process.argv.slice(2);
run('vitest', ['run', ...(wanted.length > 0 ? wanted : ['__tests__/server'])], {
  env: {
    TEST_DATABASE_URL: postgres.url,
    TEST_POSTGRES_PROGRAMS: postgres.binaries,
    TEST_S3_ACCOUNT: JSON.stringify(store.account),
  },
});
process.exit(0);
