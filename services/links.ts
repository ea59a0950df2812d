import { Linking } from 'react-native';

import { t } from '@/i18n';
import { showToast } from '@/services/toast';

// Addresses come from imported lists, and another scheme could start any app on the phone.
const WEB_ADDRESS = /^https?:\/\//i;

/** Opens a web address outside the app. Never throws. */
export async function openLink(url: string): Promise<void> {
  try {
    await Linking.openURL(WEB_ADDRESS.test(url) ? url : `https://${url}`);
  } catch {
    showToast(t('map.linkFailed'));
  }
}
