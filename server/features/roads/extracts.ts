import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Context } from '@/server/context';
import { currentNetwork } from '@/server/features/roads/service';
import { graphFiles } from '@/server/routing/config';

/** Local copies of the OpenStreetMap files in service, each named by its content. */
export async function roadExtracts(ctx: Context): Promise<{ path: string }[]> {
  const network = currentNetwork(ctx);
  if (!network) return [];
  const folder = graphFiles(network.graphDir).extracts;
  return (await readdir(folder)).map((name) => ({ path: join(folder, name) }));
}
