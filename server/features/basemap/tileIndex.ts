import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, GeoJsonProperties, Geometry } from 'geojson';

import type { Box } from '@/core/maps/box';

export type Tile = { z: number; x: number; y: number };

/** Cuts named layers of features into vector tiles, each when it is first asked for. */
export function indexLayers(layers: Record<string, Feature[]>, maxZoom: number) {
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom, indexMaxZoom: 0 }),
  }));
  return ({ z, x, y }: Tile) =>
    indexes.map(({ name, index }) => ({ name, features: index.getTile(z, x, y)?.features ?? [] }));
}

type TileLayers = ReturnType<ReturnType<typeof indexLayers>>;

/** Layers of the same name are joined. */
export function encodeTile(parts: TileLayers): Uint8Array {
  const layers: Record<string, Pick<TileLayers[number], 'features'>> = {};
  for (const { name, features } of parts.filter((part) => part.features.length > 0)) {
    layers[name] = { features: (layers[name]?.features ?? []).concat(features) };
  }
  return fromGeojsonVt(layers, { version: 2, extent: 4096 });
}

export function shape(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function rectangle([west, south, east, north]: Box): Feature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return shape({ type: 'Polygon', coordinates: [ring] });
}
