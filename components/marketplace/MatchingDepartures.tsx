import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeStart } from '@/components/marketplace/wording';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { listMatchingTours } from '@/core/api/marketplace';
import { formatMoney } from '@/core/marketplace/money';
import { useRead } from '@/hooks/useApi';
import { useServerNow } from '@/hooks/useNow';

/** Guided departures that visit these wineries. Nothing, when none does. */
export function MatchingDepartures({ stopIds }: { stopIds: readonly string[] }) {
  const { t } = useTranslation();
  const now = useServerNow();
  // Sorted, so that reordering the stops asks nothing new.
  const query = { stopIds: [...stopIds].sort().join(',') };
  const { data } = useRead(listMatchingTours, { query }, { enabled: stopIds.length > 0 });
  const matches = data?.items.filter(({ departure }) => departure.salesCloseAt > now) ?? [];
  if (matches.length === 0) return null;
  return (
    <Section title={t('marketplace.matching.title')}>
      <RowGroup>
        {matches.map(
          ({ guidedTourId: id, title, sharedStops, departure, timeZone, priceMinor, currency }) => (
            <Row
              key={id}

              title={title}
              value={formatMoney(priceMinor, currency)}
              detail={t('marketplace.matching.line', {
                shared: sharedStops,
                stops: stopIds.length,
                when: describeStart(departure, timeZone, now),
                seats: t('marketplace.seatsLeft', { count: departure.seatsLeft }),
              })}
              onPress={() =>
                router.push({ pathname: '/guided/[id]', params: { id, date: departure.date } })
              }
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
