import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EpisodeCard } from '@/components/podcasts/EpisodeCard';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { List } from '@/components/ui/List';
import { space } from '@/constants/theme';
import type { Episode } from '@/core/api/podcasts';

export function EpisodesByRegion({ episodes }: { episodes: Episode[] }) {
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
