import DataLoader from 'dataloader';

import { perServer, type Context } from '@/server/context';

const MAX_KEYS_PER_QUERY = 100;

/**
 * Look-ups that arrive together share one query, so each costs less the busier the server is.
 * Nothing is remembered: every answer is read after it was asked for.
 */
export function batchedLookup<Value>(
  read: (ctx: Context, keys: readonly string[]) => Promise<Map<string, Value>>,
): (ctx: Context, key: string) => Promise<Value | undefined> {
  const loaderOf = perServer(
    (ctx) =>
      new DataLoader(
        async (keys: readonly string[]) => {
          const values = await read(ctx, keys);
          return keys.map((key) => values.get(key));
        },
        { cache: false, maxBatchSize: MAX_KEYS_PER_QUERY, batchScheduleFn: setImmediate },
      ),
  );
  return (ctx, key) => loaderOf(ctx).load(key);
}
