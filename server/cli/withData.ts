import { openDemoParts } from '@/server/cli/demoParts';
import { DEFAULT_DATA_DIR } from '@/server/cli/options';
import type { Context } from '@/server/context';
import { createContext } from '@/server/startServer';

/** Opens the stored data for one command, without serving, and closes it afterwards. */
export async function withData<Result>(
  data: string | undefined,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const parts = await openDemoParts(data ?? DEFAULT_DATA_DIR);
  try {
    return await work(await createContext(parts));
  } finally {
    await parts.connection.close();
  }
}
