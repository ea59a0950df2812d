import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { requestLocationAccess } from '@/stores/location';

export function LocationNeeded() {
  const { t } = useTranslation();
  // A browser has no settings page that an app can open.
  const action =
    Platform.OS === 'web'
      ? { label: t('common.retry'), onPress: () => void requestLocationAccess() }
      : { label: t('common.openSettings'), onPress: () => void Linking.openSettings() };
  return (
    <Banner
      tone="neutral"
      icon="noLocation"
      message={t('checkIns.locationNeeded')}
      action={action}
    />
  );
}
