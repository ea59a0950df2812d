import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Column, Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, size } from '@/constants/theme';
import type { Departure } from '@/core/api/marketplace';
import { mostSeatsByDay, weeksOf } from '@/core/marketplace/calendar';
import { formatDay } from '@/i18n/formats';

type SeatCalendarProps = {
  /** Soonest first. */ departures: Departure[];
  date?: string;
  onPick: (date: string) => void;
};

/** A month at a time, with the seats left under each day that has a departure. */
export function SeatCalendar({ departures, date, onPick }: SeatCalendarProps) {
  const { t } = useTranslation();
  const [first, last] = [departures[0]?.date, departures.at(-1)?.date];
  const [turnedTo, setTurnedTo] = useState<string>();
  if (!first || !last) return <Text variant="secondary">{t('marketplace.noDepartures')}</Text>;

  const month = dayjs(turnedTo ?? date ?? first);
  const shown = month.format('YYYY-MM-DD');
  const turn = (months: number) => () =>
    setTurnedTo(month.add(months, 'month').format('YYYY-MM-DD'));
  const weeks = weeksOf(shown);
  const seats = mostSeatsByDay(departures);
  return (
    <Column gap="xxs">
      <Inline spread>
        <IconButton
          icon={['chevron.left', 'chevron_left']}
          label={t('marketplace.calendar.previous')}
          disabled={!month.isAfter(first, 'month')}
          onPress={turn(-1)}
        />
        <Text variant="name" aria-live="polite">
          {formatDay(shown, 'monthYear')}
        </Text>
        <IconButton
          icon="forward"
          label={t('marketplace.calendar.next')}
          disabled={!month.isBefore(last, 'month')}
          onPress={turn(1)}
        />
      </Inline>
      <Inline aria-hidden gap="xxs">
        {weeks[1]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            centred
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {day && formatDay(day, 'weekday')}
          </Text>
        ))}
      </Inline>
      {weeks.map((week) => (
        <Inline key={week.join()} gap="xxs">
          {week.map((day, place) =>
            day ? (
              <Day
                key={day}
                day={day}
                seats={seats.get(day)}
                isChosen={day === date}
                onPress={() => onPick(day)}
              />
            ) : (
              <View key={place} style={styles.column} />
            ),
          )}
        </Inline>
      ))}
      <Text variant="caption">{t('marketplace.calendar.legend')}</Text>
    </Column>
  );
}

type DayProps = { day: string; seats: number | undefined; isChosen: boolean; onPress: () => void };

function Day({ day, seats, isChosen, onPress }: DayProps) {
  const { t } = useTranslation();
  const ink = isChosen ? 'onBrand' : seats ? 'brand' : 'textSoft';
  const face = (
    <>
      <Text variant={seats ? 'strong' : 'secondary'} color={ink} maxFontSizeMultiplier={1.2}>
        {dayjs(day).date()}
      </Text>
      {seats !== undefined && (
        <Text variant="tab" color={isChosen ? ink : 'textSoft'} maxFontSizeMultiplier={1.2}>
          {seats || t('marketplace.calendar.full')}
        </Text>
      )}
    </>
  );
  if (seats === undefined)
    return (
      <View aria-hidden style={[styles.column, styles.day]}>
        {face}
      </View>
    );
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={`${formatDay(day, 'day')}, ${t('marketplace.seatsLeft', { count: seats })}`}
      disabled={seats === 0}
      onPress={onPress}
      style={[styles.column, styles.day, { backgroundColor: colors[isChosen ? 'brand' : 'card'] }]}
    >
      {face}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  day: {
    minHeight: size.touch,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
