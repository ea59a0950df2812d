import { Box, Checkbox, Divider, Group, Text } from '@mantine/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/console/api';
import {
  BookingStatus,
  ConfirmButton,
  TurnAwayButton,
} from '@/console/features/operator/bookingParts';
import { partyText } from '@/console/features/operator/formats';
import { setAttendance, type GuestBooking } from '@/core/api/bookingsStaff';
import { ATTENDANCES, isTourDayOrLater, referenceOf } from '@/core/bookings/rules';
import { palette } from '@/core/look/palette';

/** Lines that wrap, and not a table: it is read on a phone at the meeting point. */
export function GuestList({ guests }: { guests: GuestBooking[] }) {
  return guests.map((booking, index) => (
    <Fragment key={booking.id}>
      {index > 0 && <Divider color={palette.hairline} />}
      <Group component="article" p="md">
        <Box flex="1 1 260px" style={{ overflowWrap: 'anywhere' }}>
          <Text fw={600}>{partyText(booking)}</Text>
          <Text size="sm" c="dimmed">
            {[referenceOf(booking.id), booking.guestContact].filter(Boolean).join(' · ')}
          </Text>
        </Box>
        <Attendance booking={booking} />
        <BookingStatus booking={booking} />
        <TurnAwayButton booking={booking} />
        {booking.status === 'paid' && <ConfirmButton booking={booking} />}
      </Group>
    </Fragment>
  ));
}

/** Also shown before the day, for a manifest that is printed ahead. */
function Attendance({ booking }: { booking: GuestBooking }) {
  const { t } = useTranslation();
  const [now] = useState(Date.now);
  const mark = useWrite(setAttendance);
  const isEarly = !isTourDayOrLater(booking, now);
  return (
    <Group
      role="group"
      aria-label={t('operator.manifest.onTheDay')}
      title={isEarly ? t('operator.manifest.notYet') : undefined}
    >
      {ATTENDANCES.map((attendance) => (
        <Checkbox
          key={attendance}
          label={t(`operator.manifest.${attendance}`)}
          disabled={isEarly}
          checked={booking.attendance === attendance}
          onChange={({ target }) =>
            mark.mutate({
              params: { id: booking.id },
              body: { attendance: target.checked ? attendance : null },
            })
          }
        />
      ))}
    </Group>
  );
}
