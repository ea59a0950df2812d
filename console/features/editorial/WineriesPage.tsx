import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { download } from '@/console/api';
import { ProseField, TextField } from '@/console/components/form/fields';
import { field } from '@/console/features/editorial/parts/formats';
import { useListAddress } from '@/console/features/editorial/parts/links';
import { PlaceField } from '@/console/features/editorial/parts/PlaceField';
import { RecordPage } from '@/console/features/editorial/parts/RecordPage';
import { RegionField } from '@/console/features/editorial/parts/regionChoices';
import { WithMap } from '@/console/features/editorial/parts/WithMap';
import { exportWineries } from '@/core/api/importStaff';
import { DEFAULT_CHECK_IN_RADIUS_M } from '@/core/catalogue/terms';

const BLANK = {
  lat: null,
  lng: null,
  checkInRadiusM: DEFAULT_CHECK_IN_RADIUS_M,
  hours: null,
  website: null,
  address: null,
  summary: '',
};

export default function WineriesPage() {
  const { t } = useTranslation();
  const { regionId } = useListAddress().filter;
  return (
    <RecordPage
      kind="wineries"
      columns={[
        { title: t('editorial.fields.region'), cell: ({ regionName }) => regionName },
        {
          title: t('editorial.fields.hours'),
          cell: ({ hours }) =>
            hours && (
              <Text inherit truncate maw={220}>
                {hours}
              </Text>
            ),
        },
        { title: t('editorial.clips.title'), cell: ({ clipCount }) => clipCount, isFigure: true },
      ]}
      actions={
        <>
          <Button
            variant="subtle"
            onClick={() => download('wineries.csv', exportWineries, { query: { regionId } })}
          >
            {t('editorial.list.export')}
          </Button>
          <Button variant="light" component={Link} to="/import">
            {t('editorial.list.import')}
          </Button>
        </>
      }
      blank={{ ...BLANK, regionId: regionId ?? null }}
      form={
        <WithMap map={<PlaceField of="winery" />}>
          <TextField {...field('name')} />
          <RegionField />
          <ProseField {...field('summary')} />
          <TextField {...field('hours')} nullable description={t('editorial.hints.hours')} />
          <TextField {...field('website')} nullable placeholder="https://" />
          <TextField {...field('address')} nullable />
        </WithMap>
      }
    />
  );
}
