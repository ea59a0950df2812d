import {
  Badge,
  Button,
  Card,
  Group,
  Progress,
  SimpleGrid,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';

import { useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { Page } from '@/console/components/Page';
import { dayText } from '@/console/features/operator/formats';
import { WithBusiness } from '@/console/features/operator/WithBusiness';
import { calendarDate } from '@/core/api/fields';
import { listOwnDepartures, type OperatorDeparture } from '@/core/api/marketplaceStaff';
import { palette } from '@/core/look/palette';
import { addDays, localDate, wallClock } from '@/core/time/zones';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export default function DeparturesPage() {
  return <WithBusiness>{({ timeZone }) => <Week timeZone={timeZone} />}</WithBusiness>;
}

function Week({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  const [params, setParams] = useSearchParams();
  const [today] = useState(() => localDate(Date.now(), timeZone));
  const from = calendarDate.safeParse(params.get('from')).data ?? today;
  const week = useRead(listOwnDepartures, { query: { from } });
  const goTo = (date: string) => setParams({ from: date }, { replace: true });

  return (
    <Page
      title={t('operator.departures.title')}
      intro={t('operator.departures.intro')}
      actions={
        <>
          <Button variant="light" onClick={() => goTo(addDays(from, -WEEK.length))}>
            {t('operator.departures.earlier')}
          </Button>
          <Button variant="light" onClick={() => goTo(addDays(from, WEEK.length))}>
            {t('operator.departures.later')}
          </Button>
          <TextInput
            type="date"
            aria-label={t('operator.departures.from')}
            value={from}
            onChange={({ target }) => goTo(target.value)}
          />
        </>
      }
    >
      <Loaded read={week}>
        {({ items }) =>
          WEEK.map((ahead) => addDays(from, ahead)).map((date) => {
            const ofDay = items.filter((departure) => departure.date === date);
            return (
              <Group key={date} align="start">
                <Title order={2} size="h5" w={110} pt="sm" c={date === today ? 'wine' : undefined}>
                  {dayText(date)}
                </Title>
                <SimpleGrid cols={{ base: 1, md: 2, lg: 3 }} spacing="sm" flex="1 1 240px">
                  {ofDay.length === 0 && (
                    <Text c="dimmed" pt="sm">
                      {t('operator.departures.none')}
                    </Text>
                  )}
                  {ofDay.map((departure) => (
                    <DepartureCard key={departure.id} {...{ departure, timeZone }} />
                  ))}
                </SimpleGrid>
              </Group>
            );
          })
        }
      </Loaded>
    </Page>
  );
}

function DepartureCard({
  departure,
  timeZone,
}: {
  departure: OperatorDeparture;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const { id, title, startsAt, capacity, seatsTaken: taken, blockedSeats, status } = departure;
  return (
    <Card component={Link} to={`/departures/${id}`} padding="sm">
      <Text truncate>
        <b>{wallClock(startsAt, timeZone).format('HH:mm')}</b> {title}
      </Text>
      <Progress.Root size={6} my={6} bg={palette.hairline} aria-hidden>
        <Progress.Section value={(100 * taken) / capacity} />
        <Progress.Section value={(100 * blockedSeats) / capacity} color={palette.gold} />
      </Progress.Root>
      <Group justify="space-between" gap={4}>
        <Text size="xs" c="dimmed">
          {t('operator.departures.seats', { taken, capacity })}
          {blockedSeats > 0 && ` · ${t('operator.departures.blocked', { count: blockedSeats })}`}
        </Text>
        {status !== 'scheduled' && (
          <Badge size="xs" color={status === 'cancelled' ? 'danger' : 'neutral'}>
            {t(`operator.departures.statuses.${status}`)}
          </Badge>
        )}
      </Group>
    </Card>
  );
}
