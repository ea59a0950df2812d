import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StoryRow } from '@/components/catalogue/StoryRow';
import { DockCard } from '@/components/explore/Dock';
import { DockHeading } from '@/components/explore/DockHeading';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getWinery, type Region } from '@/core/api/catalogue';
import { isTourable } from '@/core/catalogue/featured';
import { useRead } from '@/hooks/useApi';
import { useSuggestedTour } from '@/hooks/useSuggestedTour';
import { countryName, dotted } from '@/i18n/formats';

/** The first step for someone with no tour: hear a story now, or take a ready-made day. */
export function RegionPrompt({ region, onClose }: { region: Region; onClose: () => void }) {
  const { t } = useTranslation();
  const { id, name, roads, exclusive } = region;
  const { stops, plan } = useSuggestedTour(region);
  const teller = stops.find(({ narrated }) => narrated);
  const { data } = useRead(
    getWinery,
    { params: { id: teller?.id ?? '' } },
    { enabled: Boolean(teller) },
  );
  const story = data?.stories[0] ?? data?.lockedStories[0];
  const hasTour = isTourable(region);

  const notes = [
    stops.length > 0
      ? t(teller ? 'explore.suggestion.summary' : 'explore.suggestion.plain', {
          count: stops.length,
        })
      : t('explore.wineryCount', { count: region.wineryCount }),
    exclusive && t('explore.region.exclusiveInShort'),
    roads !== 'full' && t(`explore.region.roadsInShort.${roads}`),
  ];
  return (
    <DockCard>
      <Column gap="xxs">
        <DockHeading
          eyebrow={hasTour ? t('explore.suggestion.eyebrow') : countryName(region.country)}
          title={hasTour ? t('explore.suggestion.title', { region: name }) : name}
          closeLabel={t('explore.suggestion.dismiss')}
          onClose={onClose}
        />
        <Text variant="caption">{dotted(notes)}</Text>
      </Column>
      {story && <StoryRow story={story} />}
      <Inline>
        <Button
          grow
          compact
          kind="secondary"
          label={t('explore.region.guide')}
          onPress={() => router.push(`/region/${id}`)}
        />
        {stops.length > 0 && (
          <Button grow compact label={t('explore.suggestion.plan')} onPress={plan} />
        )}
      </Inline>
    </DockCard>
  );
}
