import { Anchor, Button } from '@mantine/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { download } from '@/console/api';
import {
  ChoiceField,
  choicesOf,
  ProseField,
  SwitchField,
  TextField,
} from '@/console/components/form/fields';
import { field } from '@/console/features/editorial/parts/formats';
import { LIST_PATHS } from '@/console/features/editorial/parts/links';
import { OutlineField } from '@/console/features/editorial/parts/OutlineField';
import { RecordPage } from '@/console/features/editorial/parts/RecordPage';
import { WithMap } from '@/console/features/editorial/parts/WithMap';
import { exportRegions } from '@/core/api/importStaff';
import { COUNTRY_CODES, countryName } from '@/core/catalogue/countries';

const COUNTRIES = choicesOf(COUNTRY_CODES, countryName).sort((a, b) =>
  a.label.localeCompare(b.label),
);

function CountLink({
  kind,
  regionId,
  count,
}: {
  kind: 'wineries' | 'clips';
  regionId: string;
  count?: number;
}) {
  return (
    <Anchor inherit component={Link} to={`${LIST_PATHS[kind]}?region=${regionId}`}>
      {count}
    </Anchor>
  );
}

function TimeZoneField() {
  // A stored zone may be spelt as this browser does not list it.
  const stored: string | null = useWatch({ name: 'timeZone' });
  const zones = new Set([...Intl.supportedValuesOf('timeZone'), ...(stored ? [stored] : [])]);
  return <ChoiceField {...field('timeZone')} searchable data={[...zones]} />;
}

export default function RegionsPage() {
  const { t } = useTranslation();
  return (
    <RecordPage
      kind="regions"
      columns={[
        {
          title: t('editorial.fields.country'),
          cell: ({ country }) => country && countryName(country),
        },
        {
          title: t('editorial.wineries.title'),
          isFigure: true,
          cell: ({ id, wineryCount }) => (
            <CountLink kind="wineries" regionId={id} count={wineryCount} />
          ),
        },
        {
          title: t('editorial.clips.title'),
          isFigure: true,
          cell: ({ id, clipCount }) => <CountLink kind="clips" regionId={id} count={clipCount} />,
        },
      ]}
      actions={
        <Button variant="subtle" onClick={() => download('regions.geojson', exportRegions)}>
          {t('editorial.list.export')}
        </Button>
      }
      blank={{ country: null, timeZone: null, bounds: null, intro: '', exclusive: false }}
      form={
        <WithMap map={<OutlineField />}>
          <TextField {...field('name')} />
          <ChoiceField {...field('country')} searchable data={COUNTRIES} />
          <TimeZoneField />
          <ProseField {...field('intro')} />
          <SwitchField {...field('exclusive')} description={t('editorial.hints.exclusive')} />
        </WithMap>
      }
    />
  );
}
