import { useTranslation } from 'react-i18next';

import { EpisodesByRegion } from '@/components/podcasts/EpisodesByRegion';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { listEpisodes } from '@/core/api/podcasts';
import { useRead } from '@/hooks/useApi';

export default function PodcastsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.pages.podcasts')} scroll={false}>
      <Loaded inset read={useRead(listEpisodes)} height={120}>
        {({ items }) =>
          items.length > 0 ? (
            <EpisodesByRegion episodes={items} />
          ) : (
            <EmptyState
              icon="podcast"
              title={t('podcasts.empty.title')}
              message={t('podcasts.empty.message')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
