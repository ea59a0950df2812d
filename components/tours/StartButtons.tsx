import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Layout';
import { exceedsBikeLoopLimit } from '@/core/tours/rules';
import type { Builder } from '@/hooks/useBuilder';
import { useLeaveBuilder } from '@/hooks/useTourLaunch';

export function StartButtons({ builder: { plan, draft } }: { builder: Builder }) {
  const { t } = useTranslation();
  const { preview, start, isStarting } = useLeaveBuilder();
  return (
    <Inline>
      <Button
        grow
        kind="secondary"
        icon="story"
        label={t(`tours.builder.preview.${draft.mode}`)}
        disabled={!plan}
        onPress={() => plan && preview(plan)}
      />
      <Button
        grow
        icon="play"
        label={t('tours.builder.start')}
        disabled={!plan || exceedsBikeLoopLimit(plan)}
        busy={isStarting}
        onPress={start}
      />
    </Inline>
  );
}
