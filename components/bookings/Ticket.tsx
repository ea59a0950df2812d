import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusTag } from '@/components/bookings/StatusTag';
import { Fact } from '@/components/ui/Fact';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Booking } from '@/core/api/bookings';
import { isSold, referenceOf } from '@/core/bookings/rules';
import { formatMoney } from '@/core/marketplace/money';
import { dotted, formatDuration, formatMoment } from '@/i18n/formats';

const NOTCH = 20;

export function Ticket({ booking, now }: { booking: Booking; now: string }) {
  const { t } = useTranslation();
  const { startsAt, timeZone, included } = booking;
  const when = dotted([
    formatMoment(startsAt, 'dayTime', timeZone),
    formatDuration(booking.durationMin * 60),
  ]);
  return (
    <View style={styles.ticket}>
      <Column gap="xxs" style={[styles.part, styles.head]}>
        <Text role="heading" aria-level={2} variant="heading" color="onBrand">
          {booking.title}
        </Text>
        <Text variant="secondary" color="onBrand">
          {booking.operatorName}
        </Text>
      </Column>
      <Column gap="md" style={styles.part}>
        <Fact label={t('bookings.ticket.when')} value={when} />
        <Fact label={t('marketplace.meetingPoint')} value={booking.meetingPoint} />
        <Inline gap="xl" align="flex-start" wrap>
          <Fact
            label={t('bookings.ticket.party')}
            value={t('common.people', { count: booking.partySize })}
          />
          <Fact
            label={t('bookings.ticket.total')}
            value={formatMoney(booking.amountMinor, booking.currency)}
          />
        </Inline>
        {isSold(booking) && (
          <>
            <Fact label={t('marketplace.included')} value={dotted(included)} />
            <Fact label={t('bookings.ticket.operator')} value={booking.operatorPhone} />
          </>
        )}
      </Column>
      <Inline aria-hidden style={styles.tear}>
        <View style={styles.notch} />
        <View style={styles.perforation} />
        <View style={styles.notch} />
      </Inline>
      <Inline wrap spread style={styles.part}>
        <Column gap="xxs">
          <Text variant="capitals" color="brand">
            {t('bookings.ticket.reference')}
          </Text>
          <Text selectable variant={isSold(booking) ? 'title' : 'name'}>
            {referenceOf(booking.id)}
          </Text>
        </Column>
        <StatusTag booking={booking} now={now} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.card },
  part: { padding: space.gutter },
  head: { backgroundColor: colors.brand },
  tear: { marginHorizontal: -NOTCH / 2, marginVertical: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill, backgroundColor: colors.page },
  perforation: {
    flex: 1,
    height: 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.page,
  },
});
