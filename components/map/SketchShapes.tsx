import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { areaLook, CIRCLE_STRENGTH, ROUTE_WIDTH } from '@/components/map/mapLook';
import type { MapCanvasProps } from '@/components/map/mapTypes';
import { tracePath, type Projection } from '@/components/map/sketchProjection';
import { colors } from '@/constants/theme';
import type { Position } from '@/core/geo/distance';
import { boxesOverlap, boxOfOutline, polygonsOf } from '@/core/maps/box';

type SketchShapesProps = Pick<MapCanvasProps, 'areas' | 'circles' | 'routes'> & {
  projection: Projection;
};

export function SketchShapes({ areas, circles, routes, projection }: SketchShapesProps) {
  const { place, view, pointsPerMetre } = projection;
  const trace = (path: readonly Position[]) => tracePath(path.map(place));

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} pointerEvents="none">
      {areas
        ?.filter(({ outline }) => boxesOverlap(boxOfOutline(outline), view))
        .map((area) => ({ ...area, ...areaLook(area) }))
        .map(({ id, outline, fill, edge, strength }) => (
          <Path
            key={id}
            d={polygonsOf(outline).flat().map(trace).join('')}
            fill={fill}
            fillRule="evenodd"
            fillOpacity={strength}
            stroke={edge}
            strokeOpacity={0.45}
          />
        ))}
      {circles?.map(({ id, radiusM, tone = 'wine', strength = CIRCLE_STRENGTH, ...centre }) => (
        <Circle
          key={id}
          cx={place(centre).x}
          cy={place(centre).y}
          r={radiusM * pointsPerMetre}
          fill={colors[tone]}
          fillOpacity={strength}
        />
      ))}
      {routes?.map(({ id, path, tone = 'wine', dashed }) => (
        <Path
          key={id}
          d={trace(path)}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={ROUTE_WIDTH}
          strokeLinejoin="round"
          strokeDasharray={dashed ? '6 4' : undefined}
        />
      ))}
    </Svg>
  );
}
