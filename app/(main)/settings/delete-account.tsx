import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ClosingBookings } from '@/components/settings/ClosingBookings';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { deleteAccount, ERASED_WITHIN_DAYS, previewDeletion } from '@/core/api/deletion';
import { useRead } from '@/hooks/useApi';
import { useUser } from '@/hooks/useUser';
import { call } from '@/services/api';
import { showFailure, showToast } from '@/services/toast';
import { confirm } from '@/stores/confirmation';
import { eraseUnsentPhotos } from '@/stores/journalWrites';
import { eraseOutbox } from '@/stores/outbox';
import { signOut } from '@/stores/session';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { id, membership } = useUser();
  const preview = useRead(previewDeletion);
  const deletion = useMutation({
    mutationFn: () => call(deleteAccount),
    onError: showFailure,
    async onSuccess() {
      await signOut();
      await Promise.all([eraseOutbox(id), eraseUnsentPhotos(id)]);
      showToast(t('settings.deletion.done'));
    },
  });

  async function askToDelete() {
    const isSure = await confirm({
      title: t('settings.deletion.question'),
      message: t('settings.deletion.message'),
      confirmLabel: t('settings.deletion.confirm'),
      destructive: true,
    });
    if (isSure) deletion.mutate();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <Button
          kind="danger"
          label={t('settings.deletion.action')}
          disabled={!preview.data}
          busy={deletion.isPending}
          onPress={askToDelete}
        />
      }
    >
      <Text>{t('settings.deletion.now')}</Text>
      <Text>{t('settings.deletion.later', { days: ERASED_WITHIN_DAYS })}</Text>
      {membership === 'member' && (
        <Banner tone="gold" message={t('settings.deletion.membership')} />
      )}
      <Loaded read={preview} rows={1}>
        {({ bookings }) => bookings.length > 0 && <ClosingBookings bookings={bookings} />}
      </Loaded>
    </Screen>
  );
}
