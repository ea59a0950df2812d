import type { FeatureCollection, Geometry } from 'geojson';

import { areaLook, CIRCLE_STRENGTH } from '@/components/map/mapLook';
import type { MapArea, MapCaption, MapCircle, MapPin, MapRoute } from '@/components/map/mapTypes';
import { moveBy, type Position } from '@/core/geo/distance';
import { palette } from '@/core/look/palette';

const CIRCLE_CORNERS = 40;

const pair = ({ lat, lng }: Position) => [lng, lat];
const point = (place: Position): Geometry => ({ type: 'Point', coordinates: pair(place) });

function collect<Item>(describe: (item: Item) => [Geometry, object]) {
  return (items: readonly Item[]): FeatureCollection => ({
    type: 'FeatureCollection',
    features: items
      .map(describe)
      .map(([geometry, properties]) => ({ type: 'Feature', geometry, properties })),
  });
}

const pins = collect(({ id, name = '', tone = 'wine', number, ...place }: MapPin) => [
  point(place),
  { id, name, tone, color: palette[tone], ...(number !== undefined && { number }) },
]);

function ringOf(circle: MapCircle) {
  return Array.from({ length: CIRCLE_CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % CIRCLE_CORNERS)) / CIRCLE_CORNERS;
    return pair(moveBy(circle, circle.radiusM * Math.cos(angle), circle.radiusM * Math.sin(angle)));
  });
}

/** Each kind of overlay as the GeoJSON of the map source of the same name. */
export const overlayData = {
  pins,
  stops: pins,
  selected: pins,
  routes: collect(({ path, tone = 'wine', dashed = false }: MapRoute) => [
    { type: 'LineString', coordinates: path.map(pair) },
    { color: palette[tone], dashed },
  ]),
  areas: collect((area: MapArea) => [area.outline, areaLook(area)]),
  circles: collect((circle: MapCircle) => [
    { type: 'Polygon', coordinates: [ringOf(circle)] },
    { fill: palette[circle.tone ?? 'wine'], strength: circle.strength ?? CIRCLE_STRENGTH },
  ]),
  captions: collect(({ text, ...place }: MapCaption) => [point(place), { text }]),
  traveller: collect((place: Position) => [point(place), {}]),
};

export type OverlayName = keyof typeof overlayData;
