import { Alert, Anchor, Button, Card, Stack } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';

import { call, useRead } from '@/console/api';
import { EditDrawer } from '@/console/components/form/EditDrawer';
import { NumberField } from '@/console/components/form/fields';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import { CancelDialog } from '@/console/features/operator/CancelDialog';
import { field, timeThere } from '@/console/features/operator/formats';
import { GuestList } from '@/console/features/operator/GuestList';
import { getManifest, type Manifest } from '@/core/api/bookingsStaff';
import { setDepartureSeats } from '@/core/api/marketplaceStaff';

export default function ManifestPage() {
  const { id = '' } = useParams();
  return (
    <Loaded read={useRead(getManifest, { params: { id } })}>
      {(manifest) => <Departure {...manifest} />}
    </Loaded>
  );
}

function Departure(manifest: Manifest) {
  const { departure, timeZone, meetingPoint, guests } = manifest;
  const {
    id,
    title,
    date,
    startsAt,
    capacity,
    seatsTaken: taken,
    blockedSeats,
    status,
  } = departure;
  const { t } = useTranslation();
  const [open, setOpen] = useState<'seats' | 'cancel'>();
  const close = () => setOpen(undefined);
  const isCancelled = status === 'cancelled';

  return (
    <Page
      title={`${title}, ${timeThere(startsAt, timeZone)}`}
      intro={[
        meetingPoint,
        t('operator.departures.seats', { taken, capacity }),
        blockedSeats > 0 && t('operator.departures.blocked', { count: blockedSeats }),
      ]
        .filter(Boolean)
        .join(' · ')}
      actions={
        !isCancelled && (
          <>
            <Button variant="subtle" color="danger" onClick={() => setOpen('cancel')}>
              {t('operator.manifest.cancel')}
            </Button>
            <Button variant="light" onClick={() => setOpen('seats')}>
              {t('operator.manifest.changeSeats')}
            </Button>
            <Button onClick={() => window.print()}>{t('operator.manifest.print')}</Button>
          </>
        )
      }
    >
      {isCancelled ? (
        <Alert color="caution">{t('operator.manifest.cancelled')}</Alert>
      ) : (
        <Card p={0}>
          {guests.length === 0 ? (
            <Empty
              title={t('operator.manifest.empty')}
              message={t('operator.manifest.emptyHint')}
            />
          ) : (
            <GuestList guests={guests} />
          )}
        </Card>
      )}
      <Anchor className="screen-only" component={Link} to={`/departures?from=${date}`}>
        {t('operator.manifest.back')}
      </Anchor>
      {open === 'cancel' && <CancelDialog {...manifest} onClose={close} />}
      {open === 'seats' && (
        <EditDrawer
          title={t('operator.manifest.changeSeats')}
          size={400}
          schema={setDepartureSeats.body}
          initial={{ capacity, blockedSeats }}
          onSave={(body) => call(setDepartureSeats, { params: { id }, body })}
          onClose={close}
        >
          <Stack gap="sm">
            <NumberField {...field('capacity')} />
            <NumberField {...field('blockedSeats')} />
          </Stack>
        </EditDrawer>
      )}
    </Page>
  );
}
