import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { TourSettings } from '@/components/settings/TourSettings';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/hooks/useUser';
import { confirm } from '@/stores/confirmation';
import { useOutbox } from '@/stores/outbox';
import { signOut } from '@/stores/session';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { displayName, contact } = useUser();
  const unsent = useOutbox().writes.length;

  async function askToSignOut() {
    const isSure = await confirm({
      title: t('settings.signOut.question'),
      message:
        unsent > 0
          ? t('settings.signOut.unsent', { count: unsent })
          : t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isSure) await signOut();
  }

  return (
    <Screen title={t('account.pages.settings')}>
      <RowGroup>
        <Row
          icon="person"
          title={displayName}
          detail={contact}
          onPress={() => router.push('/settings/profile')}
        />
      </RowGroup>
      <PrivacySettings />
      <TourSettings />
      <RowGroup>
        <Row
          icon="info"
          title={t('settings.credits.title')}
          onPress={() => router.push('/settings/credits')}
        />
        <Row
          icon="signOut"
          title={t('settings.signOut.action')}
          trailing={false}
          onPress={askToSignOut}
        />
        <Row
          icon="delete"
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
    </Screen>
  );
}
