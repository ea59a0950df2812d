import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Chip';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { TastingRequest } from '@/core/api/concierge';
import { isOpenRequest, type RequestStatus } from '@/core/concierge/rules';
import { dotted, formatClock, formatDay } from '@/i18n/formats';

const TONES: Record<RequestStatus, Tone> = {
  submitted: 'neutral',
  inProgress: 'caution',
  confirmed: 'good',
  declined: 'danger',
  cancelled: 'neutral',
};

export function RequestSummary({ request }: { request: TastingRequest }) {
  const { t } = useTranslation();
  const { winery, date, confirmedTime, partySize, status } = request;
  const time = confirmedTime
    ? formatClock(confirmedTime)
    : t(`concierge.windows.${request.window}`);
  return (
    <Column>
      <Column gap="xxs">
        <Text variant="subheading">{winery.name}</Text>
        <Text variant="secondary">
          {dotted([formatDay(date, 'day'), time, t('common.people', { count: partySize })])}
        </Text>
      </Column>
      <Inline wrap>
        <Tag label={t(`concierge.statuses.${status}`)} tone={TONES[status]} />
        {request.priority && isOpenRequest(request) && (
          <Tag label={t('concierge.priority')} tone="gold" icon="crown" />
        )}
      </Inline>
    </Column>
  );
}
