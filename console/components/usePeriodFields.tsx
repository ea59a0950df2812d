import { Group, TextInput } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getStatementCsv } from '@/core/api/bookingsStaff';
import { localDate } from '@/core/time/zones';

/** Two date fields that start on the month so far. `period` is undefined while they make none. */
export function usePeriodFields(timeZone: string) {
  const { t } = useTranslation();
  const [dates, setDates] = useState(() => {
    const today = localDate(Date.now(), timeZone);
    return { from: `${today.slice(0, -2)}01`, to: today };
  });
  const { data: period } = getStatementCsv.query.safeParse(dates);
  const fields = (
    <Group align="start">
      {(['from', 'to'] as const).map((end) => (
        <TextInput
          key={end}
          type="date"
          label={t(`operator.statement.${end}`)}
          value={dates[end]}
          error={end === 'to' && !period && t('operator.statement.badPeriod')}
          onChange={({ target }) => setDates({ ...dates, [end]: target.value })}
        />
      ))}
    </Group>
  );
  return { period, fields };
}
