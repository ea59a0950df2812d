import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewTripPicker } from '@/components/atlas/NewTripPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Column, Inline } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { RegionProgress } from '@/core/atlas/passport';
import { MIN_STOPS } from '@/core/tours/rules';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNextTrip } from '@/hooks/useNextTrip';
import { countryName } from '@/i18n/formats';

const SHOWN_AT_FIRST = 3;

export function RegionProgressList({ regions }: { regions: RegionProgress[] }) {
  const { t } = useTranslation();
  const { regionById } = useCatalogue();
  const planTrip = useNextTrip();
  const [isPicking, setPicking] = useState(false);
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);

  function nextStep({ regionId, name, visited, listed }: RegionProgress) {
    if (listed > 0 && visited === listed) {
      return <Tag tone="gold" icon="crown" label={t('atlas.regions.complete')} />;
    }
    if ((regionById.get(regionId)?.routableCount ?? 0) < MIN_STOPS) {
      return <Text variant="caption">{t('atlas.regions.noRoads')}</Text>;
    }
    return (
      <Button
        compact
        kind="secondary"
        icon="route"
        label={t('atlas.trip.plan')}
        aria-label={t('atlas.trip.planIn', { region: name })}
        onPress={() => planTrip(regionId)}
      />
    );
  }

  return (
    <Section
      title={t('atlas.regions.title')}
      action={{ label: t('atlas.regions.elsewhere'), onPress: () => setPicking(true) }}
    >
      {regions.slice(0, shownCount).map((region) => (
        <Card key={region.regionId}>
          <Inline>
            <Column grow gap="xxs">
              <Text variant="name">{region.name}</Text>
              <Text variant="caption">{countryName(region.country)}</Text>
            </Column>
            {region.listed > 0 && (
              <Text variant="subheading" color="brand">
                {t('atlas.fraction', { done: region.visited, all: region.listed })}
              </Text>
            )}
          </Inline>
          <ProgressBar label={region.name} fraction={region.visited / region.listed} />
          <Inline>{nextStep(region)}</Inline>
        </Card>
      ))}
      {regions.length > shownCount && (
        <Button
          kind="quiet"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount * SHOWN_AT_FIRST)}
        />
      )}
      <NewTripPicker visible={isPicking} onClose={() => setPicking(false)} />
    </Section>
  );
}
