import { useTranslation } from 'react-i18next';

import { RequestSummary } from '@/components/concierge/RequestSummary';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { cancelRequest, type TastingRequest } from '@/core/api/concierge';
import { isOpenRequest } from '@/core/concierge/rules';
import { useWrite } from '@/hooks/useApi';
import { formatClock } from '@/i18n/formats';
import { confirm } from '@/stores/confirmation';

export function RequestDetails({ request }: { request: TastingRequest }) {
  const { t } = useTranslation();
  const { id, notes, confirmedTime, declineReason } = request;
  const cancel = useWrite(cancelRequest);

  async function askToCancel() {
    const isSure = await confirm({
      title: t('concierge.request.cancelQuestion'),
      confirmLabel: t('concierge.request.cancel'),
      cancelLabel: t('concierge.request.keep'),
      destructive: true,
    });
    if (isSure) cancel.mutate({ params: { id } });
  }

  return (
    <Card>
      <RequestSummary request={request} />
      {notes ? <Text variant="quote">{notes}</Text> : null}
      {confirmedTime && (
        <Banner
          tone="good"
          icon="checked"
          message={t('concierge.request.confirmed', { time: formatClock(confirmedTime) })}
        />
      )}
      {declineReason && <Banner tone="danger" message={declineReason} />}
      {isOpenRequest(request) && (
        <Button
          compact
          kind="secondary"
          label={t('concierge.request.cancel')}
          busy={cancel.isPending}
          onPress={askToCancel}
        />
      )}
    </Card>
  );
}
