import { memo, useMemo } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import { areaLook, CIRCLE_STRENGTH, ROUTE_WIDTH } from '@/components/map/mapLook';
import type { MapArea, MapCircle, MapRoute } from '@/components/map/mapTypes';
import { toLatLng } from '@/components/map/native/coordinates';
import { colors } from '@/constants/theme';
import { boxesOverlap, boxOfOutline, polygonsOf, type Box } from '@/core/maps/box';

const MAX_AREAS = 40;
const DASHES = [6, 8];

/** Only those in view, and not too many: each is a native object. */
export function Areas({ areas, view }: { areas: readonly MapArea[]; view: Box }) {
  const boxed = useMemo(
    () => areas.map((area) => ({ area, box: boxOfOutline(area.outline) })),
    [areas],
  );
  return boxed
    .filter(({ box }) => boxesOverlap(box, view))
    .slice(0, MAX_AREAS)
    .map(({ area }) => <AreaShape key={area.id} {...area} />);
}

const AreaShape = memo(function AreaShape(area: MapArea) {
  const { fill, edge, strength } = areaLook(area);
  return polygonsOf(area.outline).map(([shell = [], ...holes], index) => (
    <Polygon
      key={index}
      coordinates={shell.map(toLatLng)}
      holes={holes.map((hole) => hole.map(toLatLng))}
      fillColor={tint(fill, strength)}
      strokeColor={tint(edge, 0.45)}
    />
  ));
});

export const CircleShape = memo(function CircleShape(circle: MapCircle) {
  const { radiusM, tone = 'wine', strength = CIRCLE_STRENGTH } = circle;
  return (
    <Circle
      center={toLatLng(circle)}
      radius={radiusM}
      fillColor={tint(colors[tone], strength)}
      strokeColor={colors.clear}
    />
  );
});

export const RouteShape = memo(function RouteShape({ path, tone = 'wine', dashed }: MapRoute) {
  return (
    <Polyline
      coordinates={path.map(toLatLng)}
      strokeColor={colors[tone]}
      strokeWidth={ROUTE_WIDTH}
      lineDashPattern={dashed ? DASHES : undefined}
    />
  );
});

function tint(hexColor: string, strength: number): string {
  const alpha = Math.round(strength * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}
