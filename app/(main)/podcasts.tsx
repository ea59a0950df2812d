import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EpisodeCard } from '@/components/podcasts/EpisodeCard';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { listEpisodes, type Episode } from '@/core/api/podcasts';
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

function EpisodesByRegion({ episodes }: { episodes: Episode[] }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const regions = new Map<string | undefined, string>([[undefined, t('podcasts.allRegions')]]);
  for (const { regionId, regionName } of episodes) {
    if (regionId && regionName) regions.set(regionId, regionName);
  }
  return (
    <>
      <View style={styles.regions}>
        <ChipBar>
          {[...regions].map(([id, name]) => (
            <Chip
              key={id ?? ''}
              label={name}
              selected={id === chosenId}
              onPress={() => setChosenId(id)}
            />
          ))}
        </ChipBar>
      </View>
      <List
        data={episodes.filter(({ regionId }) => chosenId === undefined || regionId === chosenId)}
        renderItem={({ item }) => <EpisodeCard episode={item} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  regions: { paddingTop: space.sm },
  list: { paddingTop: space.sm },
});
