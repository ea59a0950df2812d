import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { isRefundable, REFUND_NOTICE_HOURS, refundDeadline } from '@/core/bookings/rules';
import { useServerNow } from '@/hooks/useNow';
import { formatMoment } from '@/i18n/formats';

export function RefundTerms({ startsAt, timeZone }: { startsAt: string; timeZone: string }) {
  const { t } = useTranslation();
  if (!isRefundable(startsAt, useServerNow())) {
    return (
      <Banner
        tone="gold"
        icon="warning"
        message={t('bookings.terms.final', { hours: REFUND_NOTICE_HOURS })}
      />
    );
  }
  const deadline = formatMoment(refundDeadline(startsAt), 'dayTime', timeZone);
  return <Banner icon="history" message={t('bookings.terms.refundable', { deadline })} />;
}
