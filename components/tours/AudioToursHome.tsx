import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BikeLoopSheet } from '@/components/tours/BikeLoopSheet';
import { DraftCard } from '@/components/tours/DraftCard';
import { StartsLeft } from '@/components/tours/StartsLeft';
import { TourCard } from '@/components/tours/TourCard';
import { Button } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { listTours } from '@/core/api/tours';
import { usePages } from '@/hooks/useApi';
import { newDraft, useDraft } from '@/stores/draft';

export function AudioToursHome() {
  const { t } = useTranslation();
  const [isFindingLoop, setIsFindingLoop] = useState(false);
  const draftId = useDraft((draft) => draft.id);
  const hasDraft = useDraft((draft) => draft.stopIds.length > 0);
  const tours = usePages(listTours);

  function beginAnother() {
    newDraft();
    router.push('/tour/builder');
  }

  return (
    <>
      <List
        data={tours.data?.filter(({ id }) => id !== draftId)}
        renderItem={({ item }) => <TourCard tour={item} />}
        onEndReached={tours.loadMore}
        ListHeaderComponent={
          <Column gap="md">
            <DraftCard />
            <Inline>
              {hasDraft && (
                <Button
                  grow
                  kind="secondary"
                  icon="add"
                  label={t('tours.home.newTour')}
                  onPress={beginAnother}
                />
              )}
              <Button
                grow
                kind="secondary"
                icon="bike"
                label={t('tours.bikeLoop.open')}
                onPress={() => setIsFindingLoop(true)}
              />
            </Inline>
            <StartsLeft />
            <Section title={t('tours.home.saved')} />
          </Column>
        }
        ListEmptyComponent={
          <Loaded read={tours}>
            {() => <Text variant="secondary">{t('tours.home.noneSaved')}</Text>}
          </Loaded>
        }
      />
      {isFindingLoop && <BikeLoopSheet onClose={() => setIsFindingLoop(false)} />}
    </>
  );
}
