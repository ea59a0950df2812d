import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { suggestBikeLoop } from '@/core/api/tours';
import type { Position } from '@/core/geo/distance';
import { Refusal } from '@/core/refusal';
import { BIKE_LOOP_LIMIT_M } from '@/core/tours/rules';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useDistanceFormat } from '@/hooks/useDistanceFormat';
import { describeFailure } from '@/i18n/formats';
import { call } from '@/services/api';
import { newDraft, originAt, useDraft } from '@/stores/draft';
import { locate } from '@/stores/location';

const LENGTH_M = { min: 5000, max: BIKE_LOOP_LIMIT_M, step: 5000 };
const USUAL_LENGTH_M = 20_000;

/** "A loop of about N km from here", or from the draft's first stop when planning from afar. */
export function BikeLoopSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const distance = useDistanceFormat();
  const firstStop = useCatalogue().wineryById.get(useDraft((draft) => draft.stopIds[0] ?? ''));
  const [distanceM, setDistanceM] = useState(USUAL_LENGTH_M);
  const [from, setFrom] = useState<Position>();
  const find = useMutation({
    async mutationFn() {
      const place = from ?? (await locate());
      if (!place) throw new Refusal(400, 'noPosition', t('tours.builder.noPosition'));
      const near = { lat: place.lat, lng: place.lng };
      const { stopIds } = await call(suggestBikeLoop, { body: { near, distanceM } });
      newDraft({ mode: 'bike', loop: true, stopIds, ...originAt(from ? undefined : near) });
      onClose();
      router.push('/tour/builder');
    },
  });

  return (
    <Sheet
      visible
      title={t('tours.bikeLoop.title')}
      onClose={onClose}
      footer={
        <Button
          icon="bike"
          label={t('tours.bikeLoop.find')}
          busy={find.isPending}
          onPress={find.mutate}
        />
      }
    >
      <Text variant="secondary">{t('tours.bikeLoop.intro')}</Text>
      <Stepper
        label={t('tours.bikeLoop.length')}
        {...LENGTH_M}
        value={distanceM}
        format={distance}
        onChange={setDistanceM}
      />
      <RowGroup>
        <Row
          icon="locate"
          title={t('tours.bikeLoop.here')}
          selected={!from}
          onPress={() => setFrom(undefined)}
        />
        {firstStop && (
          <Row
            icon="pin"
            title={t('tours.bikeLoop.from', { name: firstStop.name })}
            selected={Boolean(from)}
            onPress={() => setFrom(firstStop)}
          />
        )}
      </RowGroup>
      {find.error && <Banner tone="caution" message={describeFailure(find.error)} />}
    </Sheet>
  );
}
