import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { ROUTE_WIDTH, STOP_RADIUS, TRAVELLER_RADIUS } from '@/components/map/mapLook';
import { palette } from '@/core/look/palette';
import { SELECTED_PIN_SCALE } from '@/core/maps/pinShape';
import { LABEL_FONT, LABEL_HALO } from '@/core/maps/style';

const color: ExpressionSpecification = ['get', 'color'];
const isCluster: ExpressionSpecification = ['has', 'point_count'];
const rim = { 'circle-stroke-color': palette.raised, 'circle-stroke-width': 2 };
const rounded = { 'line-cap': 'round', 'line-join': 'round' } as const;
const figure = { 'text-font': LABEL_FONT.bold, 'text-size': 13, 'text-allow-overlap': true };
const pinImage = {
  'icon-image': ['get', 'tone'] as ExpressionSpecification,
  'icon-anchor': 'bottom',
  'icon-allow-overlap': true,
  'icon-padding': 0,
} as const;

function names(source: string, minzoom: number, offsetEm: number): LayerSpecification {
  return {
    id: `${source}-names`,
    type: 'symbol',
    source,
    minzoom,
    filter: ['!', isCluster],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT.bold,
      'text-size': 11.5,
      'text-max-width': 8,
      'text-anchor': 'top',
      'text-offset': [0, offsetEm],
    },
    paint: { 'text-color': palette.wine, ...LABEL_HALO },
  };
}

function fill(source: string): LayerSpecification {
  const paint = { 'fill-color': ['get', 'fill'], 'fill-opacity': ['get', 'strength'] };
  return { id: source, type: 'fill', source, paint } as LayerSpecification;
}

export const AREA_LAYER = fill('areas');

/** Drawn over the roads and under the names of towns. */
export const GROUND_LAYERS: LayerSpecification[] = [
  {
    id: 'area-edges',
    type: 'line',
    source: 'areas',
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': ['get', 'edge'],
      'line-opacity': 0.45,
      'line-width': 1.2,
      'line-dasharray': [3, 2],
    },
  },
  fill('circles'),
  {
    id: 'route-casings',
    type: 'line',
    source: 'routes',
    layout: rounded,
    paint: { 'line-color': palette.raised, 'line-width': ROUTE_WIDTH + 3 },
  },
  {
    id: 'routes',
    type: 'line',
    source: 'routes',
    filter: ['!', ['get', 'dashed']],
    layout: rounded,
    paint: { 'line-color': color, 'line-width': ROUTE_WIDTH },
  },
  {
    id: 'dashed-routes',
    type: 'line',
    source: 'routes',
    filter: ['get', 'dashed'],
    paint: { 'line-color': color, 'line-width': ROUTE_WIDTH, 'line-dasharray': [1.5, 1] },
  },
];

/** Later layers win the room for their labels. */
export const MARKER_LAYERS: LayerSpecification[] = [
  names('pins', 9, 0.3),
  {
    id: 'captions',
    type: 'symbol',
    source: 'captions',
    minzoom: 2,
    maxzoom: 9.5,
    layout: {
      'text-field': ['get', 'text'],
      'text-font': LABEL_FONT.serif,
      'text-size': ['interpolate', ['linear'], ['zoom'], 4, 12, 9, 17],
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': 1.9,
    },
    paint: { 'text-color': palette.brand, ...LABEL_HALO },
  },
  names('stops', 8, 1.4),
  { id: 'pins', type: 'symbol', source: 'pins', filter: ['!', isCluster], layout: pinImage },
  {
    id: 'stops',
    type: 'circle',
    source: 'stops',
    paint: { 'circle-color': color, 'circle-radius': STOP_RADIUS, ...rim },
  },
  {
    id: 'stop-numbers',
    type: 'symbol',
    source: 'stops',
    layout: { 'text-field': ['to-string', ['get', 'number']], ...figure },
    paint: { 'text-color': ['match', ['get', 'tone'], 'gold', palette.text, palette.onBrand] },
  },
  {
    id: 'traveller-glow',
    type: 'circle',
    source: 'traveller',
    paint: { 'circle-color': palette.brand, 'circle-opacity': 0.18, 'circle-radius': 20 },
  },
  {
    id: 'traveller',
    type: 'circle',
    source: 'traveller',
    paint: { 'circle-color': palette.brand, 'circle-radius': TRAVELLER_RADIUS, ...rim },
  },
  {
    id: 'clusters',
    type: 'circle',
    source: 'pins',
    filter: isCluster,
    paint: {
      'circle-color': palette.raised,
      'circle-radius': ['step', ['get', 'point_count'], 13, 10, 15, 100, 17, 1000, 19],
      ...rim,
      'circle-stroke-color': palette.wine,
    },
  },
  {
    id: 'cluster-counts',
    type: 'symbol',
    source: 'pins',
    filter: isCluster,
    layout: { 'text-field': ['get', 'point_count_abbreviated'], ...figure },
    paint: { 'text-color': palette.wine },
  },
  names('selected', 0, 0.3),
  {
    id: 'selected',
    type: 'symbol',
    source: 'selected',
    layout: { ...pinImage, 'icon-size': SELECTED_PIN_SCALE },
  },
];

export const PRESSABLE_LAYERS = ['selected', 'stops', 'pins', 'clusters'];
