import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyAtlas } from '@/components/atlas/EmptyAtlas';
import { MapPreview } from '@/components/atlas/MapPreview';
import { RegionProgressList } from '@/components/atlas/RegionProgressList';
import { SavedWineryRow } from '@/components/atlas/SavedWineryRow';
import { Timeline } from '@/components/atlas/Timeline';
import { BadgeGrid, BADGES_IN_A_ROW } from '@/components/badges/BadgeGrid';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import type { Passport } from '@/hooks/usePassport';
import { formatNumber } from '@/i18n/formats';

const BADGES_SHOWN = 2 * BADGES_IN_A_ROW;
const ROWS_SHOWN = 3;
const TILES = [
  ['wineries', 'wine'],
  ['regions', 'brand'],
  ['countries', 'gold'],
] as const;

export function AtlasOverview({ visits, saved, places, totals, regions, medals }: Passport) {
  const { t } = useTranslation();
  const hasVisits = visits.length > 0;
  const waitingCount = visits.filter(({ waiting }) => waiting).length;
  const seeAll = (href: Href) => ({ label: t('common.seeAll'), onPress: () => router.push(href) });

  return (
    <>
      <Column gap="md">
        {waitingCount > 0 && (
          <Banner tone="gold" icon="clock" message={t('atlas.waiting', { count: waitingCount })} />
        )}
        {hasVisits ? (
          <>
            <Inline align="stretch">
              {TILES.map(([total, tone]) => (
                <StatTile
                  key={total}
                  tone={tone}
                  value={formatNumber(totals[total])}
                  label={t(`atlas.totals.${total}`, { count: totals[total] })}
                />
              ))}
            </Inline>
            <MapPreview visits={visits} saved={saved} places={places} />
          </>
        ) : (
          <EmptyAtlas />
        )}
        <Button
          icon="pin"
          label={t('atlas.checkInNearby')}
          onPress={() => router.push('/near-me')}
        />
      </Column>
      {medals.length > 0 && (
        <Section title={t('atlas.badges.title')} action={seeAll('/atlas/badges')}>
          <BadgeGrid medals={medals.slice(0, BADGES_SHOWN)} />
        </Section>
      )}
      {hasVisits && (
        <>
          <RegionProgressList regions={regions} />
          <Section title={t('atlas.timeline.recent')} action={seeAll('/atlas/timeline')}>
            <Timeline visits={visits} latest={ROWS_SHOWN} />
          </Section>
        </>
      )}
      <Section
        title={t('atlas.saved.title')}
        action={saved.length > ROWS_SHOWN ? seeAll('/atlas/saved') : undefined}
      >
        {saved.length === 0 ? (
          <Text variant="secondary">{t('atlas.saved.empty')}</Text>
        ) : (
          <RowGroup>
            {saved.slice(0, ROWS_SHOWN).map((place) => (
              <SavedWineryRow key={place.id} place={place} />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}
