import { Badge, Group } from '@mantine/core';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { t as translate } from '@/console/i18n';
import type { QueuedRequest } from '@/core/api/conciergeStaff';
import type { RequestStatus } from '@/core/concierge/rules';

const COLOURS: Record<RequestStatus, string> = {
  submitted: 'neutral',
  inProgress: 'caution',
  confirmed: 'brand',
  declined: 'danger',
  cancelled: 'neutral',
};

export function RequestTags({ request }: { request: QueuedRequest }) {
  const { t } = useTranslation();
  const { priority, status, awaitsReply } = request;
  return (
    <Group gap={6}>
      {priority && (
        <Badge variant="light" color="gold">
          {t('concierge.member')}
        </Badge>
      )}
      <Badge variant="light" color={COLOURS[status]}>
        {t(`concierge.statuses.${status}`)}
      </Badge>
      {awaitsReply && (
        <Badge variant="light" color="wine">
          {t('concierge.awaitsReply')}
        </Badge>
      )}
    </Group>
  );
}

export function describeVisit({ date, window, partySize }: QueuedRequest): string {
  return [
    dayjs(date).format('ddd D MMM YYYY'),
    translate(`concierge.windows.${window}`),
    translate('concierge.party', { count: partySize }),
  ].join(' · ');
}
