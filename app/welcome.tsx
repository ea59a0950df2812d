import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ProfileStep } from '@/components/account/ProfileStep';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { askForNotifications } from '@/services/notifications';
import { showFailure } from '@/services/toast';
import { isPrecise, requestLocationAccess, useLocation } from '@/stores/location';
import { signOut, updateUser } from '@/stores/session';

const PERMISSIONS = {
  whileUsing: { icon: 'pin', ask: () => requestLocationAccess('whileUsing') },
  always: { icon: 'lock', ask: () => requestLocationAccess('always') },
  notifications: { icon: 'bell', ask: askForNotifications },
} as const;

const STEPS = ['profile', 'whileUsing', 'always', 'notifications'] as const;

export default function Welcome() {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? 'profile';

  function advance() {
    const canAskAlways = Platform.OS !== 'web' && isPrecise(useLocation.getState().access);
    const next = index + (STEPS[index + 1] === 'always' && !canAskAlways ? 2 : 1);
    if (next < STEPS.length) return setIndex(next);
    // Confirming the age is what ends onboarding, so it is sent last.
    updateUser({ ageConfirmed: true, timeZone: getCalendars()[0].timeZone ?? undefined }).catch(
      showFailure,
    );
  }

  return (
    <Screen
      title={t('account.welcome.title')}
      left={{ icon: 'close', label: t('common.cancel'), onPress: signOut }}
    >
      <ProgressBar
        label={t('account.welcome.step', { step: index + 1, steps: STEPS.length })}
        fraction={(index + 1) / STEPS.length}
        color="gold"
      />
      {step === 'profile' ? (
        <ProfileStep onDone={advance} />
      ) : (
        <EmptyState
          icon={PERMISSIONS[step].icon}
          title={t(`account.welcome.${step}.title`)}
          message={t(`account.welcome.${step}.message`)}
          action={{
            label: t(`account.welcome.${step}.allow`),
            onPress: () => PERMISSIONS[step].ask().then(advance, advance),
          }}
          quietAction={{ label: t('account.welcome.notNow'), onPress: advance }}
        />
      )}
    </Screen>
  );
}
