import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { TourPlan } from '@/core/api/tours';
import { isRefusal } from '@/core/refusal';
import { BIKE_LOOP_LIMIT_M, exceedsBikeLoopLimit } from '@/core/tours/rules';
import { useRemoveStop } from '@/hooks/useRemoveStop';
import { describeFailure, formatDistance } from '@/i18n/formats';

/** Why there is no route, with the one step that mends it. */
export function RouteFailure({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const removal = useRemoveStop();
  const wineryId = isRefusal(error) ? error.details.wineryId : undefined;
  const action =
    typeof wineryId === 'string'
      ? removal(wineryId)
      : { label: t('common.retry'), onPress: onRetry };
  return (
    <Banner
      tone="danger"
      title={t('tours.notices.noRoute')}
      message={describeFailure(error)}
      action={action}
    />
  );
}

export function RouteNotices({ plan }: { plan: TourPlan }) {
  const { t } = useTranslation();
  const removal = useRemoveStop();
  const limit = BIKE_LOOP_LIMIT_M / 1000;
  const isLongRide = plan.mode === 'bike' && !plan.loop && plan.totalDistanceM > BIKE_LOOP_LIMIT_M;
  return (
    <>
      {exceedsBikeLoopLimit(plan) && (
        <Banner
          tone="danger"
          title={t('tours.notices.bikeLimitTitle', { limit })}
          message={t('tours.notices.bikeLimit', {
            limit,
            distance: formatDistance(plan.totalDistanceM, 'metric', Math.ceil),
          })}
          action={plan.dropStopId ? removal(plan.dropStopId) : undefined}
        />
      )}
      {isLongRide && <Banner tone="caution" message={t('tours.notices.longRide')} />}
      {plan.lockedRegionNames.length > 0 && (
        <Banner
          tone="gold"
          icon="crown"
          message={t('tours.notices.exclusive', { regions: plan.lockedRegionNames.join(', ') })}
          action={{
            label: t('tours.notices.seeMembership'),
            onPress: () => router.push('/membership'),
          }}
        />
      )}
    </>
  );
}
