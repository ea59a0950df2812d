import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { DEFAULT_STAY_MINUTES, STAY_MINUTES } from '@/core/tours/dayPlan';
import type { BuilderStop } from '@/hooks/useBuilder';
import { useRemoveStop } from '@/hooks/useRemoveStop';
import { formatDuration } from '@/i18n/formats';
import { changeDraft, moveStop, useDraft } from '@/stores/draft';

export function StopSheet({
  stop: { id, name },
  onClose,
}: {
  stop: BuilderStop;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { stopIds, stayMinutes } = useDraft();
  const removal = useRemoveStop();
  const index = stopIds.indexOf(id);
  const closeThen = (act: () => void) => () => {
    onClose();
    act();
  };
  return (
    <Sheet visible title={name} onClose={onClose}>
      <Stepper
        label={t('tours.stop.stay')}
        {...STAY_MINUTES}
        value={stayMinutes[id] ?? DEFAULT_STAY_MINUTES}
        format={(minutes) => formatDuration(minutes * 60)}
        onChange={(minutes) => changeDraft({ stayMinutes: { ...stayMinutes, [id]: minutes } })}
      />
      <RowGroup>
        {index > 0 && (
          <Row
            icon="up"
            title={t('tours.stop.earlier')}
            trailing={false}
            onPress={closeThen(() => moveStop(index, index - 1))}
          />
        )}
        {index < stopIds.length - 1 && (
          <Row
            icon="down"
            title={t('tours.stop.later')}
            trailing={false}
            onPress={closeThen(() => moveStop(index, index + 1))}
          />
        )}
        <Row
          icon="info"
          title={t('tours.stop.details')}
          onPress={closeThen(() => router.push(`/winery/${id}`))}
        />
        <Row
          icon="delete"
          tone="danger"
          title={t('tours.stop.remove')}
          trailing={false}
          onPress={closeThen(removal(id).onPress)}
        />
      </RowGroup>
    </Sheet>
  );
}
