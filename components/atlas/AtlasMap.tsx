import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { regionShapes } from '@/components/catalogue/regionShapes';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapCanvasProps, MapCircle, MapPin } from '@/components/map/mapTypes';
import type { Place } from '@/core/api/atlas';
import { heatSpots } from '@/core/atlas/heat';
import type { Visit } from '@/core/atlas/passport';
import { METRES_PER_DEGREE, type Position } from '@/core/geo/distance';
import { atLeast, type Box } from '@/core/maps/box';
import { useCatalogue } from '@/hooks/useCatalogue';

export const PIN_TONES = { visited: 'wine', waiting: 'outline', saved: 'gold' } as const;

const SURROUNDINGS_M = 2500;
const SPOTS_ACROSS = 9;
const SMALLEST_SPOT_M = 300;
const LARGEST_SPOT_M = 1_200_000;
/** Stacked discs make a soft glow out of the plain circles that every map can draw. */
const GLOW = [
  { reach: 1, tone: 'gold', strength: 0.2 },
  { reach: 0.78, tone: 'gold', strength: 0.3 },
  { reach: 0.56, tone: 'gold', strength: 0.45 },
  { reach: 0.42, tone: 'wine', strength: 0.3 },
  { reach: 0.24, tone: 'wine', strength: 0.6 },
] as const;

export type MapLayer = 'pins' | 'heat';

type AtlasMapProps = Pick<MapCanvasProps, 'focus' | 'areas' | 'insets' | 'interactive'> & {
  layer: MapLayer;
  visits: Visit[];
  saved: Place[];
  /** What the heatmap shows, where that is not every visit. */
  heatPoints?: Position[];
};

export function AtlasMap({
  layer,
  visits,
  saved,
  heatPoints = visits,
  areas,
  ...map
}: AtlasMapProps) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const visitedRegions = useMemo(() => {
    const ids = new Set(visits.map(({ place }) => place.regionId));
    return regionShapes(catalogue, (id) => ids.has(id));
  }, [catalogue, visits]);
  const focus = atLeast(map.focus, SURROUNDINGS_M);
  const pins = useMemo(() => pinsFor(visits, saved), [visits, saved]);
  const radiusM = spotRadius(focus);
  const circles = useMemo(() => glowFor(heatPoints, radiusM), [heatPoints, radiusM]);

  const count = pins.filter(({ tone }) => tone !== PIN_TONES.saved).length;
  const content =
    layer === 'heat'
      ? { label: t('atlas.map.heatLabel'), circles, areas }
      : { label: t('atlas.map.pinsLabel', { count }), pins, ...visitedRegions };
  return (
    <MapCanvas
      {...map}
      {...content}
      focus={focus}
      onPinPress={(id) => router.push(`/winery/${id}`)}
    />
  );
}

function pinsFor(visits: Visit[], saved: Place[]): MapPin[] {
  const pins = new Map<string, MapPin>();
  const add = (place: Place, tone: MapPin['tone']) => pins.set(place.id, { ...place, tone });
  for (const place of saved) add(place, PIN_TONES.saved);
  // Newest first, so a winery's first visit has the last word.
  for (const { place, waiting } of visits) add(place, PIN_TONES[waiting ? 'waiting' : 'visited']);
  return [...pins.values()];
}

function spotRadius([west, south, east, north]: Box): number {
  const spanM = Math.max(east - west, north - south) * METRES_PER_DEGREE;
  return Math.min(LARGEST_SPOT_M, Math.max(SMALLEST_SPOT_M, spanM / SPOTS_ACROSS));
}

function glowFor(points: Position[], radiusM: number): MapCircle[] {
  const spots = heatSpots(points, radiusM / 2);
  return GLOW.flatMap(({ reach, tone, strength }) =>
    spots.map(({ id, lat, lng, heat }) => ({
      id: `${id} ${reach}`,
      lat,
      lng,
      tone,
      radiusM: radiusM * reach * (0.7 + 0.3 * heat),
      strength: tone === 'wine' ? strength * heat : strength,
    })),
  );
}
