import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapCanvas } from '@/components/map/MapCanvas';
import { radius } from '@/constants/theme';
import type { Leg, Stop } from '@/core/engine/types';
import type { Position } from '@/core/geo/distance';
import { decodePath } from '@/core/geo/path';
import { boxAround } from '@/core/maps/box';
import { ORIGIN_ID } from '@/core/tours/rules';

type RouteMapProps = { stops: readonly Stop[]; legs: readonly Leg[]; traveller?: Position };

/** A tour's numbered stops and legs, as a picture in a scrolling page. */
export function RouteMap({ stops, legs, traveller }: RouteMapProps) {
  const { t } = useTranslation();
  const shapes = useMemo(() => {
    const routes = legs
      .filter(({ geometry }) => geometry)
      .map(({ fromId, geometry }, index) => ({
        id: String(index),
        path: decodePath(geometry),
        dashed: fromId === ORIGIN_ID,
      }));
    const pins = stops.map((stop, index) => ({ ...stop, number: index + 1 }));
    return { routes, pins, focus: boxAround([...stops, ...routes.flatMap(({ path }) => path)]) };
  }, [stops, legs]);
  return (
    <MapCanvas
      label={t('tours.builder.map')}
      interactive={false}
      traveller={traveller}
      style={styles.map}
      {...shapes}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.card, overflow: 'hidden' },
});
