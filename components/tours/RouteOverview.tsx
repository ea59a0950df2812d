import { useTranslation } from 'react-i18next';

import { RouteMap } from '@/components/tours/RouteMap';
import { RouteFailure, RouteNotices } from '@/components/tours/RouteNotices';
import { RouteTotals } from '@/components/tours/RouteTotals';
import { TourOptions } from '@/components/tours/TourOptions';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { MIN_STOPS } from '@/core/tours/rules';
import type { Builder } from '@/hooks/useBuilder';
import { useOptimiseOrder } from '@/hooks/useOptimiseOrder';

export function RouteOverview({ builder }: { builder: Builder }) {
  const { t } = useTranslation();
  const { optimise, isOptimising } = useOptimiseOrder();
  const { plan, shownPlan, failure, retry, stops } = builder;
  const needsMore = stops.length < MIN_STOPS;
  const optimising = {
    label: t('tours.optimise.label'),
    onPress: () => plan && !isOptimising && optimise(plan),
  };
  return (
    <>
      {needsMore && <Banner message={t('tours.builder.needsMore')} />}
      {failure && <RouteFailure error={failure} onRetry={retry} />}
      {!needsMore && !failure && !shownPlan && <Skeleton rows={1} height={296} />}
      {shownPlan && (
        <>
          <RouteMap stops={shownPlan.stops} legs={shownPlan.legs} />
          <RouteTotals plan={shownPlan} />
          <RouteNotices plan={shownPlan} />
        </>
      )}
      <TourOptions builder={builder} />
      <Section
        title={t('tours.builder.route')}
        action={stops.length > MIN_STOPS ? optimising : undefined}
      />
    </>
  );
}
