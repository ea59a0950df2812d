import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';

import { getTile, TILE_ZOOMS, type TileSet } from '@/core/api/basemap';
import { urlFor } from '@/core/api/endpoint';
import { palette } from '@/core/look/palette';

export const MAP_CREDIT = '© OpenStreetMap contributors · OpenMapTiles · Natural Earth';

/** A printed touring map in the app's tones. */
export const mapColors = {
  land: '#EAE6CC',
  water: '#B4D0D0',
  vineyard: '#CBD7A3',
  wineCountry: '#9DB560',
  lane: '#FFFDF6',
  laneEdge: '#BDB294',
  highway: '#F3D48B',
  highwayEdge: '#C29E52',
} as const;

// The browser draws labels from its own fonts. MapLibre reads the weight from the first name.
const SANS = ['system-ui', 'Helvetica', 'Arial'];
export const LABEL_FONT = {
  plain: ['Sans Medium', ...SANS],
  bold: ['Sans Semibold', ...SANS],
  serif: ['SerifSemiBold', 'Georgia', 'serif'],
};
export const LABEL_HALO = { 'text-halo-color': palette.page, 'text-halo-width': 1.5 };

/** Fills go before the first of these layers, and lines before the second. */
export const FIRST_DETAIL_LAYER = 'vineyards';
export const FIRST_LABEL_LAYER = 'hamlets';

/** The router's classes run from 0, a motorway, to 7, a service road. */
const ROAD_GROUPS = [
  { id: 'lanes', classes: [6, 7], minzoom: 12, weight: 0.45 },
  { id: 'streets', classes: [4, 5], minzoom: 9, weight: 0.8 },
  { id: 'main-roads', classes: [3], minzoom: 8, weight: 1 },
  { id: 'highways', classes: [0, 1, 2], minzoom: 8, weight: 1.2 },
];

const ROADS = {
  type: 'line',
  source: 'roads',
  'source-layer': 'edges',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
} as const;

function roadLayers(part: 'edge' | 'surface'): LayerSpecification[] {
  const rim = part === 'edge' ? 1.3 : 0;
  return ROAD_GROUPS.map(({ id, classes, minzoom, weight }) => {
    const kind = id === 'highways' ? 'highway' : 'lane';
    const widths = [8, weight + rim / 2, 12, 3.4 * weight + rim, 17, 14 * weight + rim];
    return {
      ...ROADS,
      id: `${id}-${part}`,
      minzoom,
      filter: ['in', ['get', 'road_class'], ['literal', classes]],
      paint: {
        'line-color': mapColors[part === 'edge' ? (`${kind}Edge` as const) : kind],
        'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], ...widths],
      },
    };
  });
}

/** Points that cover about so many metres of ground, at the latitudes where vines grow. */
function groundWidth(metres: number): ExpressionSpecification {
  const atZoom = (zoom: number) => (metres * 2 ** zoom) / 62_000;
  return ['interpolate', ['exponential', 2], ['zoom'], 0, atZoom(0), 22, atZoom(22)];
}

function fill(source: TileSet, layer: string, color: string): LayerSpecification {
  return { id: layer, type: 'fill', source, 'source-layer': layer, paint: { 'fill-color': color } };
}

function placeNames(id: string, kinds: string[], minzoom: number, size: number) {
  return {
    id,
    type: 'symbol',
    source: 'scenery',
    'source-layer': 'places',
    minzoom,
    filter: ['in', ['get', 'kind'], ['literal', kinds]],
    layout: {
      'text-field': ['get', 'name'],
      'text-font': LABEL_FONT.plain,
      'text-size': size,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
      'text-max-width': 8,
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 1.2,
    },
    paint: { 'text-color': palette.textSoft, ...LABEL_HALO },
  } satisfies LayerSpecification;
}

/** The base map of app and console, drawn only from the tiles of the server at `origin`. */
export function baseMapStyle(origin: string): StyleSpecification {
  const source = (set: TileSet) => {
    const path = urlFor(getTile, { params: { set, z: '{z}', x: '{x}', y: '{y}' } });
    return { type: 'vector' as const, tiles: [origin + decodeURI(path)], ...TILE_ZOOMS[set] };
  };
  return {
    version: 8,
    sources: { coast: source('coast'), scenery: source('scenery'), roads: source('roads') },
    layers: [
      // Offline there are no tiles, and pins should stand on paper and not in the sea.
      { id: 'paper', type: 'background', paint: { 'background-color': mapColors.land } },
      fill('coast', 'ocean', mapColors.water),
      fill('coast', 'land', mapColors.land),
      {
        id: 'borders',
        type: 'line',
        source: 'coast',
        'source-layer': 'borders',
        paint: { 'line-color': mapColors.laneEdge },
      },
      // The world's coast is a kilometre out in places. Around a winery or a road, there is land.
      {
        id: 'sites',
        type: 'circle',
        source: 'coast',
        'source-layer': 'sites',
        minzoom: TILE_ZOOMS.roads.minzoom,
        paint: { 'circle-color': mapColors.land, 'circle-radius': groundWidth(600) },
      },
      {
        ...ROADS,
        id: 'roadside',
        paint: { 'line-color': mapColors.land, 'line-width': groundWidth(1100) },
      },
      fill('scenery', 'surveyed', mapColors.land),
      fill('scenery', 'vineyards', mapColors.vineyard),
      fill('scenery', 'water', mapColors.water),
      {
        id: 'rivers',
        type: 'line',
        source: 'scenery',
        'source-layer': 'rivers',
        minzoom: 9,
        paint: {
          'line-color': mapColors.water,
          'line-width': ['interpolate', ['linear'], ['zoom'], 9, 0.8, 15, 3],
        },
      },
      ...roadLayers('edge'),
      ...roadLayers('surface'),
      placeNames(FIRST_LABEL_LAYER, ['hamlet', 'suburb'], 12, 9.5),
      placeNames('villages', ['village'], 10, 10),
      placeNames('towns', ['town', 'city'], 8, 11.5),
    ],
  };
}
