import { Anchor, Card, Group, Table, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import { Paged } from '@/console/components/Paged';
import {
  BookingStatus,
  ConfirmButton,
  TurnAwayButton,
} from '@/console/features/operator/bookingParts';
import { guestName, moneyText, partyText, timeThere } from '@/console/features/operator/formats';
import { WithBusiness } from '@/console/features/operator/WithBusiness';
import {
  listGuestBookings,
  listWaitingBookings,
  type GuestBooking,
} from '@/core/api/bookingsStaff';
import { referenceOf } from '@/core/bookings/rules';
import { palette } from '@/core/look/palette';

const COLUMNS = ['guest', 'tour', 'party', 'amount', 'reference', 'status'] as const;

export default function BookingsPage() {
  const { t } = useTranslation();
  return (
    <WithBusiness>
      {() => (
        <Page title={t('operator.bookings.title')} intro={t('operator.bookings.intro')}>
          <Title order={2} size="h4">
            {t('operator.bookings.waiting')}
          </Title>
          <Waiting />
          <Title order={2} size="h4">
            {t('operator.bookings.all')}
          </Title>
          <AllBookings />
        </Page>
      )}
    </WithBusiness>
  );
}

function DepartureLink({
  booking: { departureId, title, startsAt, timeZone },
}: {
  booking: GuestBooking;
}) {
  return (
    <Anchor inherit component={Link} to={`/departures/${departureId}`}>
      {title}, {timeThere(startsAt, timeZone)}
    </Anchor>
  );
}

function Waiting() {
  const { t } = useTranslation();
  return (
    <Loaded read={useRead(listWaitingBookings)}>
      {({ items }) =>
        items.length === 0 ? (
          <Text c="dimmed">{t('operator.bookings.noneWaiting')}</Text>
        ) : (
          items.map((booking) => <WaitingCard key={booking.id} booking={booking} />)
        )
      }
    </Loaded>
  );
}

function WaitingCard({ booking }: { booking: GuestBooking }) {
  const { t } = useTranslation();
  const { id, answerBy, timeZone } = booking;

  return (
    <Card component="article" style={{ borderLeft: `4px solid ${palette.gold}` }}>
      <Group>
        <div style={{ flex: '1 1 260px' }}>
          <Title order={3} size="h5">
            {partyText(booking)}
          </Title>
          <Text size="sm">
            <DepartureLink booking={booking} /> · {moneyText(booking)} · {referenceOf(id)}
          </Text>
          {answerBy && (
            <Text size="sm" c="caution">
              {t('operator.bookings.answerBy', { time: timeThere(answerBy, timeZone) })}
            </Text>
          )}
        </div>
        <TurnAwayButton booking={booking} />
        <ConfirmButton booking={booking} />
      </Group>
    </Card>
  );
}

function AllBookings() {
  const { t } = useTranslation();
  return (
    <Paged
      endpoint={listGuestBookings}
      empty={
        <Empty title={t('operator.bookings.empty')} message={t('operator.bookings.emptyHint')} />
      }
    >
      {(items) => (
        <Card p={0}>
          <Table.ScrollContainer minWidth={720} type="native">
            <Table
              horizontalSpacing="md"
              data={{
                head: COLUMNS.map((column) => t(`operator.columns.${column}`)),
                body: items.map((booking) => [
                  <Guest key="guest" booking={booking} />,
                  <DepartureLink key="tour" booking={booking} />,
                  booking.partySize,
                  moneyText(booking),
                  referenceOf(booking.id),
                  <BookingStatus key="status" booking={booking} />,
                ]),
              }}
            />
          </Table.ScrollContainer>
        </Card>
      )}
    </Paged>
  );
}

function Guest({ booking }: { booking: GuestBooking }) {
  return (
    <>
      <Text size="sm" fw={600}>
        {guestName(booking)}
      </Text>
      <Text size="xs" c="dimmed">
        {booking.guestContact}
      </Text>
    </>
  );
}
