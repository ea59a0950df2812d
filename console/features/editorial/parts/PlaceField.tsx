import { SimpleGrid, Stack, Text } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/console/api';
import { NumberField } from '@/console/components/form/fields';
import { ConsoleMap } from '@/console/components/map/ConsoleMap';
import { field } from '@/console/features/editorial/parts/formats';
import { getRegionPlaces } from '@/core/api/editorialStaff';
import { latitude, longitude } from '@/core/api/fields';
import { metresBetween, type Position } from '@/core/geo/distance';
import { boxAround, boxNear, boxOfOutline, WORLD_BOX } from '@/core/maps/box';
import { DEFAULT_TRIGGER_RADIUS_M } from '@/core/tours/rules';

const FIELDS = {
  winery: ['lat', 'lng', 'checkInRadiusM'],
  trigger: ['triggerLat', 'triggerLng', 'triggerRadiusM'],
} as const;
const VIEW_RADIUS_M = { winery: 450, trigger: 900 };

export function useRegionPlaces() {
  const id: string | null = useWatch({ name: 'regionId' });
  return useRead(getRegionPlaces, { params: { id: id ?? '' } }, { enabled: Boolean(id) }).data;
}

export function usePlaceSetter(of: keyof typeof FIELDS) {
  const { setValue, formState } = useFormContext();
  const [latName, lngName] = FIELDS[of];
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  return ({ lat, lng }: Position) => {
    setValue(latName, lat, options);
    setValue(lngName, lng, options);
  };
}

/** A pin to drag, its circle, and the same three numbers to type. */
export function PlaceField({ of }: { of: keyof typeof FIELDS }) {
  const { t } = useTranslation();
  const setPlace = usePlaceSetter(of);
  const [latName, lngName, radiusName] = FIELDS[of];
  const [lat, lng, radius, ownId] = useWatch({ name: [latName, lngName, radiusName, 'id'] });
  const places = useRegionPlaces();
  const isPlaced = latitude.safeParse(lat).success && longitude.safeParse(lng).success;
  const handles = useMemo(() => (isPlaced ? [{ lat, lng }] : []), [isPlaced, lat, lng]);
  const [pin] = handles;

  // The camera follows a pin that was typed or picked from a list, but not one put down on the map.
  const [followed, setFollowed] = useState(pin);
  const [dropped, setDropped] = useState<Position>();
  if (pin && pin !== followed && !(dropped && metresBetween(dropped, pin) === 0)) setFollowed(pin);
  const regionBox =
    places &&
    (places.wineries.length > 1 ? boxAround(places.wineries) : boxOfOutline(places.bounds));
  const focus = followed ? boxNear(followed, VIEW_RADIUS_M[of]) : (regionBox ?? WORLD_BOX);

  function drop(at: Position) {
    setDropped(at);
    setPlace(at);
  }

  const radii: number[] = radius
    ? [radius]
    : of === 'trigger'
      ? Object.values(DEFAULT_TRIGGER_RADIUS_M)
      : [];
  const dots = [
    ...(places?.wineries ?? []).map((winery) => ({ ...winery, tone: 'brand' as const })),
    ...(of === 'trigger' ? (places?.clips ?? []) : []).map((clip) => ({
      ...clip,
      name: '',
      tone: 'gold' as const,
    })),
  ].filter(({ id }) => id !== ownId);

  return (
    <Stack gap="xs">
      <ConsoleMap
        label={t('editorial.map.label')}
        focus={focus}
        areas={places && [{ outline: places.bounds }]}
        circles={pin && radii.map((radiusM) => ({ ...pin, radiusM }))}
        dots={dots}
        handles={handles}
        onHandleMove={(_, to) => drop(to)}
        onPress={drop}
      />
      <Text size="sm" c="dimmed">
        {t(`editorial.map.${!pin ? 'placePin' : of === 'winery' ? 'dragPin' : 'dragTrigger'}`)}{' '}
        {of === 'trigger' && t('editorial.hints.radius', DEFAULT_TRIGGER_RADIUS_M)}
      </Text>
      <SimpleGrid cols={3}>
        <NumberField {...field(latName)} />
        <NumberField {...field(lngName)} />
        <NumberField {...field(radiusName)} suffix={t('editorial.form.metres')} />
      </SimpleGrid>
    </Stack>
  );
}
