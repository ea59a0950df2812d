import { openDemoParts } from '@/server/cli/demoParts';
import { DEFAULT_DATA_DIR } from '@/server/cli/options';
import type { Context } from '@/server/context';
import { createContext, type ServerParts } from '@/server/startServer';

/** Opens the stored data for one command, without serving, and closes it afterwards. */
export async function withData<Result>(
  data: string | undefined,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const parts = await openParts(data);
  try {
    return await work(await createContext(parts));
  } finally {
    await parts.connection.close();
  }
}

async function openParts(data: string | undefined): Promise<ServerParts> {
  if (data !== undefined || !process.env.DATABASE_URL)
    return openDemoParts(data ?? DEFAULT_DATA_DIR);
  console.error("· Using the database at DATABASE_URL (pass --data for a demo's)");
  const { readEnvironment } = await import('@/server/cli/environment');
  const { openProductionParts } = await import('@/server/cli/productionParts');
  return openProductionParts(readEnvironment(process.env));
}
