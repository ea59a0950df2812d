import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { FREE_STARTS_PER_MONTH } from '@/core/tours/rules';
import { useUser } from '@/hooks/useUser';
import { formatMoment } from '@/i18n/formats';
import { refreshAllowance, useAllowance } from '@/stores/activeTour/allowance';

/** "2 of 3 free starts left", and when more come. Nothing for a member. */
export function StartsLeft() {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const { allowance } = useAllowance();
  useQuery({ queryKey: ['allowance'], queryFn: () => refreshAllowance().then(() => null) });
  if (!allowance || allowance.startsLeft === null) return null;
  const date = formatMoment(allowance.resetsAt, 'dayMonth', timeZone);
  return (
    <Text variant="caption" centred>
      {t('tours.home.allowance', {
        left: allowance.startsLeft,
        total: FREE_STARTS_PER_MONTH,
        date,
      })}
    </Text>
  );
}
