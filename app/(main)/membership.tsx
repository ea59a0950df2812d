import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Benefits } from '@/components/membership/Benefits';
import { Offers } from '@/components/membership/Offers';
import { Banner } from '@/components/ui/Banner';
import { IconDisc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/theme';
import { FREE_STARTS_PER_MONTH } from '@/core/tours/rules';
import { useUser } from '@/hooks/useUser';
import { formatMoment } from '@/i18n/formats';
import { goBack } from '@/services/navigation';
import { refreshUser } from '@/stores/session';

/** With a `reason`, joining leads back to whatever needed it, such as the draft tour. */
export default function MembershipScreen() {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { memberUntil } = useUser();
  useEffect(() => void refreshUser(), []);
  return (
    <Screen title={t('account.pages.membership')}>
      {reason === 'quota' && !memberUntil && (
        <Banner tone="gold" message={t('membership.quota', { count: FREE_STARTS_PER_MONTH })} />
      )}
      <Column align="center" gap="xs">
        <IconDisc name="crown" tone="gold" size={size.thumbnail} />
        <Text role="heading" aria-level={2} variant="heading" centred>
          {t(memberUntil ? 'membership.member' : 'membership.headline')}
        </Text>
        <Text variant="secondary" centred>
          {memberUntil
            ? t('membership.until', { date: formatMoment(memberUntil, 'date') })
            : t('membership.free')}
        </Text>
      </Column>
      <Benefits />
      {!memberUntil && <Offers onJoined={() => reason && goBack()} />}
    </Screen>
  );
}
