import { List, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { call } from '@/console/api';
import { NoteDialog } from '@/console/components/form/NoteDialog';
import { moneyText, partyText } from '@/console/features/operator/formats';
import { cancelDeparture, reasonForm, type Manifest } from '@/core/api/bookingsStaff';

export function CancelDialog({
  departure,
  guests,
  takings,
  onClose,
}: Manifest & { onClose: () => void }) {
  const { t } = useTranslation();
  const hasGuests = guests.length > 0;
  return (
    <NoteDialog
      title={t('operator.manifest.cancel')}
      label={t('operator.fields.note')}
      action={t(`operator.manifest.${hasGuests ? 'cancelAndRefund' : 'cancel'}`)}
      schema={reasonForm}
      onSend={(body) => call(cancelDeparture, { params: { id: departure.id }, body })}
      onClose={onClose}
    >
      <Text>{t(`operator.manifest.${hasGuests ? 'cancelPreview' : 'nobody'}`)}</Text>
      {hasGuests && (
        <>
          <List size="sm">
            {guests.map((booking) => (
              <List.Item key={booking.id}>
                {partyText(booking)} · {moneyText(booking)}
              </List.Item>
            ))}
          </List>
          <Text fw={700}>
            {t('operator.manifest.total', { amounts: takings.map(moneyText).join(' + ') })}
          </Text>
        </>
      )}
    </NoteDialog>
  );
}
