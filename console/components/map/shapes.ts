import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';

import type { MapCircle, MapShapes } from '@/console/components/map/mapTypes';
import { moveBy, type Position } from '@/core/geo/distance';
import { palette, type PaletteColor } from '@/core/look/palette';
import { LABEL_FONT, LABEL_HALO } from '@/core/maps/style';

export const SHAPE_SOURCE = 'shapes';
export const DOT_LAYER = 'dots';
const CIRCLE_SIDES = 64;

const lngLat = ({ lat, lng }: Position) => [lng, lat];

function circleOutline(circle: MapCircle): Geometry {
  const angles = [...Array(CIRCLE_SIDES).keys(), 0].map(
    (side) => (side / CIRCLE_SIDES) * 2 * Math.PI,
  );
  const { radiusM } = circle;
  const rim = angles.map((angle) =>
    moveBy(circle, radiusM * Math.sin(angle), radiusM * Math.cos(angle)),
  );
  return { type: 'Polygon', coordinates: [rim.map(lngLat)] };
}

function shape(geometry: Geometry, tone: PaletteColor, properties: object): Feature {
  return { type: 'Feature', geometry, properties: { color: palette[tone], ...properties } };
}

export function shapeData({
  areas = [],
  circles = [],
  lines = [],
  dots = [],
}: MapShapes): FeatureCollection {
  const features = [
    ...areas.map(({ outline, tone = 'brand' }) =>
      shape(outline, tone, { part: 'area', fill: 0.06 }),
    ),
    ...circles.map((circle) =>
      shape(circleOutline(circle), circle.tone ?? 'wine', { part: 'area', fill: 0.12 }),
    ),
    ...lines.map(({ path, tone = 'wine', dashed }) =>
      shape({ type: 'LineString', coordinates: path.map(lngLat) }, tone, {
        part: dashed ? 'dashes' : 'line',
      }),
    ),
    ...dots.map(({ id, name = '', tone = 'wine', ...at }) =>
      shape({ type: 'Point', coordinates: lngLat(at) }, tone, { part: 'dot', id, name }),
    ),
  ];
  return { type: 'FeatureCollection', features };
}

const only = (part: string) => ({
  source: SHAPE_SOURCE,
  filter: ['==', ['get', 'part'], part] as ['==', ['get', string], string],
});
const color: ['get', string] = ['get', 'color'];

export const SHAPE_LAYERS: LayerSpecification[] = [
  {
    ...only('area'),
    id: 'areas',
    type: 'fill',
    paint: { 'fill-color': color, 'fill-opacity': ['get', 'fill'] },
  },
  {
    ...only('area'),
    id: 'area-edges',
    type: 'line',
    paint: { 'line-color': color, 'line-width': 1.5 },
  },
  {
    ...only('line'),
    id: 'lines',
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': 4 },
  },
  {
    ...only('dashes'),
    id: 'dashes',
    type: 'line',
    paint: { 'line-color': color, 'line-width': 3, 'line-dasharray': [2, 1.5] },
  },
  {
    ...only('dot'),
    id: DOT_LAYER,
    type: 'circle',
    paint: {
      'circle-color': color,
      'circle-radius': 5.5,
      'circle-stroke-color': palette.raised,
      'circle-stroke-width': 1.5,
    },
  },
  {
    ...only('dot'),
    id: 'dot-names',
    type: 'symbol',
    minzoom: 11,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT.plain,
      'text-size': 12,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 0.8,
    },
    paint: { 'text-color': palette.text, ...LABEL_HALO },
  },
];
