import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OpeningNote } from '@/components/catalogue/OpeningNote';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Region, Winery } from '@/core/api/catalogue';
import { dotted } from '@/i18n/formats';

type WineryCardProps = {
  winery: Winery;
  region: Region | undefined;
  now: number;
  distance?: string;
  isVisited?: boolean;
};

export function WineryCard({ winery, region, now, distance, isVisited }: WineryCardProps) {
  const { t } = useTranslation();
  const { id, name, summary, schedule, narrated } = winery;
  return (
    <Card onPress={() => router.push(`/winery/${id}`)}>
      <Column gap="xxs">
        <Inline align="flex-start">
          <Text variant="name" style={styles.name}>
            {name}
          </Text>
          {distance && (
            <Text variant="label" color="brand">
              {distance}
            </Text>
          )}
        </Inline>
        <Text variant="caption" numberOfLines={2}>
          {dotted([region?.name, summary])}
        </Text>
      </Column>
      {(narrated || isVisited || schedule) && (
        <Inline wrap>
          {narrated && <Tag tone="wine" icon="story" label={t('explore.story.tag')} />}
          {isVisited && <Tag tone="gold" icon="check" label={t('explore.winery.visited')} />}
          {schedule && region && (
            <OpeningNote schedule={schedule} timeZone={region.timeZone} now={now} />
          )}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
