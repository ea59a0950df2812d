import { Actor } from '@valhallajs/valhallajs';

import { valhallaConfig } from '@/server/routing/config';
import { queriesOn } from '@/server/routing/queries';
import type { Question, Reply } from '@/server/routing/router';

const [graphDir = '', matrixAlgorithm] = process.argv.slice(2);

// One Actor for the life of the process: the binding caches by address, so a second could answer
// from the roads of the first.
const queries = queriesOn(new Actor(valhallaConfig(graphDir, matrixAlgorithm)));

process.on('message', async ({ id, name, args }: Question) => {
  const query = queries[name] as (...args: unknown[]) => Promise<unknown>;
  const reply: Reply = await query(...args).then(
    (answer) => ({ id, answer }),
    (error: Error) => ({ id, failure: error.message }),
  );
  if (process.connected) process.send?.(reply);
});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
