import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MAX_STOPS } from '@/core/tours/rules';
import { showToast } from '@/services/toast';
import { addStop, removeStop, useDraft } from '@/stores/draft';

/** Shares the width of an `Inline`. */
export function AddToTourButton({ wineryId }: { wineryId: string }) {
  const { t } = useTranslation();
  const isAdded = useDraft((draft) => draft.stopIds.includes(wineryId));
  return isAdded ? (
    <Button
      grow
      kind="secondary"
      icon="check"
      label={t('tours.added')}
      aria-label={t('tours.removeLabel')}
      onPress={() => removeStop(wineryId)}
    />
  ) : (
    <Button
      grow
      icon="add"
      label={t('tours.add')}
      onPress={() => addStop(wineryId) || showToast(t('tours.full', { count: MAX_STOPS }))}
    />
  );
}
