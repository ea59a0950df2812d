import type { Context } from '@/server/context';
import { currentNetwork } from '@/server/features/roads/service';

/**
 * The roads as a vector tile, empty where there are none. Its layer `edges` has `road_class`, from
 * 0 (motorway) to 7 (service road), and Valhalla's `use`.
 */
export async function roadTile(ctx: Context, z: number, x: number, y: number): Promise<Buffer> {
  return (await currentNetwork(ctx)?.tile(z, x, y)) ?? Buffer.alloc(0);
}
