import type { Position } from '@/core/geo/distance';
import { costBetween } from '@/core/tours/optimise';
import type { TourMode } from '@/core/tours/rules';
import { pinKey } from '@/server/routing/pins';
import type { Matrix } from '@/server/routing/queries';
import type { Router } from '@/server/routing/router';
import type { Shelf } from '@/server/routing/shelf';

type Table = Matrix & { keys: string[] };

export type RegionTables = ReturnType<typeof createRegionTables>;

/** Time and distance between all the wineries of a region. */
export function createRegionTables(shelf: Shelf) {
  const saved = shelf.section<Table, [regionId: string, mode: TourMode]>('tables');
  const tables = new Map<string, Table>();
  const nameOf = (regionId: string, mode: TourMode) => `${mode} ${regionId}`;

  return {
    /** Undefined unless the region's table holds every one of these pins. */
    lookUp(regionId: string, mode: TourMode, pins: Position[]): Matrix | undefined {
      const table = tables.get(nameOf(regionId, mode));
      const places = pins.map((pin) => table?.keys.indexOf(pinKey(pin)) ?? -1);
      if (!table || places.includes(-1)) return undefined;
      const part = (costs: number[][]) =>
        places.map((from) => places.map((to) => costBetween(costs, from, to)));
      return { seconds: part(table.seconds), metres: part(table.metres) };
    },

    /** Pauses after each row. The table from before an edit serves until this one is whole. */
    async *fill(router: Router, regionId: string, mode: TourMode, allPins: Position[]) {
      const name = nameOf(regionId, mode);
      const known = tables.get(name) ?? saved.get([regionId, mode]);
      if (known) tables.set(name, known);
      const keys = allPins.map(pinKey);
      if (keys.every((key) => known?.keys.includes(key))) return;

      // One pin that this mode cannot reach would fail every row.
      const roads = await router.ask('nearestRoads', mode, allPins);
      const pins = allPins.filter((_, at) => roads[at]);
      const table: Table = { keys: pins.map(pinKey), seconds: [], metres: [] };
      for (const pin of pins) {
        const row = await router.ask('matrix', mode, [pin], pins);
        table.seconds.push(...row.seconds);
        table.metres.push(...row.metres);
        yield;
      }
      // Last, with no row or column: they read as having no way to them.
      table.keys.push(...keys.filter((_, at) => !roads[at]));
      tables.set(name, table);
      shelf.write(() => saved.putSync([regionId, mode], table));
    },
  };
}
