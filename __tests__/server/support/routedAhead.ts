import { vi } from 'vitest';

import { MINUTE_MS } from '@/core/time/zones';
import type { Context } from '@/server/context';
import { roadCoverage } from '@/server/features/roads/coverage';
import { currentNetwork } from '@/server/features/roads/service';
import type { RoadNetwork } from '@/server/routing/network';

/** Routing ahead has the lowest priority, so on a busy machine it waits for the other tests. */
export const PATIENTLY = { timeout: 10 * MINUTE_MS };

/** The roads in service, once all that can be worked out ahead has been. */
export async function routedAhead(ctx: Context): Promise<RoadNetwork> {
  await roadCoverage(ctx);
  const network = currentNetwork(ctx) as RoadNetwork;
  await vi.waitUntil(network.groundwork.isIdle, PATIENTLY);
  return network;
}
