import { useTranslation } from 'react-i18next';

import { EpisodeCard } from '@/components/podcasts/EpisodeCard';
import { Section } from '@/components/ui/Section';
import { listEpisodes } from '@/core/api/podcasts';
import { useRead } from '@/hooks/useApi';

/** Nothing, for a region with no episodes. */
export function RegionPodcasts({ regionId }: { regionId: string }) {
  const { t } = useTranslation();
  const episodes = useRead(listEpisodes, { query: { regionId } }).data?.items ?? [];
  if (episodes.length === 0) return null;
  return (
    <Section title={t('account.pages.podcasts')}>
      {episodes.map((episode) => (
        <EpisodeCard key={episode.id} episode={episode} />
      ))}
    </Section>
  );
}
