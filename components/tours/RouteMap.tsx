import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapCanvas } from '@/components/map/MapCanvas';
import { radius, space } from '@/constants/theme';
import type { TourPlan } from '@/core/api/tours';
import { decodePath } from '@/core/geo/path';
import { boxAround } from '@/core/maps/box';
import { ORIGIN_ID } from '@/core/tours/rules';

const ROOM_FOR_NAMES = { bottom: space.lg };

/** A tour's numbered stops and legs, as a picture in a scrolling page. */
export function RouteMap({ plan: { stops, legs } }: { plan: Pick<TourPlan, 'stops' | 'legs'> }) {
  const { t } = useTranslation();
  const shapes = useMemo(() => {
    const routes = legs.map((leg) => ({
      id: String(leg.index),
      path: decodePath(leg.geometry),
      dashed: leg.fromId === ORIGIN_ID,
    }));
    const pins = stops.map((stop, index) => ({ ...stop, number: index + 1 }));
    return { routes, pins, focus: boxAround([...stops, ...routes.flatMap(({ path }) => path)]) };
  }, [stops, legs]);
  return (
    <MapCanvas
      label={t('tours.builder.map')}
      interactive={false}
      insets={ROOM_FOR_NAMES}
      style={styles.map}
      {...shapes}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.card, overflow: 'hidden' },
});
