import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PageMap } from '@/components/catalogue/PageMap';
import { WineryCard } from '@/components/catalogue/WineryCard';
import { MapDisc } from '@/components/map/MapDisc';
import { RegionGuidedTours } from '@/components/marketplace/RegionGuidedTours';
import { RegionPodcasts } from '@/components/podcasts/RegionPodcasts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Inline } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import type { Region } from '@/core/api/catalogue';
import { boxOfRegion } from '@/core/catalogue/featured';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useNow } from '@/hooks/useNow';
import { useSuggestedTour } from '@/hooks/useSuggestedTour';
import { useUser } from '@/hooks/useUser';
import { countryName, formatNumber } from '@/i18n/formats';
import { clearFilters, type CatalogueView } from '@/stores/catalogueView';

const MAP_HEIGHT = 240;
const WINERIES_SHOWN = 4;

export function RegionPage({ region }: { region: Region }) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const now = useNow();
  const isMember = useUser().membership === 'member';
  const { id, name, roads } = region;
  const wineries = catalogue.wineriesByRegion.get(id) ?? [];
  const areas = useMemo(() => [{ id, outline: region.bounds }], [id, region.bounds]);
  const highlights = [...wineries]
    .sort((a, b) => Number(b.narrated) - Number(a.narrated))
    .slice(0, WINERIES_SHOWN);

  function explore(layout: CatalogueView['layout']) {
    clearFilters({ regionId: id, layout });
    router.dismissTo('/');
  }

  const join = { label: t('explore.region.membership'), onPress: () => router.push('/membership') };
  return (
    <Screen
      title={name}
      footer={
        <Button icon="map" label={t('explore.region.explore')} onPress={() => explore('map')} />
      }
    >
      <PageMap
        height={MAP_HEIGHT}
        label={t('explore.region.mapLabel', { region: name })}
        focus={boxOfRegion(catalogue, region)}
        areas={areas}
        pins={catalogue.wineriesByRegion.get(id)}
      />
      <Column>
        <Text variant="capitals" color="goldText">
          {countryName(region.country)}
        </Text>
        {region.intro ? <Text>{region.intro}</Text> : null}
      </Column>
      <Column>
        <Inline align="stretch">
          <StatTile value={formatNumber(region.wineryCount)} label={t('explore.region.listed')} />
          <StatTile
            value={formatNumber(region.routableCount)}
            label={t('explore.region.routable')}
          />
        </Inline>
        <Inline align="stretch">
          <StatTile
            tone="gold"
            value={formatNumber(region.narratedCount)}
            label={t('explore.region.narrated')}
          />
          <StatTile
            tone="gold"
            value={formatNumber(region.audioMinutes)}
            label={t('explore.region.minutes')}
          />
        </Inline>
        {region.exclusive && (
          <Banner
            tone="gold"
            icon="crown"
            message={t('explore.region.exclusiveNote', { region: name })}
            action={isMember ? undefined : join}
          />
        )}
        {roads !== 'full' && (
          <Banner tone="neutral" icon="route" message={t(`explore.region.roads.${roads}`)} />
        )}
      </Column>
      <SuggestedTour region={region} />
      {wineries.length > 0 && (
        <Section
          title={t('explore.region.wineries')}
          action={{
            label: t('explore.region.seeAll', { count: wineries.length }),
            onPress: () => explore('list'),
          }}
        >
          {highlights.map((winery) => (
            <WineryCard key={winery.id} winery={winery} region={region} now={now} />
          ))}
        </Section>
      )}
      <RegionPodcasts regionId={id} />
      <RegionGuidedTours regionId={id} />
    </Screen>
  );
}

function SuggestedTour({ region }: { region: Region }) {
  const { t } = useTranslation();
  const { stops, plan } = useSuggestedTour(region);
  if (stops.length === 0) return null;
  return (
    <Section title={t('explore.suggestion.section')}>
      <Card>
        {stops.map(({ id, name }, index) => (
          <Inline key={id} gap="md">
            <MapDisc figure={index + 1} />
            <Column grow>
              <Text variant="name">{name}</Text>
            </Column>
          </Inline>
        ))}
        <Button kind="secondary" icon="route" label={t('explore.suggestion.plan')} onPress={plan} />
      </Card>
    </Section>
  );
}
