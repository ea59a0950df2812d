import { Stack } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { ProseField, SwitchField, TextField } from '@/console/components/form/fields';
import { AudioField } from '@/console/features/editorial/parts/AudioField';
import { field, lengthText } from '@/console/features/editorial/parts/formats';
import { useListAddress } from '@/console/features/editorial/parts/links';
import { RecordPage } from '@/console/features/editorial/parts/RecordPage';
import { RegionField } from '@/console/features/editorial/parts/regionChoices';

export default function PodcastsPage() {
  const { t } = useTranslation();
  const { regionId = null } = useListAddress().filter;
  return (
    <RecordPage
      kind="episodes"
      columns={[
        { title: t('editorial.fields.region'), cell: ({ regionName }) => regionName },
        {
          title: t('editorial.fields.durationS'),
          cell: ({ durationS = 0 }) => lengthText(durationS),
          isFigure: true,
        },
      ]}
      drawerSize={600}
      blank={{ regionId, description: '', transcript: '', memberOnly: false }}
      form={
        <Stack gap="sm">
          <TextField {...field('title')} />
          <AudioField />
          <RegionField clearable placeholder={t('editorial.hints.anyRegion')} />
          <SwitchField {...field('memberOnly')} />
          <ProseField {...field('description')} />
          <ProseField {...field('transcript')} />
        </Stack>
      }
    />
  );
}
