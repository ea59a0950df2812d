import { Button, Chip, CloseButton, Group, Input, Pill, Stack, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { dayText, field } from '@/console/features/operator/formats';
import type { WeeklyPattern } from '@/core/marketplace/schedule';
import { addDays, wallClock } from '@/core/time/zones';

type TimeRow = { time: string; weekdays: number[] };

const A_SUNDAY = '2023-01-01';
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const weekdayName = (weekday: number) => wallClock(addDays(A_SUNDAY, weekday), 'UTC').format('ddd');

function rowsOf(weekly: WeeklyPattern['weekly']): TimeRow[] {
  return [...new Set(weekly.map(({ time }) => time))].sort().map((time) => ({
    time,
    weekdays: weekly.filter((start) => start.time === time).map(({ weekday }) => weekday),
  }));
}

/** One row for each start time, with the days on which it runs. */
export function WeeklyField() {
  const { t } = useTranslation();
  const { name, label } = field('weekly');
  const { field: weekly, fieldState } = useController({ name });
  const [rows, setRows] = useState(() => rowsOf(weekly.value));

  function change(to: TimeRow[]) {
    setRows(to);
    weekly.onChange(
      to.flatMap(({ time, weekdays }) => weekdays.map((weekday) => ({ weekday, time }))),
    );
  }

  return (
    <Input.Wrapper
      label={label}
      labelElement="div"
      description={t('operator.listings.weeklyHint')}
      error={fieldState.error?.message}
    >
      <Stack gap="xs" my="xs" align="start">
        {rows.map((row, index) => (
          <Group key={index} gap={4} role="group" aria-label={row.time}>
            <TextInput
              type="time"
              size="xs"
              aria-label={t('operator.listings.time')}
              value={row.time}
              error={!row.time && t('shell.form.needed')}
              onChange={({ target }) => change(rows.with(index, { ...row, time: target.value }))}
            />
            <Chip.Group
              multiple
              value={row.weekdays.map(String)}
              onChange={(days) => change(rows.with(index, { ...row, weekdays: days.map(Number) }))}
            >
              {MONDAY_FIRST.map((weekday) => (
                <Chip
                  key={weekday}
                  size="xs"
                  value={String(weekday)}
                  icon={null}
                  styles={{ label: { paddingInline: 9 } }}
                >
                  {weekdayName(weekday)}
                </Chip>
              ))}
            </Chip.Group>
            <CloseButton
              aria-label={t('operator.listings.remove', { what: row.time })}
              onClick={() => change(rows.toSpliced(index, 1))}
            />
          </Group>
        ))}
        <Button
          size="xs"
          variant="light"
          onClick={() => change([...rows, { time: '10:00', weekdays: MONDAY_FIRST }])}
        >
          {t('operator.listings.addTime')}
        </Button>
      </Stack>
    </Input.Wrapper>
  );
}

export function BlackoutField() {
  const { t } = useTranslation();
  const { name, label } = field('blackoutDates');
  const { field: blackout, fieldState } = useController({ name });
  const dates: string[] = blackout.value;
  const [typed, setTyped] = useState('');

  function add() {
    blackout.onChange([...new Set([...dates, typed])].sort());
    setTyped('');
  }

  return (
    <Stack gap="xs">
      <Group align="end" gap="xs">
        <TextInput
          type="date"
          max="9999-12-31"
          label={label}
          value={typed}
          error={fieldState.error?.message}
          onChange={({ target }) => setTyped(target.value)}
          // Saving with a date still in the box would leave that day on sale.
          onBlur={() => typed && add()}
        />
        <Button variant="light" disabled={!typed} onClick={add}>
          {t('operator.listings.addDate')}
        </Button>
      </Group>
      <Pill.Group>
        {dates.map((date) => (
          <Pill
            key={date}
            bg="white"
            withRemoveButton
            removeButtonProps={{
              'aria-label': t('operator.listings.remove', { what: dayText(date) }),
              'aria-hidden': false,
              tabIndex: 0,
            }}
            onRemove={() => blackout.onChange(dates.filter((other) => other !== date))}
          >
            {dayText(date)} {date.slice(0, 4)}
          </Pill>
        ))}
      </Pill.Group>
    </Stack>
  );
}
