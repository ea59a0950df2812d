import Supercluster from 'supercluster';

import { CLUSTERING } from '@/components/map/mapLook';
import type { MapPin } from '@/components/map/mapTypes';
import type { Position } from '@/core/geo/distance';
import { boxAround, type Box } from '@/core/maps/box';

/** Native maps drop frames beyond a few hundred markers. */
export const MAX_MARKERS = 150;
const TILE_POINTS = 512;

type PinCluster = Position & { key: string; count: number; box: () => Box };

export function indexPins(pins: readonly MapPin[]) {
  const index = new Supercluster<MapPin>(CLUSTERING).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  /** What to draw in `view`, on a map `width` points wide: never more than `MAX_MARKERS`. */
  return function markersIn(view: Box, width: number) {
    let zoom = Math.floor(Math.log2(((360 / (view[2] - view[0])) * width) / TILE_POINTS));
    zoom = Math.max(0, Math.min(zoom, CLUSTERING.maxZoom + 1));
    let features = index.getClusters(view, zoom);
    while (features.length > MAX_MARKERS && zoom > 0) features = index.getClusters(view, --zoom);

    const markers = { pins: [] as MapPin[], clusters: [] as PinCluster[] };
    for (const { properties, geometry } of features.slice(0, MAX_MARKERS)) {
      if (!('cluster' in properties)) {
        markers.pins.push(properties);
        continue;
      }
      const { cluster_id: id, point_count: count } = properties;
      const [lng = 0, lat = 0] = geometry.coordinates;
      const box = () => boxAround(index.getLeaves(id, Infinity).map((leaf) => leaf.properties));
      markers.clusters.push({ key: `${id} ${count}`, lat, lng, count, box });
    }
    return markers;
  };
}
