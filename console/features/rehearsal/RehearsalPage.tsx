import { Button, Group, SegmentedControl, Select } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';

import { useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import { Report } from '@/console/features/rehearsal/Report';
import { listRoadReach } from '@/core/api/roadsStaff';
import { TOUR_MODES } from '@/core/tours/rules';

export default function RehearsalPage() {
  const { t } = useTranslation();
  const regions = useRead(listRoadReach);
  // In the address, so that coming back from mending a clip rehearses the same region again.
  const [search, setSearch] = useSearchParams();
  const region = search.get('region') ?? '';
  const mode = TOUR_MODES.find((known) => known === search.get('mode')) ?? 'drive';
  const [attempt, setAttempt] = useState(0);

  return (
    <Page title={t('rehearsal.title')} intro={t('rehearsal.intro')}>
      <Loaded read={regions}>
        {({ items }) => (
          <Group align="end">
            <Select
              label={t('rehearsal.region')}
              w={300}
              searchable
              allowDeselect={false}
              data={items
                .filter(({ roads }) => roads !== 'none')
                .map(({ id, name }) => ({ value: id, label: name }))}
              value={region || null}
              onChange={(chosen) => setSearch({ region: chosen ?? '', mode })}
            />
            <SegmentedControl
              aria-label={t('rehearsal.mode')}
              data={TOUR_MODES.map((value) => ({ value, label: t(`rehearsal.modes.${value}`) }))}
              value={mode}
              onChange={(chosen) => setSearch({ region, mode: chosen })}
            />
            {region && (
              <Button variant="light" onClick={() => setAttempt(attempt + 1)}>
                {t('rehearsal.again')}
              </Button>
            )}
          </Group>
        )}
      </Loaded>
      {region ? (
        <Report key={`${region} ${mode}`} take={{ regionId: region, mode }} attempt={attempt} />
      ) : (
        <Empty title={t('rehearsal.idle')} message={t('rehearsal.idleHelp')} />
      )}
    </Page>
  );
}
