import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { requestLocationAccess, useLocation } from '@/stores/location';

/** What the location permission, as it stands, means for a tour. */
export function LocationNotice() {
  const { t } = useTranslation();
  const access = useLocation((location) => location.access);
  const onPhone = (label: string, onPress: () => void) =>
    Platform.OS === 'web' ? undefined : { label, onPress };

  if (access === 'whileUsing') {
    // The system asks only once; after that the choice is made in its settings.
    const ask = async () =>
      (await requestLocationAccess('always')) === 'always' || Linking.openSettings();
    return (
      <Banner
        tone="neutral"
        message={t('player.notices.foregroundOnly')}
        action={onPhone(t('player.start.allowAlways'), ask)}
      />
    );
  }
  if (access !== 'denied' && access !== 'approximate') return null;
  return (
    <Banner
      tone="danger"
      icon="noLocation"
      message={t(
        access === 'denied' ? 'player.obstacles.noLocation' : 'player.obstacles.approximate',
      )}
      action={onPhone(t('common.openSettings'), Linking.openSettings)}
    />
  );
}
