import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StoryRow } from '@/components/catalogue/StoryRow';
import { WineryFacts } from '@/components/catalogue/WineryFacts';
import { DockCard } from '@/components/explore/Dock';
import { DockHeading } from '@/components/explore/DockHeading';
import { AddToTourButton } from '@/components/tours/AddToTourButton';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import { getWinery, type Region, type Winery } from '@/core/api/catalogue';
import { useRead } from '@/hooks/useApi';

type WinerySheetProps = { winery: Winery; region: Region; onClose: () => void };

/** Not a modal, so that the next pin is one tap away. */
export function WinerySheet({ winery, region, onClose }: WinerySheetProps) {
  const { t } = useTranslation();
  const { id, name, summary, narrated, routable } = winery;
  const { data, isPending } = useRead(getWinery, { params: { id } });
  const story = data?.stories[0] ?? data?.lockedStories[0];
  const isAwaitingStory = narrated && isPending;
  return (
    <DockCard>
      <Column gap="xs">
        <DockHeading
          eyebrow={region.name}
          title={name}
          closeLabel={t('common.close')}
          onClose={onClose}
        />
        <WineryFacts winery={winery} region={region} />
      </Column>
      {story && <StoryRow story={story} />}
      {isAwaitingStory && <Skeleton rows={1} height={size.touch} />}
      {!story && !isAwaitingStory && summary ? (
        <Text variant="secondary" numberOfLines={3}>
          {summary}
        </Text>
      ) : null}
      {!routable && <Text variant="caption">{t('explore.winery.offRoad')}</Text>}
      <Inline>
        <Button
          grow
          kind="secondary"
          label={t('explore.winery.details')}
          onPress={() => router.push(`/winery/${id}`)}
        />
        {routable && <AddToTourButton wineryId={id} />}
      </Inline>
    </DockCard>
  );
}
