import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddToTourButton } from '@/components/tours/AddToTourButton';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { useDraft } from '@/stores/draft';

/** Adds a winery to the draft, and then leads on to that. */
export function TourFooter({ wineryId }: { wineryId: string }) {
  const { t } = useTranslation();
  const isAdded = useDraft(({ stopIds }) => stopIds.includes(wineryId));
  return (
    <Inline>
      <AddToTourButton wineryId={wineryId} />
      {isAdded && (
        <Button
          grow
          icon="route"
          label={t('tours.see')}
          onPress={() => router.dismissTo('/tour/builder')}
        />
      )}
    </Inline>
  );
}
