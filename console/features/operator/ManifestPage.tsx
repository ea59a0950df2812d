import { Alert, Anchor, Button, Card, Checkbox, Group, Stack, Table } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';

import { call, useRead, useWrite } from '@/console/api';
import { EditDrawer } from '@/console/components/form/EditDrawer';
import { NumberField } from '@/console/components/form/fields';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import { BookingStatus, Guest, TurnAwayButton } from '@/console/features/operator/bookingParts';
import { CancelDialog } from '@/console/features/operator/CancelDialog';
import { field, timeThere } from '@/console/features/operator/formats';
import {
  getManifest,
  setAttendance,
  type GuestBooking,
  type Manifest,
} from '@/core/api/bookingsStaff';
import { setDepartureSeats } from '@/core/api/marketplaceStaff';
import { ATTENDANCES, referenceOf } from '@/core/bookings/rules';

const COLUMNS = ['guest', 'party', 'reference', 'status', 'attendance'] as const;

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
            <Table.ScrollContainer minWidth={600} type="native">
              <GuestTable guests={guests} />
            </Table.ScrollContainer>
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

function GuestTable({ guests }: { guests: GuestBooking[] }) {
  const { t } = useTranslation();
  const mark = useWrite(setAttendance);
  return (
    <Table horizontalSpacing="md">
      <Table.Thead>
        <Table.Tr>
          {COLUMNS.map((column) => (
            <Table.Th key={column}>{t(`operator.columns.${column}`)}</Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {guests.map((booking) => (
          <Table.Tr key={booking.id}>
            <Table.Td>
              <Guest booking={booking} />
            </Table.Td>
            <Table.Td>{booking.partySize}</Table.Td>
            <Table.Td>{referenceOf(booking.id)}</Table.Td>
            <Table.Td>
              <BookingStatus booking={booking} />
            </Table.Td>
            <Table.Td>
              <Group>
                {ATTENDANCES.map((attendance) => (
                  <Checkbox
                    key={attendance}
                    label={t(`operator.manifest.${attendance}`)}
                    checked={booking.attendance === attendance}
                    onChange={({ target }) =>
                      mark.mutate({
                        params: { id: booking.id },
                        body: { attendance: target.checked ? attendance : null },
                      })
                    }
                  />
                ))}
                <TurnAwayButton booking={booking} />
              </Group>
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
