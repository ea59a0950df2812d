import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageMap } from '@/components/catalogue/PageMap';
import { ReportSheet } from '@/components/catalogue/ReportSheet';
import { WeekHours } from '@/components/catalogue/WeekHours';
import { WineryFacts } from '@/components/catalogue/WineryFacts';
import { WineryStories } from '@/components/catalogue/WineryStories';
import { CheckInButton } from '@/components/checkIns/CheckInButton';
import { SaveForLaterButton } from '@/components/checkIns/SaveForLaterButton';
import { BookTastingButton } from '@/components/concierge/BookTastingButton';
import { WineryJournal } from '@/components/journal/WineryJournal';
import { RegionGuidedTours } from '@/components/marketplace/RegionGuidedTours';
import { RegionPodcasts } from '@/components/podcasts/RegionPodcasts';
import { TourFooter } from '@/components/tours/TourFooter';
import { Banner } from '@/components/ui/Banner';
import { Column, Inline } from '@/components/ui/Layout';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Region, Winery } from '@/core/api/catalogue';
import { boxNear } from '@/core/maps/box';
import { useNow } from '@/hooks/useNow';
import { countryName, dotted } from '@/i18n/formats';
import { openDirections } from '@/services/directions';
import { openLink } from '@/services/links';

const MAP_HEIGHT = 180;
const MAP_REACH_M = 1000;

export function WineryPage({ winery, region }: { winery: Winery; region: Region }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isReporting, setIsReporting] = useState(false);
  const { id, name, lat, lng, listed, routable, website } = winery;
  const pins = useMemo(() => [{ id, lat, lng }], [id, lat, lng]);
  const areas = useMemo(() => [{ id: region.id, outline: region.bounds }], [region]);

  return (
    <Screen title={name} footer={listed && routable && <TourFooter wineryId={id} />}>
      <PageMap
        height={MAP_HEIGHT}
        label={t('explore.winery.mapLabel', { name })}
        focus={boxNear(winery, MAP_REACH_M)}
        pins={pins}
        areas={areas}
        selectedPinId={id}
      />
      <Column>
        <Text variant="capitals" color="goldText">
          {dotted([region.name, countryName(region.country)])}
        </Text>
        {winery.summary ? <Text>{winery.summary}</Text> : null}
        <WineryFacts winery={winery} region={region} />
      </Column>
      {listed ? (
        <Column>
          <CheckInButton wineryId={id} />
          <Inline wrap>
            <BookTastingButton wineryId={id} />
            <SaveForLaterButton wineryId={id} />
          </Inline>
          {!routable && (
            <Banner icon="route" tone="neutral" message={t('explore.winery.offRoad')} />
          )}
        </Column>
      ) : (
        <Banner tone="caution" message={t('explore.winery.archived')} />
      )}
      {winery.narrated && <WineryStories wineryId={id} />}
      <Section title={t('explore.winery.visit')}>
        {winery.hours ? <WeekHours winery={winery} timeZone={region.timeZone} now={now} /> : null}
        <RowGroup>
          <Row
            icon="directions"
            title={t('explore.winery.directions')}
            detail={winery.address ?? undefined}
            onPress={() => openDirections(winery)}
          />
          {website ? (
            <Row
              icon="link"
              title={t('explore.winery.website')}
              detail={website.replace(/^https?:\/\/(www\.)?|\/.*/g, '')}
              onPress={() => openLink(website)}
            />
          ) : null}
          {region.listed && (
            <Row
              icon="map"
              title={t('explore.region.about', { region: region.name })}
              onPress={() => router.push(`/region/${region.id}`)}
            />
          )}
          <Row icon="flag" title={t('explore.report.title')} onPress={() => setIsReporting(true)} />
        </RowGroup>
      </Section>
      <WineryJournal wineryId={id} />
      {region.listed && <RegionPodcasts regionId={region.id} />}
      {region.listed && <RegionGuidedTours regionId={region.id} />}
      <ReportSheet wineryId={id} visible={isReporting} onClose={() => setIsReporting(false)} />
    </Screen>
  );
}
